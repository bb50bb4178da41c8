import { useFocusEffect } from '@react-navigation/native';
import noop from 'lodash/noop';
import { useCallback } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { useRefresh } from '../../hooks/useRefresh';
import { selectSyncError } from './syncStatusSlice';
import { syncQueue } from './syncThunks';

/**
 * Reloads 'cart' or 'wishlist' whenever the screen gains focus, and returns
 * `{error, refetch, refresh, isRefreshing}`.
 */
export const useQueueRefresh = queueName => {
  const dispatch = useDispatch();
  const error = useSelector(state => selectSyncError(state, queueName));
  const refetch = useCallback(
    () => dispatch(syncQueue(queueName)).catch(noop),
    [dispatch, queueName],
  );
  useFocusEffect(
    useCallback(() => {
      refetch();
    }, [refetch]),
  );
  return { error, refetch, ...useRefresh(refetch) };
};
