import { createApi } from '@reduxjs/toolkit/query/react';

const STALE_AFTER_SECONDS = 30;

const axiosBaseQuery = async ({ body, ...config }, { extra }) => {
  try {
    return { data: await extra.httpClient.request({ ...config, data: body }) };
  } catch (error) {
    return { error };
  }
};

export const baseApi = createApi({
  baseQuery: axiosBaseQuery,
  refetchOnFocus: true,
  refetchOnReconnect: true,
  refetchOnMountOrArgChange: STALE_AFTER_SECONDS,
  endpoints: () => ({}),
});
