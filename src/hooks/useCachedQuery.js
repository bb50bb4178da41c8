import { useResponseCache } from './useResponseCache';
import { useRefresh } from './useRefresh';

/**
 * Subscribes to a generated query `endpoint`. Until the server answers, and
 * offline, `data` is the response stored on this phone.
 */
export const useCachedQuery = (
  endpoint,
  arg,
  { isPinned, ...options } = {},
) => {
  const { currentData, error, isFetching, refetch } = endpoint.useQuery(
    arg,
    options,
  );
  const data = useResponseCache({
    endpointName: endpoint.name,
    arg,
    response: currentData,
    error,
    skip: options.skip,
    isPinned,
  });
  return {
    data,
    error: isFetching ? undefined : error,
    isFetching,
    refetch,
    ...useRefresh(refetch),
  };
};
