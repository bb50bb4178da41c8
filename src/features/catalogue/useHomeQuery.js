import { useMemo } from 'react';
import { useCachedQuery } from '../../hooks/useCachedQuery';
import { useRefresh } from '../../hooks/useRefresh';
import { api } from '../../store/api';

const NEW_ARRIVALS_PARAMETERS = { isNewArrival: true, limit: 12 };
// A design need not be new or in a collection, so only this tells whether the
// catalogue is empty.
const ANY_DESIGN_PARAMETERS = { limit: 1 };
const PINNED = { isPinned: true };

/**
 * Home's requests as one query. `data` is `{newArrivals, collections,
 * hasDesigns}`; `rates` arrives on its own, and is empty until then.
 */
export const useHomeQuery = () => {
  const { listCollections, listDesigns, listRates } = api.endpoints;
  const rates = useCachedQuery(listRates);
  const collections = useCachedQuery(listCollections);
  const newArrivals = useCachedQuery(
    listDesigns,
    NEW_ARRIVALS_PARAMETERS,
    PINNED,
  );
  const anyDesign = useCachedQuery(listDesigns, ANY_DESIGN_PARAMETERS, PINNED);
  const queries = [collections, newArrivals, anyDesign, rates];

  const data = useMemo(
    () =>
      collections.data &&
      newArrivals.data &&
      anyDesign.data && {
        newArrivals: newArrivals.data.items,
        collections: collections.data.filter(
          collection => collection.designCount > 0,
        ),
        hasDesigns: anyDesign.data.items.length > 0,
      },
    [anyDesign.data, collections.data, newArrivals.data],
  );
  const refetch = () => Promise.all(queries.map(query => query.refetch()));

  return {
    data,
    rates: rates.data ?? [],
    error: queries.find(query => query.error)?.error,
    isFetching: queries.some(query => query.isFetching),
    refetch,
    ...useRefresh(refetch),
  };
};
