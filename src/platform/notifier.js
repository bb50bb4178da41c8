import notifee, {
  AndroidImportance,
  AuthorizationStatus,
  EventType,
} from '@notifee/react-native';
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

  const reportPress = ({ notification }) =>
    pressListeners.forEach(listener => listener(notification.data));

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
      notifee
        .getInitialNotification()
        .then(launchPress => launchPress && reportPress(launchPress));
      return () => {
        pressListeners.delete(listener);
      };
    },
    cancelNotifications: () => notifee.cancelAllNotifications(),
  };
};
