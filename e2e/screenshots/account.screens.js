import { openProfile } from '../pages/account';
import {
  BUYER,
  LARGE_TEXT,
  capture,
  captureLoadStates,
  expect,
  fillFields,
  getButton,
  goOffline,
  openTab,
  setPermission,
  signIn,
  test,
} from '../support';

const RING = { designNo: 'R-101', qty: 2 };

test('profile and forms', async ({ buyerPage: page }) => {
  await openProfile(page);
  await capture(page, 'profile', LARGE_TEXT);
  await page.getByRole('link', { name: 'Privacy' }).scrollIntoViewIfNeeded();
  await capture(page, 'profile-end');
  await getButton(page, 'Sign out').click();
  await capture(page, 'sign-out');
  await getButton(page, 'Cancel').click();

  await openProfile(page, 'Contact details');
  await capture(page, 'contact');
  await fillFields(page, { Phone: '12345' });
  await getButton(page, 'Save').click();
  await expect(page.getByText(/Enter a valid phone/)).toBeVisible();
  await capture(page, 'contact-invalid');
  await getButton(page, 'Back').click();
  await getButton(page, 'Discard').click();

  await openProfile(page, 'Password');
  await capture(page, 'password');
});

test('long names, blocked notifications and unsynced edits', async ({
  page,
  buyerApi,
}) => {
  await buyerApi.patch('/me', {
    businessName:
      'Shree Siddhivinayak Gold, Silver & Diamond Jewellers Pvt Ltd',
    contactName: 'Venkatanarasimha Rajuvaripeta Subramaniam',
    taxId: '27AAPFU0939F1ZV',
  });
  await buyerApi.addToCart([RING]);
  await setPermission(page, 'notifications', 'denied');
  await signIn(page, BUYER);
  await openProfile(page, 'Your data');
  await expect(page.getByText('Identifiers')).toBeVisible();
  await capture(page, 'your-data-long', LARGE_TEXT);
  await getButton(page, 'Back').click();
  await openTab(page, 'Cart');
  await goOffline(page);
  await getButton(page, /^Increase/).click();
  await openProfile(page);
  await capture(page, 'profile-long-offline-denied', LARGE_TEXT);
  await getButton(page, 'Sign out').click();
  await capture(page, 'sign-out-unsynced');
});

test('admin', async ({ adminPage: page }) => {
  await openProfile(page);
  await capture(page, 'admin-profile');
  await openProfile(page, 'Signed-in devices');
  await expect(page.getByText('This device')).toBeVisible();
  await capture(page, 'devices-only-this');
  await getButton(page, 'Back').click();
  await openProfile(page, 'Your data');
  await expect(page.getByText('Identifiers')).toBeVisible();
  await capture(page, 'admin-your-data');
});

test('devices', async ({ openPhone }) => {
  await openPhone(BUYER, { deviceName: 'Samsung SM-X216B' });
  await openPhone(BUYER, { deviceName: 'iPhone (iOS 18.4)' });
  const page = await openPhone(BUYER, { deviceName: 'Google Pixel 8' });
  await captureLoadStates(page, 'devices', 'GET /me/sessions', () =>
    openProfile(page, 'Signed-in devices'),
  );
  await expect(page.getByText('Other devices', { exact: true })).toBeVisible();
  await capture(page, 'devices', LARGE_TEXT);
  await getButton(page, 'Sign out Samsung SM-X216B').click();
  await capture(page, 'devices-confirm');
});

test('your data and deletion', async ({ buyerApi, openPhone }) => {
  await buyerApi.addToWishlist(['R-101', 'R-102']);
  const page = await openPhone(BUYER);
  await captureLoadStates(page, 'your-data', 'GET /me/data-summary', () =>
    openProfile(page, 'Your data'),
  );
  await expect(page.getByText('Identifiers')).toBeVisible();
  await capture(page, 'your-data');

  await getButton(page, 'Delete my account').click();
  await fillFields(page, { 'Your password': BUYER.password });
  await capture(page, 'delete', LARGE_TEXT);
  await getButton(page, 'Delete account').click();
  await capture(page, 'delete-confirm');
  await getButton(page, 'Keep my account').click();

  await buyerApi.placeOrder([RING]);
  await getButton(page, 'Back').click();
  await expect(page.getByText('What happens')).toHaveCount(0);
  await getButton(page, 'Delete my account').click();
  await expect(page.getByText(/1 open order/)).toBeVisible();
  await capture(page, 'delete-open-order');

  await getButton(page, 'Back').click();
  await goOffline(page);
  await getButton(page, 'Download my data').click();
  await capture(page, 'your-data-offline');
});
