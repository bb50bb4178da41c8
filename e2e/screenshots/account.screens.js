import {
  BUYER,
  capture,
  captureLoadStates,
  expect,
  goOffline,
  setPermission,
  signIn,
  test,
} from '../support';
import { fillFields, openProfile, pressButton } from '../support/profile';

const RING = { designNo: 'R-101', qty: 2 };

test('profile and forms', async ({ buyerPage: page }) => {
  await openProfile(page);
  await capture(page, 'profile', { hasLargeText: true });
  await page.getByRole('link', { name: 'Privacy' }).scrollIntoViewIfNeeded();
  await capture(page, 'profile-end');
  await pressButton(page, 'Sign out');
  await capture(page, 'sign-out');
  await pressButton(page, 'Cancel');

  await openProfile(page, 'Contact details');
  await capture(page, 'contact');
  await fillFields(page, { Phone: '12345' });
  await pressButton(page, 'Save');
  await expect(page.getByText(/Enter a valid phone/)).toBeVisible();
  await capture(page, 'contact-invalid');
  await pressButton(page, 'Back');
  await pressButton(page, 'Discard');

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
  await capture(page, 'your-data-long', { hasLargeText: true });
  await pressButton(page, 'Back');
  await page.getByRole('tab', { name: 'Cart' }).click();
  await goOffline(page);
  await page.getByRole('button', { name: /^Increase/ }).click();
  await openProfile(page);
  await capture(page, 'profile-long-offline-denied', { hasLargeText: true });
  await pressButton(page, 'Sign out');
  await capture(page, 'sign-out-unsynced');
});

test('admin', async ({ adminPage: page }) => {
  await openProfile(page);
  await capture(page, 'admin-profile');
  await openProfile(page, 'Signed-in devices');
  await expect(page.getByText('This device')).toBeVisible();
  await capture(page, 'devices-only-this');
  await pressButton(page, 'Back');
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
  await capture(page, 'devices', { hasLargeText: true });
  await pressButton(page, 'Sign out Samsung SM-X216B');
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

  await pressButton(page, 'Delete my account');
  await fillFields(page, { 'Your password': BUYER.password });
  await capture(page, 'delete', { hasLargeText: true });
  await pressButton(page, 'Delete account');
  await capture(page, 'delete-confirm');
  await pressButton(page, 'Keep my account');

  await buyerApi.placeOrder([RING]);
  await pressButton(page, 'Back');
  await expect(page.getByText('What happens')).toHaveCount(0);
  await pressButton(page, 'Delete my account');
  await expect(page.getByText(/1 open order/)).toBeVisible();
  await capture(page, 'delete-open-order');

  await pressButton(page, 'Back');
  await goOffline(page);
  await pressButton(page, 'Download my data');
  await capture(page, 'your-data-offline');
});
