import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { api } from '../../store/api';
import { appStateChanged, connectivityChanged } from './syncStatusSlice';

/**
 * Reports connectivity and foreground changes to the store, and returns a
 * function that stops.
 */
export const watchDeviceState = dispatch => {
  const { onOnline, onOffline, onFocus, onFocusLost } = api.internalActions;

  // The default probe would contact a third party; only `isConnected` is used.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  let wasOnline = true;
  const removeNetInfoListener = NetInfo.addEventListener(({ isConnected }) => {
    const isOnline = isConnected !== false;
    if (isOnline !== wasOnline) {
      wasOnline = isOnline;
      dispatch(connectivityChanged(isOnline));
      dispatch(isOnline ? onOnline() : onOffline());
    }
  });

  const appStateSubscription = AppState.addEventListener('change', state => {
    // iOS passes through 'inactive' for every system prompt.
    if (state !== 'inactive') {
      const isForeground = state === 'active';
      dispatch(appStateChanged(isForeground));
      dispatch(isForeground ? onFocus() : onFocusLost());
    }
  });

  return () => {
    removeNetInfoListener();
    appStateSubscription.remove();
  };
};
