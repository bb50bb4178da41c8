import { createStackNavigator } from '@react-navigation/stack';

export const Stack = createStackNavigator();

export const STACK_OPTIONS = { headerShown: false, cardStyle: { flex: 1 } };

/** Turns `{RouteName: Component}` into the children of a `Stack.Navigator`. */
export const renderScreens = screens =>
  Object.entries(screens).map(([name, component]) => (
    <Stack.Screen key={name} name={name} component={component} />
  ));
