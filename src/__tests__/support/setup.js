import '@shopify/flash-list/jestSetup';
import 'react-native-gesture-handler/jestSetup';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
jest.mock('@react-native-community/netinfo', () => require('./fakeNetInfo'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// Ends every animation at once.
require('react-native').Platform.constants.isDisableAnimations = true;

// The stack navigator still uses InteractionManager, which React Native warns about.
const { warn } = console;
console.warn = (message, ...details) => {
  if (!String(message).startsWith('InteractionManager has been deprecated')) {
    warn(message, ...details);
  }
};
