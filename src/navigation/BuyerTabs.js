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
import ScreenTabs from './ScreenTabs';

const HOME_SCREENS = { Home: HomeScreen, Collection: CollectionScreen };

const HomeStack = () => <ScreenStack screens={HOME_SCREENS} />;

const SCREENS = {
  HomeTab: { component: HomeStack, title: 'Home', icon: House },
  Wishlist: { component: WishlistScreen, title: 'Wishlist', icon: Heart },
  Cart: { component: CartScreen, title: 'Cart', icon: ShoppingBag },
  Orders: { component: OrdersScreen, title: 'Orders', icon: Package },
  Profile: { component: ProfileScreen, title: 'Profile', icon: UserRound },
};

const BuyerTabs = () => {
  const tabBarBadge = useSelector(selectCartLineCount);
  return (
    <ScreenTabs
      screens={{ ...SCREENS, Cart: { ...SCREENS.Cart, tabBarBadge } }}
    />
  );
};

export default BuyerTabs;
