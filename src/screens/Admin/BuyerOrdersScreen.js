import Package from 'lucide-react-native/icons/package';
import { useState } from 'react';
import { EmptyState } from '../../components/common';
import Screen from '../../components/layout/Screen';
import OrderList from '../../components/orders/OrderList';

const BuyerOrdersScreen = ({ navigation, route }) => {
  const { buyerId, title } = route.params;
  const [status, setStatus] = useState();
  return (
    <Screen title={title}>
      <OrderList
        buyerId={buyerId}
        status={status}
        onStatusChange={setStatus}
        empty={
          <EmptyState
            icon={Package}
            title="No orders yet"
            message="This buyer has not placed an order."
            actionLabel="Back to the buyer"
            onAction={() => navigation.goBack()}
          />
        }
      />
    </Screen>
  );
};

export default BuyerOrdersScreen;
