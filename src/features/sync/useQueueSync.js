import noop from 'lodash/noop';
import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { selectQueuedEdits } from './editQueueSlice';
import {
  selectIsForeground,
  selectIsOnline,
  selectSyncError,
} from './syncStatusSlice';
import { flushQueue, syncQueue } from './syncThunks';

const FLUSH_DELAY_MS = 300;
const RETRY_DELAY_MS = 5000;

/**
 * Keeps 'cart' or 'wishlist' synchronised with the server: on launch, on reconnect,
 * on return to the foreground and shortly after each edit. Failures reach the
 * screens through `selectSyncError`.
 */
export const useQueueSync = queueName => {
  const dispatch = useDispatch();
  const isOnline = useSelector(selectIsOnline);
  const isForeground = useSelector(selectIsForeground);
  const edits = useSelector(state => selectQueuedEdits(state, queueName));
  const error = useSelector(state => selectSyncError(state, queueName));

  useEffect(() => {
    if (isOnline && isForeground) {
      dispatch(syncQueue(queueName)).catch(noop);
    }
  }, [dispatch, isForeground, isOnline, queueName]);

  useEffect(() => {
    if (!isOnline || edits.length === 0) {
      return undefined;
    }
    const timer = setTimeout(
      () => dispatch(flushQueue(queueName)).catch(noop),
      error ? RETRY_DELAY_MS : FLUSH_DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, [dispatch, edits, error, isOnline, queueName]);
};
