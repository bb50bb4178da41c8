import {
  getOrderCard,
  openNotifications,
  openOrder,
  setStatus,
  submitStatusSheet,
} from '../pages/orders';
import {
  ADMIN,
  BUYER,
  LARGE_TEXT,
  OTHER_BUYER,
  capture,
  captureLoadStates,
  expect,
  failRequests,
  getButton,
  goOffline,
  holdRequests,
  openTab,
  signIn,
  test,
} from '../support';

const LONG_NAME =
  'Shree Lakshmi Narayan Gold and Diamond Jewellers Private Ltd';
const STEPS = ['Confirmed', 'InProduction', 'Dispatched', 'Delivered'];
const REMARKS = { InProduction: 'Casting done. Stone setting this week.' };

const toLines = designNos => designNos.map(designNo => ({ designNo, qty: 2 }));

/** Places KL-00001 (Cancelled) to KL-00006 (Placed), one in each status. */
const placeOrders = async (buyerApi, adminApi) => {
  const cancelledOrder = await buyerApi.placeOrder(toLines(['R-106']));
  await setStatus(adminApi, cancelledOrder, 'Confirmed');
  await setStatus(adminApi, cancelledOrder, 'Cancelled', 'No rubies in stock.');
  const designNosByOrder = [
    ['R-101', 'E-301', 'B-203', 'N-501', 'R-106'],
    ['B-203'],
    ['B-203', 'N-501', 'E-301'],
    ['R-106', 'E-301'],
  ];
  for (const [index, designNos] of designNosByOrder.entries()) {
    const order = await buyerApi.placeOrder(toLines(designNos));
    for (const status of STEPS.slice(0, STEPS.length - index)) {
      await setStatus(adminApi, order, status, REMARKS[status]);
    }
  }
  return buyerApi.placeOrder(
    [
      { designNo: 'R-101', qty: 999, remark: 'Matte finish, hallmark inside' },
      { designNo: 'E-301', qty: 2 },
    ],
    { note: 'Needed before 28 February. Please pack each size separately.' },
  );
};

const scrollToEnd = page =>
  page.getByText('Locked when the order was placed').scrollIntoViewIfNeeded();

test("a buyer's orders", async ({ buyerApi, adminApi, openPhone }) => {
  const order = await placeOrders(buyerApi, adminApi);
  const page = await openPhone(BUYER);
  await openTab(page, 'Orders');
  await expect(getOrderCard(page, order.orderNo)).toBeVisible();
  await capture(page, 'list', LARGE_TEXT);

  await getOrderCard(page, 'KL-00004').click();
  await expect(page.getByText('Casting done')).toBeVisible();
  await capture(page, 'detail', LARGE_TEXT);
  await getButton(page, 'Back').click();

  await getOrderCard(page, order.orderNo).click();
  await expect(getButton(page, 'Cancel order')).toBeVisible();
  await capture(page, 'detail-placed');
  await scrollToEnd(page);
  await capture(page, 'detail-end', LARGE_TEXT);

  await getButton(page, 'Cancel order').click();
  await capture(page, 'cancel-sheet');
  const releaseRequest = await holdRequests(page, 'PATCH /orders/*/status');
  await submitStatusSheet(page, 'Cancel order');
  await setStatus(adminApi, order, 'Confirmed');
  await releaseRequest();
  await expect(getButton(page, 'OK')).toBeVisible();
  await capture(page, 'cancel-too-late');
  await getButton(page, 'OK').click();
  await getButton(page, 'Back').click();

  await page.getByRole('radio', { name: 'Cancelled' }).click();
  await getOrderCard(page, 'KL-00001').click();
  await expect(page.getByText('No rubies')).toBeVisible();
  await goOffline(page);
  await capture(page, 'detail-cancelled-offline');
  await getButton(page, 'Back').click();
  await capture(page, 'list-offline');

  await openNotifications(page);
  await capture(page, 'notifications-offline', LARGE_TEXT);
});

test("an admin's orders", async ({ openApi, adminApi, openPhone }) => {
  const buyerApi = await openApi(OTHER_BUYER);
  await buyerApi.patch('/me', { businessName: LONG_NAME });
  const order = await placeOrders(buyerApi, adminApi);
  const page = await openPhone(ADMIN);
  await openTab(page, 'Orders');
  await expect(getOrderCard(page, order.orderNo)).toBeVisible();
  await capture(page, 'admin-list', LARGE_TEXT);

  await page.getByRole('searchbox').fill('Nobody');
  await expect(page.getByText('No orders match')).toBeVisible();
  await capture(page, 'admin-list-no-match');
  await getButton(page, 'Show all orders').click();

  await openTab(page, 'Buyers');
  await page.getByRole('button', { name: new RegExp(LONG_NAME) }).click();
  await getButton(page, 'See orders').click();
  await expect(getOrderCard(page, 'KL-00003')).toBeVisible();
  await capture(page, 'buyer-orders');
  await page.reload();
  await getButton(page, /To dispatch/).click();
  await expect(getOrderCard(page, 'KL-00004')).toBeVisible();
  await capture(page, 'admin-list-from-hub');

  await openNotifications(page);
  await expect(getButton(page, 'Mark all read')).toBeVisible();
  await capture(page, 'admin-notifications');
  await page.getByText(`${order.orderNo} has been placed`).click();
  await expect(getButton(page, 'Call')).toBeVisible();
  await capture(page, 'admin-detail', LARGE_TEXT);

  await getButton(page, 'Confirm order').click();
  await capture(page, 'admin-step-sheet');
  const restoreRequests = await failRequests(page, 'PATCH /orders/*/status');
  await submitStatusSheet(page, 'Confirm order');
  await expect(page.getByRole('alert')).toBeVisible();
  await capture(page, 'admin-step-error');
  restoreRequests();
  await submitStatusSheet(page, 'Confirm order');
  await expect(page.getByRole('dialog')).toBeHidden();
  await scrollToEnd(page);
  await capture(page, 'admin-detail-end');

  await getButton(page, 'Cancel order').click();
  await submitStatusSheet(page, 'Cancel order');
  await expect(page.getByText('Tell the buyer why')).toBeVisible();
  await capture(page, 'admin-cancel-without-reason');
});

test('empty states', async ({ buyerPage: page, adminPage }) => {
  await openTab(page, 'Orders');
  await expect(page.getByText('No orders yet')).toBeVisible();
  await capture(page, 'list-empty');
  await page.getByRole('radio', { name: 'Confirmed' }).click();
  await expect(page.getByText('No orders here')).toBeVisible();
  await capture(page, 'list-status-empty');
  await openNotifications(page);
  await expect(page.getByText('No notifications yet')).toBeVisible();
  await capture(page, 'notifications-empty');

  await openTab(adminPage, 'Orders');
  await expect(adminPage.getByText('No orders yet')).toBeVisible();
  await capture(adminPage, 'admin-list-empty');
});

test('loading and error states', async ({ buyerApi, page }) => {
  const { orderNo } = await buyerApi.placeOrder(toLines(['R-101']));
  await captureLoadStates(
    page,
    'notifications',
    'GET /notifications',
    async () => {
      await signIn(page, BUYER);
      await openNotifications(page);
    },
  );
  await getButton(page, 'Back').click();
  await captureLoadStates(page, 'list', 'GET /orders', () =>
    openTab(page, 'Orders'),
  );
  await captureLoadStates(page, 'detail', 'GET /orders/*', () =>
    openOrder(page, orderNo),
  );
});
