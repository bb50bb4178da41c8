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
import ScreenTabs from './ScreenTabs';

const SCREENS = {
  Hub: { component: HubScreen, title: 'Hub', icon: LayoutGrid },
  AdminOrders: { component: AdminOrdersScreen, title: 'Orders', icon: Package },
  AdminDesigns: { component: AdminDesignsScreen, title: 'Designs', icon: Gem },
  AdminBuyers: { component: AdminBuyersScreen, title: 'Buyers', icon: Store },
  Profile: { component: ProfileScreen, title: 'Profile', icon: UserRound },
};

const AdminTabs = () => <ScreenTabs screens={SCREENS} />;

export default AdminTabs;
