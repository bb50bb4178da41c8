import uniqBy from 'lodash/uniqBy';
import { useCallback, useEffect, useMemo, useState } from 'react';
import { api } from '../store/api';
import { useRefresh } from './useRefresh';
import { useResponseCache } from './useResponseCache';

const STORED_PAGE_COUNT = 4;
const NO_ITEMS = [];

const collectItems = pages =>
  pages &&
  uniqBy(
    pages.flatMap(page => page.items),
    'id',
  );

/**
 * Reads a generated paged `endpoint` page by page. `data` is undefined until
 * there are items to show; offline, it holds the first pages stored on this
 * phone. With `keepPreviousItems`, the items of the previous `arg` stay while
 * the next load.
 */
export const usePagedQuery = (
  endpoint,
  arg = {},
  { isPinned, keepPreviousItems, ...options } = {},
) => {
  const query = api.endpoints.readPages.useInfiniteQuery(
    { endpointName: endpoint.name, arg },
    options,
  );
  const {
    currentData,
    isFetching,
    isFetchingNextPage,
    hasNextPage,
    fetchNextPage,
    refetch,
  } = query;

  const firstPages = useMemo(
    () =>
      currentData && { pages: currentData.pages.slice(0, STORED_PAGE_COUNT) },
    [currentData],
  );
  const storedData = useResponseCache({
    endpointName: `${endpoint.name}Pages`,
    arg,
    response: firstPages,
    error: query.error,
    skip: options.skip,
    isPinned,
  });
  const previousData = keepPreviousItems && isFetching ? query.data : undefined;
  const pages = (currentData ?? storedData ?? previousData)?.pages;
  const data = useMemo(() => collectItems(pages), [pages]);

  const reloadFirstPage = useCallback(
    () => refetch({ refetchCachedPages: false }),
    [refetch],
  );
  // A list reports its end once, so a report during a reload waits for it.
  const [isNextPageRequested, setIsNextPageRequested] = useState(false);
  const canFetchNextPage = Boolean(currentData) && hasNextPage;
  useEffect(() => {
    if (isNextPageRequested && !isFetching) {
      setIsNextPageRequested(false);
      if (canFetchNextPage) {
        fetchNextPage();
      }
    }
  }, [canFetchNextPage, fetchNextPage, isFetching, isNextPageRequested]);
  const requestNextPage = useCallback(
    () => setIsNextPageRequested(!isFetchingNextPage),
    [isFetchingNextPage],
  );

  return {
    data,
    items: data ?? NO_ITEMS,
    isLastPageLoaded: pages?.at(-1).nextCursor === null,
    error: isFetching ? undefined : query.error,
    isFetching,
    isFetchingNextPage,
    isNextPageError: query.isFetchNextPageError,
    hasNextPage: canFetchNextPage,
    fetchNextPage: requestNextPage,
    /** Repeats the request that failed, or else reloads every page. */
    refetch: query.isFetchNextPageError ? fetchNextPage : () => refetch(),
    ...useRefresh(reloadFirstPage),
  };
};
