import { StyleSheet } from 'react-native';
import { spacing } from '../../constants';
import List from './List';
import QueryState from './QueryState';
import RefreshError from './RefreshError';

/** A `List` of the `items` of `query`, with pull to refresh and its loading, `empty` and error states. */
const QueryList = ({ query, items, skeleton, empty, header, ...listProps }) => (
  <List
    items={items}
    header={
      <>
        <RefreshError
          error={items.length > 0 && query.error}
          onRetry={query.refetch}
          style={styles.error}
        />
        {header}
      </>
    }
    empty={
      <QueryState query={query} skeleton={skeleton}>
        {() => empty}
      </QueryState>
    }
    isRefreshing={query.isRefreshing}
    onRefresh={query.refresh}
    {...listProps}
  />
);

const styles = StyleSheet.create({
  error: { marginBottom: spacing.md },
});

export default QueryList;
