import {
  getOrderCard,
  openNotifications,
  openOrder,
  setStatus,
  submitStatusSheet,
} from './pages/orders';
import {
  ADMIN,
  BUYER,
  OTHER_BUYER,
  createBuyer,
  dropResponses,
  expect,
  getButton,
  getDeviceEvents,
  goOffline,
  goOnline,
  holdRequests,
  openTab,
  pressNotification,
  readShareSheet,
  setPermission,
  signIn,
  test,
  waitForDeviceEvent,
} from './support';

const R_101_LINES = [{ designNo: 'R-101', qty: 2 }];

/** Signs in, and waits until the phone is polling from its first cursor. */
const openPollingPhone = async (openPhone, login) => {
  const page = await openPhone();
  await setPermission(page, 'notifications', 'granted');
  await Promise.all([
    page.waitForRequest(/notifications\?since=/),
    signIn(page, login),
  ]);
  return page;
};

const openConfirmSheet = async (openPhone, { orderNo }) => {
  const page = await openPhone(ADMIN);
  await openOrder(page, orderNo);
  await getButton(page, 'Confirm order').click();
  return page;
};

test.describe('from an empty database', () => {
  test.use({ dataset: 'empty' });

  const createBuyerAndDesign = async (adminApi, openApi) => {
    await adminApi.put('/rates/22K', { ratePerGram: 6000 });
    await adminApi.post('/designs', {
      designNo: 'R-101',
      name: 'Classic Court Band',
      category: 'ring',
      purity: '22K',
      grossWeight: 4,
      netWeight: 4,
      makingCharge: 500,
      makingType: 'perGram',
    });
    return createBuyer(adminApi, openApi);
  };

  test('acceptance check 10: confirming an order notifies the buyer and hides Cancel', async ({
    adminApi,
    openApi,
    openPhone,
    server,
  }) => {
    const buyerApi = await createBuyerAndDesign(adminApi, openApi);
    const { orderNo } = await buyerApi.placeOrder(R_101_LINES);
    const buyerPage = await openPollingPhone(openPhone, BUYER);
    await openOrder(buyerPage, orderNo);
    await expect(getButton(buyerPage, 'Cancel order')).toBeVisible();

    const adminPage = await openConfirmSheet(openPhone, { orderNo });
    await adminPage.getByLabel('Remark for the buyer').fill('Ready by Friday');
    await submitStatusSheet(adminPage, 'Confirm order');

    expect(await waitForDeviceEvent(buyerPage, 'notification')).toMatchObject({
      title: 'Order KL-00001 has been confirmed',
      body: 'Ready by Friday',
    });
    await expect(buyerPage.getByTestId('reached-step')).toHaveText([
      /^Placed/,
      /^Confirmed.*Supplier.*Ready by Friday$/,
    ]);
    await expect(getButton(buyerPage, 'Cancel order')).toBeHidden();
    await expect(getButton(adminPage, 'Start production')).toBeVisible();
    expect((await server.waitForMail(BUYER.email)).text).toContain(orderNo);
  });
});

test("a new order reaches the admin's list, and its notification opens it", async ({
  buyerApi,
  openPhone,
}) => {
  const page = await openPollingPhone(openPhone, ADMIN);
  await openTab(page, 'Orders');

  const { orderNo } = await buyerApi.placeOrder(R_101_LINES, {
    note: 'Needed before Diwali',
  });

  await expect(getOrderCard(page, orderNo)).toBeVisible();
  await expect(page.getByRole('radio', { name: 'Placed · 1' })).toBeVisible();
  await pressNotification(page, await waitForDeviceEvent(page, 'notification'));
  await expect(page.getByText('Needed before Diwali')).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(getButton(page, 'Notifications')).toBeVisible();
});

test('a change made while the phone was offline arrives once after a restart', async ({
  buyerApi,
  adminApi,
  openPhone,
}) => {
  const order = await buyerApi.placeOrder(R_101_LINES);
  const page = await openPollingPhone(openPhone, BUYER);
  await goOffline(page);
  await expect(page.getByText("You're offline")).toBeVisible();
  await setStatus(adminApi, order, 'Confirmed');
  await page.reload();
  await expect(page.getByRole('tablist')).toBeVisible();

  await Promise.all([page.waitForRequest(/since=1/), goOnline(page)]);

  await waitForDeviceEvent(page, 'notification');
  await page.reload();
  await setStatus(adminApi, order, 'InProduction');
  await waitForDeviceEvent(page, 'notification');
  expect(await getDeviceEvents(page, 'notification')).toMatchObject([
    { title: `Order ${order.orderNo} is in production` },
  ]);
});

test('with permission denied, the status still shows in the app', async ({
  buyerApi,
  adminApi,
  openPhone,
}) => {
  const order = await buyerApi.placeOrder(R_101_LINES);
  const page = await openPollingPhone(openPhone, BUYER);
  await setPermission(page, 'notifications', 'denied');
  await openTab(page, 'Orders');

  await setStatus(adminApi, order, 'Confirmed');

  await expect(getOrderCard(page, order.orderNo)).toContainText('Confirmed');
  await openNotifications(page);
  await expect(page.getByText('has been confirmed')).toBeVisible();
  expect(await getDeviceEvents(page, 'notification')).toEqual([]);
});

test('an admin whose confirm loses to a cancel is told', async ({
  buyerApi,
  openPhone,
}) => {
  const order = await buyerApi.placeOrder(R_101_LINES);
  const page = await openConfirmSheet(openPhone, order);
  const releaseRequest = await holdRequests(page, 'PATCH /orders/*/status');
  await submitStatusSheet(page, 'Confirm order');

  await setStatus(buyerApi, order, 'Cancelled');
  await releaseRequest();

  await expect(
    page.getByText('Asha Mehta made that change just before you'),
  ).toBeVisible();
  await getButton(page, 'OK').click();
  await expect(page.getByTestId('reached-step').last()).toHaveText(
    /^Cancelled/,
  );
});

test('repeating a confirm whose response was lost does not take the next step', async ({
  buyerApi,
  openPhone,
}) => {
  const order = await buyerApi.placeOrder(R_101_LINES);
  const page = await openConfirmSheet(openPhone, order);
  const restoreResponses = await dropResponses(page, 'PATCH /orders/*/status');
  await submitStatusSheet(page, 'Confirm order');
  await expect(page.getByText('Could not reach the server')).toBeVisible();
  restoreResponses();

  await submitStatusSheet(page, 'Confirm order');

  await expect(page.getByText('This was already done')).toBeVisible();
  expect((await buyerApi.get(`/orders/${order.id}`)).status).toBe('Confirmed');
});

test('an admin finds an order by buyer and shares it with the workshop', async ({
  buyerApi,
  openApi,
  openPhone,
}) => {
  const otherOrder = await buyerApi.placeOrder(R_101_LINES);
  const { orderNo } = await (
    await openApi(OTHER_BUYER)
  ).placeOrder([{ designNo: 'R-101', qty: 2, remark: '=1+1' }]);
  const page = await openPhone(ADMIN);
  await openTab(page, 'Orders');
  await expect(getOrderCard(page, otherOrder.orderNo)).toBeVisible();

  await page.getByRole('searchbox').fill('kaveri');
  await expect(getOrderCard(page, otherOrder.orderNo)).toBeHidden();
  await getOrderCard(page, orderNo).click();
  await getButton(page, 'Share CSV for the workshop').click();

  const { mimeType, text } = await readShareSheet(page);
  expect(mimeType).toBe('text/csv');
  expect(text).toMatch(new RegExp(`${orderNo},R-101,.*,8.000,'=1\\+1`));
});
