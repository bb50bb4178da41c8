import notifee, {
  AndroidImportance,
  AuthorizationStatus,
  EventType,
} from '@notifee/react-native';
import once from 'lodash/once';
import { colors } from '../constants';

const ORDER_CHANNEL = {
  id: 'orders',
  name: 'Order updates',
  importance: AndroidImportance.HIGH,
  sound: 'default',
};

// Android has no undetermined status: it reports DENIED until the prompt is accepted.
const PERMISSION_BY_STATUS = {
  [AuthorizationStatus.NOT_DETERMINED]: 'undetermined',
  [AuthorizationStatus.DENIED]: 'denied',
  [AuthorizationStatus.AUTHORIZED]: 'granted',
  [AuthorizationStatus.PROVISIONAL]: 'granted',
};

const toPermission = settings =>
  PERMISSION_BY_STATUS[settings.authorizationStatus];

const displayNotification = async notification =>
  notifee.displayNotification({
    ...notification,
    android: {
      channelId: await notifee.createChannel(ORDER_CHANNEL),
      smallIcon: 'ic_notification',
      color: colors.action,
      pressAction: { id: 'default' },
    },
    ios: { sound: 'default' },
  });

/** Call while the bundle loads: Android delivers background events before anything renders. */
export const createNotifier = () => {
  const pressListeners = new Set();
  // A press can arrive before the screens are mounted.
  let pendingPress = null;

  const flushPendingPress = () => {
    if (pendingPress && pressListeners.size > 0) {
      const { data } = pendingPress.notification;
      pendingPress = null;
      pressListeners.forEach(listener => listener(data));
    }
  };

  const reportPress = press => {
    pendingPress = press;
    flushPendingPress();
  };

  // Android reads it from the activity's intent, so a second call would repeat
  // the press for the next account that signs in.
  const reportLaunchPress = once(() =>
    notifee.getInitialNotification().then(press => press && reportPress(press)),
  );

  const handleEvent = async ({ type, detail }) => {
    if (type === EventType.PRESS) {
      reportPress(detail);
    }
  };

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  return {
    getPermission: () => notifee.getNotificationSettings().then(toPermission),
    requestPermission: () => notifee.requestPermission().then(toPermission),
    displayNotification,
    onNotificationPress: listener => {
      pressListeners.add(listener);
      reportLaunchPress();
      // Deferred, as the navigator mounts in the same commit as the listener.
      Promise.resolve().then(flushPendingPress);
      return () => {
        pressListeners.delete(listener);
      };
    },
    cancelNotifications: () => {
      pendingPress = null;
      return notifee.cancelAllNotifications();
    },
  };
};
