import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import {
  getCacheKey,
  responseEvicted,
  responseStored,
  selectCachedResponse,
} from '../store/responseCacheSlice';

/**
 * Stores `response` for offline use, and returns the stored response while
 * there is no fresh one. Searches (`arg.q`) are not stored, and a 404 evicts.
 * Queries without `arg` are pinned unless `isPinned` says otherwise.
 */
export const useResponseCache = ({
  endpointName,
  arg,
  response,
  error,
  skip,
  isPinned = arg === undefined,
}) => {
  const dispatch = useDispatch();
  const key = getCacheKey(endpointName, arg);
  const isGone = error?.status === 404;
  const shouldStore = Boolean(response) && !arg?.q;

  useEffect(() => {
    if (isGone) {
      dispatch(responseEvicted(key));
    } else if (shouldStore) {
      dispatch(responseStored({ key, endpointName, data: response, isPinned }));
    }
  }, [dispatch, endpointName, isGone, isPinned, key, response, shouldStore]);

  return useSelector(state =>
    isGone || skip ? undefined : (response ?? selectCachedResponse(state, key)),
  );
};
