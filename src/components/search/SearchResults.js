import { useNavigation } from '@react-navigation/native';
import SearchX from 'lucide-react-native/icons/search-x';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useEffect, useMemo, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../constants';
import { useDesignList } from '../../features/catalogue/useDesignList';
import { useOpenDesign } from '../../features/catalogue/useOpenDesign';
import { useIsOnline } from '../../hooks/useIsOnline';
import AddToCartButton from '../cart/AddToCartButton';
import DesignRow from '../catalogue/DesignRow';
import { EmptyState, InlineMessage, PagedList } from '../common';

const QUERY_OPTIONS = { keepPreviousItems: true };

/** The designs that match `searchText`. Calls `onResultPress` when one is opened or added. */
const SearchResults = ({ searchText, onResultPress }) => {
  const navigation = useNavigation();
  const openDesign = useOpenDesign();
  const isOnline = useIsOnline();
  const listRef = useRef(null);
  const parameters = useMemo(() => ({ q: searchText }), [searchText]);
  const query = useDesignList(parameters, QUERY_OPTIONS);

  useEffect(() => {
    listRef.current.scrollToOffset({ offset: 0, animated: false });
  }, [searchText]);

  const renderRow = ({ item }) => (
    <DesignRow
      design={item}
      searchText={searchText}
      onPress={() => {
        onResultPress();
        openDesign(item);
      }}
      right={<AddToCartButton design={item} onPress={onResultPress} />}
    />
  );

  const cacheNotice = query.isFromCache && (
    <InlineMessage
      tone="info"
      icon={WifiOff}
      message="Searching only the designs saved on this phone."
      actionLabel="Retry"
      onAction={isOnline ? query.refetch : undefined}
      style={styles.notice}
    />
  );

  return (
    <PagedList
      ref={listRef}
      query={query.isFromCache ? { ...query, error: undefined } : query}
      itemsName="designs"
      renderItem={renderRow}
      header={cacheNotice}
      empty={
        <EmptyState
          icon={SearchX}
          title="No designs match"
          message="Check the design number, or try fewer words."
          actionLabel="Search by photo"
          onAction={
            query.isFromCache
              ? undefined
              : () => navigation.navigate('PhotoSearch')
          }
        />
      }
    />
  );
};

const styles = StyleSheet.create({
  notice: { marginBottom: spacing.md },
});

export default SearchResults;
