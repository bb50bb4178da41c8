import {
  confirmDialog,
  expectSignInScreen,
  fillNewPassword,
  openProfile,
  signOut,
} from './pages/account';
import {
  BUYER,
  OTHER_BUYER,
  expect,
  fillFields,
  getButton,
  getDeviceEvents,
  goOffline,
  goOnline,
  openTab,
  readShareSheet,
  readStorage,
  signIn,
  submitSignIn,
  test,
} from './support';

const RING = { designNo: 'R-101', qty: 2 };

test('contact details are saved as typed, and placed orders keep theirs', async ({
  buyerApi,
  openPhone,
}) => {
  const order = await buyerApi.placeOrder([RING]);
  const page = await openPhone(BUYER);
  await openProfile(page, 'Contact details');

  await fillFields(page, { 'Contact person': 'आशा मेहता', Phone: '12345' });
  await getButton(page, 'Save').click();
  await expect(page.getByText(/Enter a valid phone number/)).toBeVisible();
  await fillFields(page, { Phone: '098111 22333' });
  await getButton(page, 'Save').click();

  await expect(page.getByText('आशा मेहता · +91 98111 22333')).toBeVisible();
  const { buyer } = await buyerApi.get(`/orders/${order.id}`);
  expect(buyer).toMatchObject({
    contactName: BUYER.contactName,
    phone: BUYER.phone,
  });
});

test('changing the password signs out the other phone only', async ({
  openPhone,
}) => {
  const otherPhone = await openPhone(BUYER);
  const page = await openPhone(BUYER);
  await openProfile(page, 'Password');

  await fillFields(page, { 'Current password': BUYER.password });
  await fillNewPassword(page, 'a password of my own');
  await getButton(page, 'Change password').click();
  await expect(page.getByText('Password changed')).toBeVisible();
  await otherPhone.reload();

  await expectSignInScreen(otherPhone);
  await signIn(otherPhone, { ...BUYER, password: 'a password of my own' });
});

test('a device that is signed out remotely is wiped on its next call', async ({
  openPhone,
}) => {
  const tablet = await openPhone(BUYER, { deviceName: 'Counter tablet' });
  const page = await openPhone(BUYER);
  await openProfile(page, 'Signed-in devices');

  await getButton(page, 'Sign out Counter tablet').click();
  await confirmDialog(page, 'Sign out device');
  await expect(
    page.getByText('You are not signed in anywhere else.'),
  ).toBeVisible();
  await tablet.reload();

  await expect(tablet.getByText('You were signed out.')).toBeVisible();
  await expect.poll(() => readStorage(tablet)).not.toContain(BUYER.email);
});

test('the notification switch follows the account, and sign-out clears the push token', async ({
  buyerApi,
  openPhone,
}) => {
  const page = await openPhone(BUYER);
  const readProfile = () => buyerApi.get('/me');
  await expect
    .poll(readProfile)
    .toMatchObject({ pushToken: expect.any(String) });
  await openProfile(page);

  await page.getByRole('switch', { name: 'Order notifications' }).click();
  await expect.poll(readProfile).toMatchObject({ notificationsEnabled: false });
  await signOut(page);

  expect((await readProfile()).pushToken).toBeNull();
});

test.describe('two accounts on one phone', () => {
  test('unsynced edits are warned about, wiped and never replayed', async ({
    buyerApi,
    openApi,
    openPhone,
  }) => {
    await buyerApi.addToCart([RING]);
    const page = await openPhone(BUYER);
    await openTab(page, 'Cart');
    const increase = getButton(page, /^Increase/);
    await expect(increase).toBeVisible();
    await goOffline(page);
    await increase.click();

    await openProfile(page, 'Sign out');
    await expect(page.getByText('1 change not synced')).toBeVisible();
    expect(await readStorage(page)).toContain(BUYER.email);
    await confirmDialog(page, 'Sign out anyway');
    await expectSignInScreen(page);
    await goOnline(page);
    await signIn(page, OTHER_BUYER);
    await openTab(page, 'Cart');

    await expect(
      page.getByRole('button', { name: 'Place order' }),
    ).toBeDisabled();
    expect(await readStorage(page)).not.toContain(BUYER.email);
    expect(await getDeviceEvents(page, 'deleteGeneratedFiles')).not.toEqual([]);
    expect((await (await openApi(OTHER_BUYER)).get('/cart')).lines).toEqual([]);
    expect((await buyerApi.get('/cart')).totalPieces).toBe(2);
  });

  test('a response still in flight never reaches the next account', async ({
    buyerApi,
    openPhone,
  }) => {
    await buyerApi.addToCart([RING]);
    const firstCart = await buyerApi.get('/cart');
    const page = await openPhone();
    const heldRoutes = [];
    await page.route('**/api/cart', route => heldRoutes.push(route), {
      times: 1,
    });
    await signIn(page, BUYER);
    await expect.poll(() => heldRoutes).toHaveLength(1);

    await signOut(page);
    await signIn(page, OTHER_BUYER);
    await heldRoutes[0].fulfill({ json: firstCart });
    await openTab(page, 'Cart');

    await expect(
      page.getByRole('button', { name: 'Place order' }),
    ).toBeDisabled();
    expect(await readStorage(page)).not.toContain(BUYER.email);
  });
});

test('Your data shows what is held and shares it as one file', async ({
  buyerApi,
  openPhone,
}) => {
  await buyerApi.placeOrder([RING], { note: 'Before Diwali' });
  await buyerApi.addToWishlist(['R-101', 'R-102']);
  const page = await openPhone(BUYER);
  await openProfile(page, 'Your data');

  await expect(page.getByText(BUYER.deliveryAddress)).toBeVisible();
  await expect(page.getByText('2 designs', { exact: true })).toBeVisible();
  await getButton(page, 'Download my data').click();

  const data = JSON.parse((await readShareSheet(page)).text);
  expect(data.profile.email).toBe(BUYER.email);
  expect(data.wishlist.map(item => item.designNo).sort()).toEqual([
    'R-101',
    'R-102',
  ]);
  expect(data.orders[0].note).toBe('Before Diwali');
});

test('an account is deleted only once its orders are closed', async ({
  buyerApi,
  openPhone,
}) => {
  const order = await buyerApi.placeOrder([RING]);
  const page = await openPhone(BUYER);
  await openProfile(page, 'Your data');
  await getButton(page, 'Delete my account').click();
  await expect(page.getByText(/You have 1 open order/)).toBeVisible();

  await buyerApi.patch(`/orders/${order.id}/status`, { status: 'Cancelled' });
  await getButton(page, 'Back').click();
  await expect(page.getByText('What happens')).toHaveCount(0);
  await getButton(page, 'Delete my account').click();
  await fillFields(page, { 'Your password': BUYER.password });
  await getButton(page, 'Delete account').click();
  await confirmDialog(page, 'Delete for good');

  await expect(page.getByText('Your account has been deleted.')).toBeVisible();
  await submitSignIn(page, BUYER);
  await expect(page.getByText(/Account not recognised/)).toBeVisible();
});
