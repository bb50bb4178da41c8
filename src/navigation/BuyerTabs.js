import Heart from 'lucide-react-native/icons/heart';
import House from 'lucide-react-native/icons/house';
import Package from 'lucide-react-native/icons/package';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import UserRound from 'lucide-react-native/icons/user-round';
import { useSelector } from 'react-redux';
import { selectCartLineCount } from '../features/cart/cartSelectors';
import { getTabScreen } from './routes';
import { Stack, STACK_OPTIONS } from './stack';
import { TAB_NAVIGATOR_PROPS, Tabs } from './tabs';

const HomeStack = () => (
  <Stack.Navigator screenOptions={STACK_OPTIONS}>
    <Stack.Screen name="Home" component={getTabScreen('Home')} />
    <Stack.Screen name="Collection" component={getTabScreen('Collection')} />
  </Stack.Navigator>
);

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
        component={getTabScreen('Wishlist')}
        options={{ title: 'Wishlist', icon: Heart }}
      />
      <Tabs.Screen
        name="Cart"
        component={getTabScreen('Cart')}
        options={{ title: 'Cart', icon: ShoppingBag, tabBarBadge: lineCount }}
      />
      <Tabs.Screen
        name="Orders"
        component={getTabScreen('Orders')}
        options={{ title: 'Orders', icon: Package }}
      />
      <Tabs.Screen
        name="Profile"
        component={getTabScreen('Profile')}
        options={{ title: 'Profile', icon: UserRound }}
      />
    </Tabs.Navigator>
  );
};

export default BuyerTabs;
