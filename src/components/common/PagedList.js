import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, spacing } from '../../constants';
import InlineMessage from './InlineMessage';
import QueryList from './QueryList';

// In screen heights: the next page is requested well before it is in view.
const PREFETCH_THRESHOLD = 2;

/**
 * A `QueryList` of the `query` from `usePagedQuery`, which loads the next page
 * as it scrolls. `itemsName` completes "Could not load more ...".
 */
const PagedList = ({ query, itemsName, ...listProps }) => {
  const { items, isFetchingNextPage, isNextPageError } = query;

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
    <QueryList
      // The footer reports the error of a next page.
      query={isNextPageError ? { ...query, error: undefined } : query}
      items={items}
      footer={footer}
      onEndReached={query.fetchNextPage}
      onEndReachedThreshold={PREFETCH_THRESHOLD}
      {...listProps}
    />
  );
};

const styles = StyleSheet.create({
  spinner: { paddingVertical: spacing.lg },
});

export default PagedList;
