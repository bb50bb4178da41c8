import noop from 'lodash/noop';
import { useCallback, useState } from 'react';

/**
 * Drives a pull-to-refresh spinner from `reload`, which returns a promise and
 * reports its own failure.
 */
export const useRefresh = reload => {
  const [isRefreshing, setIsRefreshing] = useState(false);
  const refresh = useCallback(async () => {
    setIsRefreshing(true);
    await Promise.resolve(reload()).catch(noop);
    setIsRefreshing(false);
  }, [reload]);
  return { isRefreshing, refresh };
};
