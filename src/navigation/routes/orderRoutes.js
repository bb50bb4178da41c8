import NotificationEffects from '../../features/notifications/NotificationEffects';
import AdminOrdersScreen from '../../screens/Admin/AdminOrdersScreen';
import BuyerOrdersScreen from '../../screens/Admin/BuyerOrdersScreen';
import NotificationsScreen from '../../screens/Orders/NotificationsScreen';
import OrderDetailScreen from '../../screens/Orders/OrderDetailScreen';
import OrdersScreen from '../../screens/Orders/OrdersScreen';

const sharedScreens = {
  OrderDetail: OrderDetailScreen,
  Notifications: NotificationsScreen,
};

export const orderRoutes = {
  tabs: { Orders: OrdersScreen, AdminOrders: AdminOrdersScreen },
  buyer: sharedScreens,
  admin: { ...sharedScreens, BuyerOrders: BuyerOrdersScreen },
  effects: [NotificationEffects],
};
