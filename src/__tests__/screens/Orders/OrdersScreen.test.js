import { screen } from '@testing-library/react-native';
import {
  changeFakeOrderStatus,
  createFakeServer,
  failRequests,
  openTab,
  press,
  renderApp,
  setIsOnline,
} from '../../support';
import {
  addFakeOrder,
  createServerWithOrder,
} from '../../support/orderFixtures';

const queryCard = orderNo =>
  screen.queryByRole('button', { name: new RegExp(`${orderNo}.*net`) });

test('a card shows the number, status, pieces and net weight', async () => {
  await renderApp(createServerWithOrder());

  await openTab('Orders');

  expect(queryCard('KL-00001')).toHaveTextContent(
    /4 Jan 2027Placed2 pieces8.000 g net/,
  );
});

test('a status chip filters the list', async () => {
  const { server, order } = createServerWithOrder();
  changeFakeOrderStatus(server, order, { status: 'Confirmed' });
  addFakeOrder(server);
  await renderApp({ server });
  await openTab('Orders');

  await press('Confirmed', 'radio');

  expect(queryCard('KL-00001')).toBeOnTheScreen();
  expect(queryCard('KL-00002')).toBeNull();
});

test('an empty filter leads back to all orders', async () => {
  await renderApp(createServerWithOrder());
  await openTab('Orders');
  await press('Delivered', 'radio');

  await press('Show all statuses');

  expect(queryCard('KL-00001')).toBeOnTheScreen();
});

test('a failed load can be retried', async () => {
  const server = createFakeServer();
  const restoreRoute = failRequests(server, 'GET /orders');
  await renderApp({ server });
  await openTab('Orders');
  restoreRoute();

  await press('Retry');

  expect(screen.getByText('No orders yet')).toBeOnTheScreen();
});

test('the list shows after a restart without a connection', async () => {
  const { restartApp } = await renderApp(createServerWithOrder());
  await openTab('Orders');
  await setIsOnline(false);

  await restartApp();
  await openTab('Orders');

  expect(queryCard('KL-00001')).toBeOnTheScreen();
});
