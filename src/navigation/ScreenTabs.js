import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import TabBar from './TabBar';

const Tabs = createBottomTabNavigator();

const SCREEN_OPTIONS = { headerShown: false };

const renderTabBar = props => <TabBar {...props} />;

/** Tabs of `screens`, `{RouteName: {component, ...options}}`, with the options of `TabBar`. */
const ScreenTabs = ({ screens }) => (
  <Tabs.Navigator tabBar={renderTabBar} screenOptions={SCREEN_OPTIONS}>
    {Object.entries(screens).map(([name, { component, ...options }]) => (
      <Tabs.Screen
        key={name}
        name={name}
        component={component}
        options={options}
      />
    ))}
  </Tabs.Navigator>
);

export default ScreenTabs;
