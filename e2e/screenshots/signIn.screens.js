import { fillNewPassword } from '../pages/account';
import {
  BUYER,
  LARGE_TEXT,
  capture,
  expect,
  fillFields,
  getButton,
  goOffline,
  holdRequests,
  submitSignIn,
  test,
} from '../support';

test('sign-in', async ({ page }) => {
  await expect(page.getByText('Trade ordering')).toBeVisible();
  await capture(page, 'sign-in', LARGE_TEXT);
  await getButton(page, 'Sign in').click();
  await capture(page, 'sign-in-invalid');

  const releaseLogin = await holdRequests(page, 'POST /auth/login');
  await submitSignIn(page, { ...BUYER, password: 'not my password' });
  await capture(page, 'sign-in-pending');
  await releaseLogin();
  await expect(page.getByText(/Account not recognised/)).toBeVisible();
  await capture(page, 'sign-in-refused');

  await goOffline(page);
  await getButton(page, 'Sign in').click();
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
  await capture(page, 'first-password', LARGE_TEXT);

  await adminApi.patch(buyerPath, { active: false });
  await fillNewPassword(page, 'a password of my own');
  await getButton(page, 'Save and continue').click();
  await expect(page.getByText('Account disabled')).toBeVisible();
  await capture(page, 'sign-in-disabled');
});

test('forgotten password and the web pages', async ({ page, server }) => {
  await fillFields(page, { 'Account ID (e-mail)': BUYER.email });
  await getButton(page, 'Forgot password').click();
  await capture(page, 'forgot');
  await getButton(page, 'Send reset link').click();
  await expect(page.getByText('Check your e-mail')).toBeVisible();
  await capture(page, 'forgot-sent');

  await page.goto((await server.waitForMail(BUYER.email)).link);
  await fillNewPassword(page, 'short');
  await getButton(page, 'Save password').click();
  await capture(page, 'reset-page');
  await fillNewPassword(page, 'a password of my own');
  await getButton(page, 'Save password').click();
  await expect(page.getByText('Password saved')).toBeVisible();
  await capture(page, 'reset-page-saved');
  await page.goto(`${server.url}/reset-password`);
  await capture(page, 'reset-page-expired');
  await page.goto(`${server.url}/privacy`);
  await capture(page, 'privacy-page');
});
