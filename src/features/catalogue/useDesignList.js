import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { useIsOnline } from '../../hooks/useIsOnline';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { api } from '../../store/api';
import { isConnectionError } from '../../utils/errors';
import { searchDesigns } from '../search/searchDesigns';
import { filterDesigns, selectActiveCachedDesigns } from './cachedDesigns';

/**
 * The paged query of `GET /designs` for `parameters`, which the caller
 * memoises. When the server cannot be reached and that list is not stored, the
 * items come from the designs that are, and `isFromCache` is true.
 */
export const useDesignList = (parameters, options) => {
  const isOnline = useIsOnline();
  const query = usePagedQuery(api.endpoints.listDesigns, parameters, options);
  const isFromCache =
    query.data === undefined && (!isOnline || isConnectionError(query.error));
  const cachedDesigns = useSelector(state =>
    isFromCache ? selectActiveCachedDesigns(state) : undefined,
  );

  const cachedItems = useMemo(() => {
    if (!cachedDesigns) {
      return undefined;
    }
    return parameters.q
      ? searchDesigns(cachedDesigns, parameters.q)
      : filterDesigns(cachedDesigns, parameters);
  }, [cachedDesigns, parameters]);

  return isFromCache
    ? { ...query, data: cachedItems, items: cachedItems, isFromCache }
    : { ...query, isFromCache };
};
