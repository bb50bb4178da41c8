import { createContext, useCallback, useContext } from 'react';

export const ApiUrlContext = createContext('');

/**
 * Returns a function from a server-relative URL to an absolute one, and from
 * null to null.
 */
export const useMediaUrl = () => {
  const apiUrl = useContext(ApiUrlContext);
  return useCallback(path => (path ? `${apiUrl}${path}` : null), [apiUrl]);
};
