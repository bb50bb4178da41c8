import Gem from 'lucide-react-native/icons/gem';
import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import DesignTile from '../../components/catalogue/DesignTile';
import FilterBar from '../../components/catalogue/FilterBar';
import TileSkeletons from '../../components/catalogue/TileSkeletons';
import {
  EmptyState,
  ErrorState,
  IconButton,
  PagedList,
  Text,
} from '../../components/common';
import Screen from '../../components/layout/Screen';
import { spacing } from '../../constants';
import { useDesignList } from '../../features/catalogue/useDesignList';
import { useThumbnailPreload } from '../../features/catalogue/useThumbnailPreload';
import { formatCount } from '../../utils/format';

const renderTile = ({ item }) => <DesignTile design={item} />;

/** `totalCount` is known only for a whole collection; the server counts no other list. */
const describeCount = (
  { items, isLastPageLoaded, isFromCache },
  totalCount,
) => {
  if (isFromCache) {
    return `${formatCount(items.length, 'design')} saved on this phone`;
  }
  if (isLastPageLoaded) {
    return formatCount(items.length, 'design');
  }
  return totalCount
    ? formatCount(totalCount, 'design')
    : `More than ${formatCount(items.length, 'design')}`;
};

const CollectionScreen = ({ navigation, route }) => {
  const { title, collectionId, isNewArrival, designCount } = route.params;
  const [filters, setFilters] = useState({ sort: 'newest' });
  const parameters = useMemo(
    () => ({ collectionId, isNewArrival, ...filters }),
    [collectionId, filters, isNewArrival],
  );
  const query = useDesignList(parameters);
  useThumbnailPreload(query.items);
  const isFiltered = Boolean(filters.category || filters.purity);

  const renderEmpty = () => {
    if (query.isFromCache) {
      return <ErrorState error={query.error} onRetry={query.refetch} />;
    }
    return isFiltered ? (
      <EmptyState
        icon={SearchX}
        title="No designs match"
        message="Nothing here fits these filters."
        actionLabel="Clear filters"
        onAction={() => setFilters({ sort: filters.sort })}
      />
    ) : (
      <EmptyState
        icon={Gem}
        title="No designs here yet"
        message="They will appear as soon as your supplier adds them."
        actionLabel="Browse collections"
        onAction={() => navigation.goBack()}
      />
    );
  };

  return (
    <Screen
      title={title}
      right={
        <IconButton
          variant="bar"
          icon={Search}
          accessibilityLabel="Search"
          onPress={() => navigation.navigate('Search')}
        />
      }
    >
      <FilterBar
        values={filters}
        onChange={changes => setFilters({ ...filters, ...changes })}
      />
      <PagedList
        // A new list starts at its top.
        key={JSON.stringify(parameters)}
        numColumns={2}
        query={query}
        itemsName="designs"
        renderItem={renderTile}
        header={
          query.items.length > 0 && (
            <Text variant="caption" style={styles.count}>
              {describeCount(query, isFiltered ? undefined : designCount)}
            </Text>
          )
        }
        skeleton={<TileSkeletons />}
        empty={renderEmpty()}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  count: { marginTop: -spacing.xs, marginBottom: spacing.md },
});

export default CollectionScreen;
