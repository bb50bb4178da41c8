import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import Store from 'lucide-react-native/icons/store';
import { useCallback } from 'react';
import BuyerRow from '../../components/buyers/BuyerRow';
import {
  EmptyState,
  IconButton,
  PagedList,
  SearchField,
  SkeletonRows,
} from '../../components/common';
import Screen from '../../components/layout/Screen';
import { useSearchText } from '../../features/search/useSearchText';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { api } from '../../store/api';

const AdminBuyersScreen = ({ navigation }) => {
  const { text, searchText, changeText } = useSearchText();
  const query = usePagedQuery(
    api.endpoints.listBuyers,
    { q: searchText || undefined },
    { keepPreviousItems: true },
  );

  const addBuyer = () => navigation.navigate('AdminBuyerForm');
  const openBuyer = useCallback(
    buyer => navigation.navigate('AdminBuyerForm', { buyerId: buyer.id }),
    [navigation],
  );

  const empty = searchText ? (
    <EmptyState
      icon={SearchX}
      title="No buyers match"
      message="Try another name, e-mail address or phone number."
      actionLabel="Show all buyers"
      onAction={() => changeText('')}
    />
  ) : (
    <EmptyState
      icon={Store}
      title="No buyers yet"
      message="Only the retailers and showrooms that you add can see your catalogue."
      actionLabel="Add your first buyer"
      onAction={addBuyer}
    />
  );

  return (
    <Screen
      title="Buyers"
      right={
        <IconButton
          icon={Plus}
          variant="bar"
          accessibilityLabel="Add a buyer"
          onPress={addBuyer}
        />
      }
      barContent={
        <SearchField
          placeholder="Name, e-mail or phone"
          accessibilityLabel="Search buyers"
          value={text}
          onChangeText={changeText}
        />
      }
    >
      <PagedList
        // A new search starts at the top.
        key={searchText}
        query={query}
        itemsName="buyers"
        skeleton={<SkeletonRows thumbnailSize={44} />}
        empty={empty}
        renderItem={({ item }) => <BuyerRow buyer={item} onPress={openBuyer} />}
      />
    </Screen>
  );
};

export default AdminBuyersScreen;
