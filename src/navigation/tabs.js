import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import TabBar from './TabBar';

export const Tabs = createBottomTabNavigator();

export const TAB_NAVIGATOR_PROPS = {
  tabBar: props => <TabBar {...props} />,
  screenOptions: { headerShown: false },
};
