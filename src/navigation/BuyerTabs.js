import Heart from 'lucide-react-native/icons/heart';
import House from 'lucide-react-native/icons/house';
import Package from 'lucide-react-native/icons/package';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import UserRound from 'lucide-react-native/icons/user-round';
import { useSelector } from 'react-redux';
import { selectCartLineCount } from '../features/cart/cartSelectors';
import ProfileScreen from '../screens/Account/ProfileScreen';
import CartScreen from '../screens/Cart/CartScreen';
import CollectionScreen from '../screens/Catalogue/CollectionScreen';
import HomeScreen from '../screens/Catalogue/HomeScreen';
import OrdersScreen from '../screens/Orders/OrdersScreen';
import WishlistScreen from '../screens/Wishlist/WishlistScreen';
import ScreenStack from './ScreenStack';
import { TAB_NAVIGATOR_PROPS, Tabs } from './tabs';

const HOME_SCREENS = { Home: HomeScreen, Collection: CollectionScreen };

const HomeStack = () => <ScreenStack screens={HOME_SCREENS} />;

const BuyerTabs = () => {
  const lineCount = useSelector(selectCartLineCount);
  return (
    <Tabs.Navigator {...TAB_NAVIGATOR_PROPS}>
      <Tabs.Screen
        name="HomeTab"
        component={HomeStack}
        options={{ title: 'Home', icon: House }}
      />
      <Tabs.Screen
        name="Wishlist"
        component={WishlistScreen}
        options={{ title: 'Wishlist', icon: Heart }}
      />
      <Tabs.Screen
        name="Cart"
        component={CartScreen}
        options={{ title: 'Cart', icon: ShoppingBag, tabBarBadge: lineCount }}
      />
      <Tabs.Screen
        name="Orders"
        component={OrdersScreen}
        options={{ title: 'Orders', icon: Package }}
      />
      <Tabs.Screen
        name="Profile"
        component={ProfileScreen}
        options={{ title: 'Profile', icon: UserRound }}
      />
    </Tabs.Navigator>
  );
};

export default BuyerTabs;
