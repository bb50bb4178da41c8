import Package from 'lucide-react-native/icons/package';
import SearchX from 'lucide-react-native/icons/search-x';
import { EmptyState, SearchField } from '../../components/common';
import Screen from '../../components/layout/Screen';
import NotificationBell from '../../components/notifications/NotificationBell';
import OrderList from '../../components/orders/OrderList';
import { useSearchText } from '../../features/search/useSearchText';

const AdminOrdersScreen = ({ navigation, route }) => {
  const { text, searchText, changeText } = useSearchText();

  const empty = searchText ? (
    <EmptyState
      icon={SearchX}
      title="No orders match"
      message="Search by order number, business or contact name."
      actionLabel="Show all orders"
      onAction={() => changeText('')}
    />
  ) : (
    <EmptyState
      icon={Package}
      title="No orders yet"
      message="An order appears here as soon as a buyer places it."
      actionLabel="See buyers"
      onAction={() => navigation.navigate('AdminBuyers')}
    />
  );

  return (
    <Screen
      title="Orders"
      right={<NotificationBell />}
      barContent={
        <SearchField
          placeholder="Order number or buyer"
          value={text}
          onChangeText={changeText}
        />
      }
    >
      <OrderList
        status={route.params?.status}
        onStatusChange={status => navigation.setParams({ status })}
        q={searchText || undefined}
        empty={empty}
      />
    </Screen>
  );
};

export default AdminOrdersScreen;
