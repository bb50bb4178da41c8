import Package from 'lucide-react-native/icons/package';
import { useState } from 'react';
import { EmptyState } from '../../components/common';
import Screen from '../../components/layout/Screen';
import NotificationBell from '../../components/notifications/NotificationBell';
import OrderList from '../../components/orders/OrderList';
import { navigateToHome } from '../../navigation/navigateToTab';

const OrdersScreen = ({ navigation }) => {
  const [status, setStatus] = useState();
  return (
    <Screen title="Orders" right={<NotificationBell />}>
      <OrderList
        status={status}
        onStatusChange={setStatus}
        empty={
          <EmptyState
            icon={Package}
            title="No orders yet"
            message="Follow each order here, from confirmation to delivery."
            actionLabel="Browse collections"
            onAction={() => navigateToHome(navigation)}
          />
        }
      />
    </Screen>
  );
};

export default OrdersScreen;
