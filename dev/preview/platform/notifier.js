import { recordDeviceEvent } from './deviceEvents';
import { createPermission } from './permissions';
import { showBanner } from './systemUi';

const permission = createPermission('notifications');
const pressListeners = new Set();

export const pressNotification = data =>
  pressListeners.forEach(listener => listener(data));

export const notifier = {
  ...permission,
  displayNotification: async notification => {
    if ((await permission.getPermission()) === 'granted') {
      recordDeviceEvent('notification', notification);
      showBanner(`${notification.title}\n${notification.body}`, () =>
        pressNotification(notification.data),
      );
    }
  },
  onNotificationPress: listener => {
    pressListeners.add(listener);
    return () => {
      pressListeners.delete(listener);
    };
  },
  cancelNotifications: async () => recordDeviceEvent('cancelNotifications'),
};
