import noop from 'lodash/noop';

/**
 * Returns `enqueue(task)`, which starts `task` once every earlier task has
 * settled, and resolves to its result.
 */
export const createTaskQueue = () => {
  let lastTask = Promise.resolve();
  return task => {
    const result = lastTask.then(task);
    lastTask = result.catch(noop);
    return result;
  };
};
