import { createStackNavigator } from '@react-navigation/stack';

const Stack = createStackNavigator();

const SCREEN_OPTIONS = { headerShown: false, cardStyle: { flex: 1 } };

/** A stack of `screens`, `{RouteName: Component}`, that starts on the first. */
const ScreenStack = ({ screens }) => (
  <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
    {Object.entries(screens).map(([name, component]) => (
      <Stack.Screen key={name} name={name} component={component} />
    ))}
  </Stack.Navigator>
);

export default ScreenStack;
