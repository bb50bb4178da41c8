import Gem from 'lucide-react-native/icons/gem';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Package from 'lucide-react-native/icons/package';
import Store from 'lucide-react-native/icons/store';
import UserRound from 'lucide-react-native/icons/user-round';
import ProfileScreen from '../screens/Account/ProfileScreen';
import AdminBuyersScreen from '../screens/Admin/AdminBuyersScreen';
import AdminDesignsScreen from '../screens/Admin/AdminDesignsScreen';
import AdminOrdersScreen from '../screens/Admin/AdminOrdersScreen';
import HubScreen from '../screens/Admin/HubScreen';
import { TAB_NAVIGATOR_PROPS, Tabs } from './tabs';

const AdminTabs = () => (
  <Tabs.Navigator {...TAB_NAVIGATOR_PROPS}>
    <Tabs.Screen
      name="Hub"
      component={HubScreen}
      options={{ title: 'Hub', icon: LayoutGrid }}
    />
    <Tabs.Screen
      name="AdminOrders"
      component={AdminOrdersScreen}
      options={{ title: 'Orders', icon: Package }}
    />
    <Tabs.Screen
      name="AdminDesigns"
      component={AdminDesignsScreen}
      options={{ title: 'Designs', icon: Gem }}
    />
    <Tabs.Screen
      name="AdminBuyers"
      component={AdminBuyersScreen}
      options={{ title: 'Buyers', icon: Store }}
    />
    <Tabs.Screen
      name="Profile"
      component={ProfileScreen}
      options={{ title: 'Profile', icon: UserRound }}
    />
  </Tabs.Navigator>
);

export default AdminTabs;
