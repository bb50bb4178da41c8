/**
 * A permission kept in localStorage: `permission.<name>` is its status, and
 * `permission.<name>.answer` is the answer to the system prompt.
 */
export const createPermission = name => {
  const key = `permission.${name}`;
  const getPermission = async () => localStorage.getItem(key) ?? 'undetermined';

  const requestPermission = async () => {
    if ((await getPermission()) === 'undetermined') {
      const answer = localStorage.getItem(`${key}.answer`) ?? 'granted';
      localStorage.setItem(key, answer);
    }
    return getPermission();
  };

  return { getPermission, requestPermission };
};
