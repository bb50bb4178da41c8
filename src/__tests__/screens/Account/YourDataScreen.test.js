import { screen } from '@testing-library/react-native';
import {
  PASSWORD,
  createFakeServer,
  failRequests,
  fillFields,
  openTab,
  press,
  renderApp,
} from '../../support';

const SUMMARY = {
  wishlistCount: 12,
  cartLineCount: 1,
  orderCount: 18,
  openOrderCount: 0,
  statusChangeCount: 18,
  rateChangeCount: 0,
  notificationCount: 40,
  deviceCount: 2,
};

const renderYourData = async (userName = 'buyer') => {
  const server = createFakeServer();
  server.on('GET /me/data-summary', () => SUMMARY);
  const app = await renderApp({ server, user: server[userName] });
  await openTab('Profile');
  await press('Your data');
  return app;
};

const submitDeletion = async () => {
  await press('Delete my account');
  await fillFields({ 'Your password': PASSWORD });
  await press('Delete account');
};

test('shows the values that are held', async () => {
  const { server } = await renderYourData();

  [server.buyer.email, '12 designs', '1 line', '18 orders'].forEach(value =>
    expect(screen.getByText(value)).toBeOnTheScreen(),
  );
});

test('offers an admin the download but no deletion', async () => {
  await renderYourData('admin');

  expect(screen.getByText('Download my data')).toBeOnTheScreen();
  expect(screen.queryByText('Delete my account')).toBeNull();
});

test('reports a failed download and shares nothing', async () => {
  const { server, platform } = await renderYourData();
  failRequests(server, 'GET /me/export');

  await press('Download my data');

  expect(screen.getByText(/Please try again/)).toBeOnTheScreen();
  expect(platform.files.shareFile).not.toHaveBeenCalled();
});

test('deletes nothing unless the dialog is confirmed', async () => {
  const { server } = await renderYourData();
  await submitDeletion();

  await press('Keep my account');

  expect(server.getRequests('POST /me/deletion')).toEqual([]);
});

test('explains a refusal for an order that was placed meanwhile', async () => {
  const { server } = await renderYourData();
  failRequests(server, 'POST /me/deletion', {
    status: 409,
    code: 'orders_open',
  });
  await submitDeletion();

  await press('Delete for good');

  expect(screen.getByText(/You have an open order/)).toBeOnTheScreen();
});

test('wipes the phone after deletion', async () => {
  const { server, platform } = await renderYourData();
  server.on('POST /me/deletion', () => undefined);
  await submitDeletion();

  await press('Delete for good');

  expect(screen.getByText('Your account has been deleted.')).toBeOnTheScreen();
  expect(await platform.tokenStorage.loadTokens()).toBeNull();
});
