import { useEffect, useState } from 'react';

/**
 * Runs the memoised async function `task`, again whenever it changes, and
 * returns `{result, error, retry}`. An earlier run's outcome is never returned.
 */
export const useTask = task => {
  const [attempt, setAttempt] = useState(0);
  const [outcome, setOutcome] = useState({});

  useEffect(() => {
    let isCurrent = true;
    const settle = fields =>
      isCurrent && setOutcome({ ...fields, task, attempt });
    task().then(
      result => settle({ result }),
      error => settle({ error }),
    );
    return () => {
      isCurrent = false;
    };
  }, [task, attempt]);

  const { result, error } =
    outcome.task === task && outcome.attempt === attempt ? outcome : {};
  return { result, error, retry: () => setAttempt(attempt + 1) };
};
