import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, spacing } from '../../constants';
import InlineMessage from './InlineMessage';
import List from './List';
import QueryState from './QueryState';
import RefreshError from './RefreshError';

// In screen heights: the next page is requested well before it is in view.
const PREFETCH_THRESHOLD = 2;

/**
 * A `List` of the `query` from `usePagedQuery`, with pull to refresh and its
 * loading, `empty` and error states. `itemsName` completes "Could not load
 * more ...".
 */
const PagedList = ({
  query,
  skeleton,
  empty,
  header,
  itemsName = 'results',
  ...listProps
}) => {
  const { items, error, isFetchingNextPage, isNextPageError } = query;
  const refreshError = items.length > 0 && !isNextPageError && error;

  const footer = isFetchingNextPage ? (
    <ActivityIndicator
      aria-label="Loading more"
      color={colors.action}
      style={styles.spinner}
    />
  ) : (
    isNextPageError && (
      <InlineMessage
        message={`Could not load more ${itemsName}.`}
        actionLabel="Retry"
        onAction={query.fetchNextPage}
      />
    )
  );

  return (
    <List
      items={items}
      header={
        <>
          <RefreshError
            error={refreshError}
            onRetry={query.refetch}
            style={styles.error}
          />
          {header}
        </>
      }
      footer={footer}
      empty={
        <QueryState query={query} skeleton={skeleton}>
          {() => empty}
        </QueryState>
      }
      isRefreshing={query.isRefreshing}
      onRefresh={query.refresh}
      onEndReached={query.fetchNextPage}
      onEndReachedThreshold={PREFETCH_THRESHOLD}
      {...listProps}
    />
  );
};

const styles = StyleSheet.create({
  error: { marginBottom: spacing.md },
  spinner: { paddingVertical: spacing.lg },
});

export default PagedList;
