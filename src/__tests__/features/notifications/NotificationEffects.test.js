import { act, screen } from '@testing-library/react-native';
import times from 'lodash/times';
import { MAX_DISPLAYED_COUNT } from '../../../features/notifications/pushThunks';
import {
  advanceTime,
  changeFakeOrderStatus,
  openTab,
  press,
  renderApp,
  setIsOnline,
} from '../../support';
import {
  addFakeOrder,
  createServerWithOrder,
  openOrder,
} from '../../support/orderFixtures';

const renderWithGateway = async (fixture = createServerWithOrder()) => {
  const app = await renderApp(fixture);
  const gateway = app.platform.createPushGateway.mock.results[0].value;
  const deliver = async (...notifications) => {
    notifications.forEach(item => gateway.onMessage.mock.lastCall[0](item));
    await advanceTime();
  };
  const confirmOrder = () =>
    deliver(
      changeFakeOrderStatus(fixture.server, fixture.order, {
        status: 'Confirmed',
      }),
    );
  const { notifier } = app.platform;
  return { ...fixture, ...app, gateway, notifier, deliver, confirmOrder };
};

test('the token is saved and permission is requested once per sign-in', async () => {
  const { server, gateway, restartApp } = await renderWithGateway();

  await restartApp();

  expect(server.buyer.pushToken).toBe('push-token');
  expect(server.getRequests('PATCH /me')).toHaveLength(1);
  expect(gateway.requestPermission).toHaveBeenCalledTimes(1);
});

test('a token that the server cleared is saved again, without a second prompt', async () => {
  const { server, gateway } = await renderWithGateway();
  server.buyer.pushToken = null;

  await setIsOnline(false);
  await setIsOnline(true);

  expect(server.buyer.pushToken).toBe('push-token');
  expect(server.getRequests('PATCH /me')).toHaveLength(2);
  expect(gateway.requestPermission).toHaveBeenCalledTimes(1);
});

test('the gateway is stopped while the phone is offline', async () => {
  const { gateway } = await renderWithGateway();
  const unsubscribe = jest.fn();
  gateway.onMessage.mockReturnValue(unsubscribe);
  await setIsOnline(false);
  await setIsOnline(true);
  expect(unsubscribe).not.toHaveBeenCalled();

  await setIsOnline(false);

  expect(unsubscribe).toHaveBeenCalledTimes(1);
});

test('a message shows a notification and updates the list and the bell', async () => {
  const { order, notifier, confirmOrder } = await renderWithGateway();
  await openTab('Orders');

  await confirmOrder();

  expect(notifier.displayNotification).toHaveBeenCalledWith({
    id: order.id,
    title: 'Order KL-00001 has been confirmed',
    body: 'Tap to see the order.',
    data: { orderId: order.id },
  });
  expect(screen.getByRole('button', { name: /KL.*Confirmed/ })).toBeVisible();
  expect(screen.getByLabelText('Notifications, 1 unread')).toBeOnTheScreen();
});

test('a backlog shows the latest change of the newest orders', async () => {
  const { server, notifier, deliver } = await renderWithGateway();
  const backlog = times(MAX_DISPLAYED_COUNT + 1, () =>
    addFakeOrder(server),
  ).flatMap(order =>
    ['Confirmed', 'InProduction'].map(status =>
      changeFakeOrderStatus(server, order, { status }),
    ),
  );

  await deliver(...backlog);

  expect(
    notifier.displayNotification.mock.calls.map(([{ title }]) => title),
  ).toEqual([7, 6, 5, 4, 3].map(n => `Order KL-0000${n} is in production`));
});

test("the user's own change shows no notification", async () => {
  const { server, order, notifier, deliver } = await renderWithGateway();
  const change = { status: 'Cancelled', author: server.buyer };

  await deliver({
    ...changeFakeOrderStatus(server, order, change),
    isRead: true,
  });

  expect(notifier.displayNotification).not.toHaveBeenCalled();
});

test('a switched-off toggle leaves the status in the app only', async () => {
  const fixture = createServerWithOrder();
  fixture.server.buyer.notificationsEnabled = false;
  const { order, gateway, notifier, confirmOrder } =
    await renderWithGateway(fixture);
  await openOrder(order);

  await confirmOrder();

  expect(screen.getAllByTestId('reached-step')).toHaveLength(2);
  expect(notifier.displayNotification).not.toHaveBeenCalled();
  expect(gateway.requestPermission).not.toHaveBeenCalled();
});

test('a press opens the order and marks it as read', async () => {
  const { server, order, notifier, confirmOrder } = await renderWithGateway();
  await confirmOrder();

  const [reportPress] = notifier.onNotificationPress.mock.lastCall;
  await act(async () => reportPress({ orderId: order.id }));
  await advanceTime();

  expect(screen.getByRole('heading', { name: 'KL-00001' })).toBeOnTheScreen();
  expect(server.notifications[0].isRead).toBe(true);
});

test('the bell opens the list, where everything can be marked as read', async () => {
  const { confirmOrder } = await renderWithGateway();
  await confirmOrder();
  await openTab('Orders');
  await press('Notifications, 1 unread');
  expect(screen.getByLabelText(/^Unread. Order KL-00001/)).toBeOnTheScreen();

  await press('Mark all read');

  expect(screen.getByLabelText(/^Order KL-00001/)).toBeOnTheScreen();
  expect(screen.queryByText('Mark all read')).toBeNull();
});
