import notifee, { AuthorizationStatus, EventType } from '@notifee/react-native';
import { waitFor } from '@testing-library/react-native';
import { createNotifier } from '../../platform/notifier';

jest.mock('@notifee/react-native', () => ({
  ...jest.requireActual('@notifee/react-native/dist/types/Notification'),
  ...jest.requireActual('@notifee/react-native/dist/types/NotificationAndroid'),
  __esModule: true,
  default: {
    cancelAllNotifications: jest.fn(),
    createChannel: async channel => channel.id,
    displayNotification: jest.fn(),
    getInitialNotification: jest.fn(),
    getNotificationSettings: jest.fn(),
    onBackgroundEvent: jest.fn(),
    onForegroundEvent: jest.fn(),
    requestPermission: jest.fn(),
  },
}));

const notification = {
  id: '7',
  title: 'KL-00001',
  body: 'Confirmed',
  data: { orderId: 'order-1' },
};

const emitEvent = (registration, type) =>
  notifee[registration].mock.lastCall[0]({ type, detail: { notification } });

beforeEach(() => notifee.getInitialNotification.mockResolvedValue(null));

test.each([
  ['NOT_DETERMINED', 'undetermined'],
  ['DENIED', 'denied'],
  ['AUTHORIZED', 'granted'],
  ['PROVISIONAL', 'granted'],
])('reads the status %s as %s', async (status, expected) => {
  const settings = { authorizationStatus: AuthorizationStatus[status] };
  notifee.getNotificationSettings.mockResolvedValue(settings);
  notifee.requestPermission.mockResolvedValue(settings);
  const notifier = createNotifier();

  expect(await notifier.getPermission()).toBe(expected);
  expect(await notifier.requestPermission()).toBe(expected);
});

test('displays a notification that opens the app, in the orders channel', async () => {
  await createNotifier().displayNotification(notification);

  expect(notifee.displayNotification).toHaveBeenCalledWith(
    expect.objectContaining({
      ...notification,
      android: expect.objectContaining({
        channelId: 'orders',
        smallIcon: 'ic_notification',
        pressAction: { id: 'default' },
      }),
    }),
  );
});

test.each(['onForegroundEvent', 'onBackgroundEvent'])(
  'delivers only presses from %s, until unsubscribed',
  async registration => {
    const listener = jest.fn();
    const unsubscribe = createNotifier().onNotificationPress(listener);

    await emitEvent(registration, EventType.DISMISSED);
    await emitEvent(registration, EventType.PRESS);
    unsubscribe();
    await emitEvent(registration, EventType.PRESS);

    expect(listener.mock.calls).toEqual([[notification.data]]);
  },
);

test('delivers the press that launched the app', async () => {
  notifee.getInitialNotification.mockResolvedValue({ notification });
  const listener = jest.fn();

  createNotifier().onNotificationPress(listener);

  await waitFor(() => expect(listener).toHaveBeenCalledWith(notification.data));
});

const subscribe = async notifier => {
  const listener = jest.fn();
  const unsubscribe = notifier.onNotificationPress(listener);
  await new Promise(setImmediate);
  unsubscribe();
  return listener.mock.calls;
};

test('does not repeat the launch press for the next subscriber', async () => {
  notifee.getInitialNotification.mockResolvedValue({ notification });
  const notifier = createNotifier();
  await subscribe(notifier);

  expect(await subscribe(notifier)).toEqual([]);
});

test('delivers a press that arrived before the subscription, once', async () => {
  const notifier = createNotifier();
  await emitEvent('onBackgroundEvent', EventType.PRESS);

  expect(await subscribe(notifier)).toEqual([[notification.data]]);
  expect(await subscribe(notifier)).toEqual([]);
});

test('cancelNotifications discards an undelivered press', async () => {
  const notifier = createNotifier();
  await emitEvent('onForegroundEvent', EventType.PRESS);

  await notifier.cancelNotifications();

  expect(await subscribe(notifier)).toEqual([]);
});

test('cancels every notification', async () => {
  await createNotifier().cancelNotifications();

  expect(notifee.cancelAllNotifications).toHaveBeenCalled();
});
