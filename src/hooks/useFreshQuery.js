import { useState } from 'react';

/**
 * A query whose `data` was received after the component mounted. A form takes
 * its values only once, so it must not start from a cached response.
 */
export const useFreshQuery = (endpoint, arg, options) => {
  const [mountedAt] = useState(Date.now);
  const { currentData, error, fulfilledTimeStamp, isFetching, refetch } =
    endpoint.useQuery(arg, { refetchOnMountOrArgChange: true, ...options });
  const data = fulfilledTimeStamp >= mountedAt ? currentData : undefined;
  return { data, error, isFetching, refetch };
};
