import upperFirst from 'lodash/upperFirst';
import { Platform } from 'react-native';

/** The kind of device, for the list of sessions. It identifies no individual phone. */
export const getDeviceName = () => {
  if (Platform.OS === 'android') {
    return `${upperFirst(Platform.constants.Brand)} ${Platform.constants.Model}`;
  }
  return `${Platform.isPad ? 'iPad' : 'iPhone'} (iOS ${Platform.Version})`;
};
