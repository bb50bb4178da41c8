import {
  BUYER,
  capture,
  expect,
  goOffline,
  holdRequests,
  submitSignIn,
  test,
} from '../support';
import { fillFields, fillNewPassword, pressButton } from '../support/profile';

test('sign-in', async ({ page }) => {
  await expect(page.getByText('Trade ordering')).toBeVisible();
  await capture(page, 'sign-in', { hasLargeText: true });
  await pressButton(page, 'Sign in');
  await capture(page, 'sign-in-invalid');

  const releaseLogin = await holdRequests(page, 'POST /auth/login');
  await submitSignIn(page, { ...BUYER, password: 'not my password' });
  await capture(page, 'sign-in-pending');
  await releaseLogin();
  await expect(page.getByText(/Account not recognised/)).toBeVisible();
  await capture(page, 'sign-in-refused');

  await goOffline(page);
  await pressButton(page, 'Sign in');
  await capture(page, 'sign-in-offline');
});

test('temporary password and disabled account', async ({
  page,
  adminApi,
  buyerApi,
}) => {
  const buyerPath = `/buyers/${buyerApi.user.id}`;
  await adminApi.patch(buyerPath, { temporaryPassword: BUYER.password });
  await submitSignIn(page, BUYER);
  await expect(page.getByText('Choose your password')).toBeVisible();
  await capture(page, 'first-password', { hasLargeText: true });

  await adminApi.patch(buyerPath, { active: false });
  await fillNewPassword(page, 'a password of my own');
  await pressButton(page, 'Save and continue');
  await expect(page.getByText('Account disabled')).toBeVisible();
  await capture(page, 'sign-in-disabled');
});

test('forgotten password and the web pages', async ({ page, server }) => {
  await fillFields(page, { 'Account ID (e-mail)': BUYER.email });
  await pressButton(page, 'Forgot password');
  await capture(page, 'forgot');
  await pressButton(page, 'Send reset link');
  await expect(page.getByText('Check your e-mail')).toBeVisible();
  await capture(page, 'forgot-sent');

  await page.goto((await server.waitForMail(BUYER.email)).link);
  await fillNewPassword(page, 'short');
  await pressButton(page, 'Save password');
  await capture(page, 'reset-page');
  await fillNewPassword(page, 'a password of my own');
  await pressButton(page, 'Save password');
  await expect(page.getByText('Password saved')).toBeVisible();
  await capture(page, 'reset-page-saved');
  await page.goto(`${server.url}/reset-password`);
  await capture(page, 'reset-page-expired');
  await page.goto(`${server.url}/privacy`);
  await capture(page, 'privacy-page');
});
