import {
  expectSignInScreen,
  fillNewPassword,
  openProfile,
} from './pages/account';
import {
  BUYER,
  dropResponses,
  expect,
  fillFields,
  getButton,
  goOffline,
  signIn,
  stubRequests,
  submitSignIn,
  test,
} from './support';

const NEW_PASSWORD = 'a password of my own';

test('acceptance check 1: an unknown account is refused and no Home appears', async ({
  page,
}) => {
  await submitSignIn(page, { email: 'nobody@example.com', password: 'guess' });

  await expect(
    page.getByText('Account not recognised; contact your supplier'),
  ).toBeVisible();
  await expect(page.getByRole('tablist')).toHaveCount(0);
});

test('acceptance check 12: a disabled buyer is signed out at the next launch', async ({
  buyerApi,
  adminApi,
  openPhone,
}) => {
  const page = await openPhone(BUYER);

  await adminApi.patch(`/buyers/${buyerApi.user.id}`, { active: false });
  await page.reload();

  await expect(page.getByText('Account disabled')).toBeVisible();
  await expect(page.getByRole('tablist')).toHaveCount(0);
});

test('the e-mail may have capitals and a trailing space', async ({ page }) => {
  await signIn(page, { ...BUYER, email: `${BUYER.email.toUpperCase()} ` });

  await openProfile(page);

  await expect(
    page.getByRole('heading', { name: BUYER.businessName }),
  ).toBeVisible();
});

test('a lost refresh response and an offline launch sign nobody out', async ({
  buyerPage: page,
}) => {
  const stopExpiring = await stubRequests(
    page,
    'GET /me',
    { code: 'unauthorized' },
    401,
  );
  await dropResponses(page, 'POST /auth/refresh');
  const lostRefresh = page.waitForEvent('requestfailed', request =>
    request.url().endsWith('/auth/refresh'),
  );
  await page.reload();
  await lostRefresh;
  stopExpiring();

  await goOffline(page);
  await page.reload();

  await expect(page.getByRole('tablist')).toBeVisible();
});

test('a temporary password is replaced before Home, also after a restart', async ({
  page,
  adminApi,
  openApi,
}) => {
  const email = 'nita@example.com';
  await adminApi.post('/buyers', {
    businessName: 'Nita Gems',
    contactName: 'Nita Rao',
    email,
    temporaryPassword: 'temporary-1234',
  });
  const heading = page.getByRole('heading', { name: 'Choose your password' });
  await submitSignIn(page, { email, password: 'temporary-1234' });
  await expect(heading).toBeVisible();
  await page.reload();

  await fillNewPassword(page, 'x'.repeat(80));
  await getButton(page, 'Save and continue').click();
  await expect(page.getByText(/Too long/)).toBeVisible();
  await fillNewPassword(page, NEW_PASSWORD);
  await getButton(page, 'Save and continue').click();

  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
  const { user } = await openApi({ email, password: NEW_PASSWORD });
  expect(user.mustChangePassword).toBe(false);
});

test('a mailed link sets a new password once, however often it is opened', async ({
  page,
  server,
}) => {
  await fillFields(page, { 'Account ID (e-mail)': BUYER.email });
  await getButton(page, 'Forgot password').click();
  await getButton(page, 'Send reset link').click();
  await getButton(page, 'Back to sign in').click();
  const { link } = await server.waitForMail(BUYER.email);

  const browserTab = await page.context().newPage();
  await browserTab.goto(link);
  await browserTab.reload();
  await fillFields(browserTab, { 'New password': NEW_PASSWORD });
  await getButton(browserTab, 'Save password').click();
  await expect(browserTab.getByRole('alert')).toHaveText(/not the same/);
  await fillNewPassword(browserTab, 'short');
  await getButton(browserTab, 'Save password').click();
  await expect(browserTab.getByRole('alert')).toHaveText(/at least 8/);
  await fillNewPassword(browserTab, NEW_PASSWORD);
  await getButton(browserTab, 'Save password').click();
  await expect(browserTab.getByText('Password saved')).toBeVisible();

  await browserTab.reload();
  await fillNewPassword(browserTab, 'another password');
  await getButton(browserTab, 'Save password').click();
  await expect(browserTab.getByText('This link no longer works')).toBeVisible();

  await page.bringToFront();
  await expectSignInScreen(page);
  await signIn(page, { ...BUYER, password: NEW_PASSWORD });
});

test('the privacy page opens from Sign-in and says how to ask for deletion', async ({
  page,
}) => {
  const [browserTab] = await Promise.all([
    page.context().waitForEvent('page'),
    page.getByRole('link', { name: 'Privacy' }).click(),
  ]);

  await expect(
    browserTab.getByRole('heading', { name: 'Delete your account' }),
  ).toBeVisible();
});
