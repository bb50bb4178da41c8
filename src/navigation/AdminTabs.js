import Gem from 'lucide-react-native/icons/gem';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Package from 'lucide-react-native/icons/package';
import Store from 'lucide-react-native/icons/store';
import UserRound from 'lucide-react-native/icons/user-round';
import { getTabScreen } from './routes';
import { TAB_NAVIGATOR_PROPS, Tabs } from './tabs';

const AdminTabs = () => (
  <Tabs.Navigator {...TAB_NAVIGATOR_PROPS}>
    <Tabs.Screen
      name="Hub"
      component={getTabScreen('Hub')}
      options={{ title: 'Hub', icon: LayoutGrid }}
    />
    <Tabs.Screen
      name="AdminOrders"
      component={getTabScreen('AdminOrders')}
      options={{ title: 'Orders', icon: Package }}
    />
    <Tabs.Screen
      name="AdminDesigns"
      component={getTabScreen('AdminDesigns')}
      options={{ title: 'Designs', icon: Gem }}
    />
    <Tabs.Screen
      name="AdminBuyers"
      component={getTabScreen('AdminBuyers')}
      options={{ title: 'Buyers', icon: Store }}
    />
    <Tabs.Screen
      name="Profile"
      component={getTabScreen('Profile')}
      options={{ title: 'Profile', icon: UserRound }}
    />
  </Tabs.Navigator>
);

export default AdminTabs;
