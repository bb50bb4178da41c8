import ContactDetailsScreen from '../screens/Account/ContactDetailsScreen';
import DevicesScreen from '../screens/Account/DevicesScreen';
import PasswordScreen from '../screens/Account/PasswordScreen';
import YourDataScreen from '../screens/Account/YourDataScreen';
import NotificationsScreen from '../screens/Orders/NotificationsScreen';
import OrderDetailScreen from '../screens/Orders/OrderDetailScreen';

/** The screens above the tabs that both roles have. */
export const SHARED_SCREENS = {
  OrderDetail: OrderDetailScreen,
  Notifications: NotificationsScreen,
  ContactDetails: ContactDetailsScreen,
  Password: PasswordScreen,
  Devices: DevicesScreen,
  YourData: YourDataScreen,
};
