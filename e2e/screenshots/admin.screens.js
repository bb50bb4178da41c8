import {
  IMPORT_HEADER,
  NEW_BUYER,
  fillBuyerForm,
  generatePassword,
  openBuyer,
  pickCsvFile,
} from '../pages/admin';
import {
  ADMIN,
  BUYER,
  LARGE_TEXT,
  OTHER_BUYER,
  capture,
  expect,
  failRequests,
  getButton,
  goOffline,
  holdRequests,
  openTab,
  signIn,
  stubRequests,
  test,
} from '../support';

const LONG_NAME_BUYER = {
  businessName: 'Shree Venkateshwara Jewellers and Bullion Merchants Pvt. Ltd.',
  contactName: 'Lakshminarayanan Venkatasubramaniam',
  email: 'lakshminarayanan.venkatasubramaniam@example.com',
};

const captureText = async (page, text, name, options) => {
  await expect(page.getByText(text).first()).toBeVisible();
  await capture(page, name, options);
};

test.describe('first day', () => {
  test.use({ dataset: 'empty' });

  test('checklist and first buyer', async ({ adminPage: page }) => {
    await captureText(page, '0 of 4', 'hub-first-day');
    await openTab(page, 'Buyers');
    await captureText(page, 'No buyers yet', 'buyers-empty');
    await getButton(page, 'Add your first buyer').click();
    await getButton(page, 'Add buyer').click();
    await captureText(page, 'Enter the business name', 'buyer-new-invalid');
    await fillBuyerForm(page, NEW_BUYER);
    await generatePassword(page);
    await capture(page, 'buyer-new');
    await fillBuyerForm(page, LONG_NAME_BUYER);
    await getButton(page, 'Add buyer').click();
    await captureText(page, 'Buyer added', 'buyer-added', LARGE_TEXT);
    await getButton(page, 'Done').click();
    await openTab(page, 'Hub');
    await captureText(page, '1 of 4', 'hub-first-day-started', LARGE_TEXT);
  });
});

test('hub without data', async ({ page }) => {
  await failRequests(page, 'GET /overview');
  const releaseRequests = await holdRequests(page, 'GET /overview');
  await signIn(page, ADMIN);
  await capture(page, 'hub-loading');
  await releaseRequests();
  await captureText(page, 'Retry', 'hub-error');
});

test('hub', async ({ adminPage: page, adminApi, openApi }) => {
  await captureText(page, 'You are up to date', 'hub-up-to-date');
  const otherBuyerApi = await openApi(OTHER_BUYER);
  const order = await otherBuyerApi.placeOrder([
    { designNo: 'E-301', qty: 24 },
  ]);
  await adminApi.patch(`/orders/${order.id}/status`, { status: 'Confirmed' });
  const buyerApi = await openApi(BUYER);
  await buyerApi.placeOrder([{ designNo: 'P-402', qty: 11 }]);
  await captureText(page, 'KL-00002', 'hub');

  const overview = await adminApi.get('/overview');
  await stubRequests(page, 'GET /overview', {
    ...overview,
    orderCounts: overview.orderCounts.map(item => ({ ...item, count: 1000 })),
    waitingOrders: [{ ...overview.waitingOrders[1], ...LONG_NAME_BUYER }],
    designCount: overview.countLimit,
    ratesUpdatedAt: '2025-12-24T09:05:00Z',
    unpricedPurities: ['14K', '925'],
  });
  await page.reload();
  await captureText(page, 'No rate is set', 'hub-large-values', LARGE_TEXT);
  await goOffline(page);
  await capture(page, 'hub-offline');
});

test('buyer list', async ({ adminPage: page, adminApi }) => {
  const temporaryPassword = 'a temporary password';
  await adminApi.post('/buyers', { ...LONG_NAME_BUYER, temporaryPassword });
  const { id } = await adminApi.post('/buyers', {
    ...NEW_BUYER,
    temporaryPassword,
  });
  await adminApi.patch(`/buyers/${id}`, { active: false });

  const stopFailing = await failRequests(page, 'GET /buyers');
  const releaseRequests = await holdRequests(page, 'GET /buyers');
  await openTab(page, 'Buyers');
  await capture(page, 'buyers-loading');
  await releaseRequests();
  await captureText(page, 'Retry', 'buyers-error');
  stopFailing();
  await getButton(page, 'Retry').click();
  await captureText(page, BUYER.email, 'buyers', LARGE_TEXT);
  await page.getByRole('searchbox').fill('nobody');
  await captureText(page, 'No buyers match', 'buyers-no-match');
  await getButton(page, 'Show all buyers').click();
  await goOffline(page);
  await captureText(page, BUYER.email, 'buyers-offline');
});

test('buyer', async ({ adminPage: page }) => {
  const stopFailing = await failRequests(page, 'GET /buyers/*');
  const releaseRequests = await holdRequests(page, 'GET /buyers/*');
  await openBuyer(page, BUYER.businessName);
  await capture(page, 'buyer-loading');
  await releaseRequests();
  await captureText(page, 'Retry', 'buyer-error');
  stopFailing();
  await getButton(page, 'Retry').click();
  await captureText(page, 'See orders', 'buyer', LARGE_TEXT);

  await getButton(page, 'Set a temporary password').click();
  await generatePassword(page);
  await capture(page, 'buyer-password-sheet');
  await getButton(page, 'Set password').click();
  await captureText(page, 'Share sign-in details', 'buyer-password-set');
  await getButton(page, 'Close').click();

  await getButton(page, 'Disable buyer').click();
  await capture(page, 'buyer-disable-dialog');
  await getButton(page, 'Disable').click();
  await captureText(page, 'Enable buyer', 'buyer-disabled');
  await goOffline(page);
  await page.getByLabel('Contact person').fill('Asha R. Mehta');
  await getButton(page, 'Save').click();
  await capture(page, 'buyer-offline');
});

test('import', async ({ adminPage: page }) => {
  await getButton(page, /^Import designs/).click();
  await captureText(page, 'Share the template', 'import', LARGE_TEXT);

  const releaseRequests = await holdRequests(page, 'POST /designs/import');
  await pickCsvFile(page, ['sku,title', '1,Ring']);
  await captureText(page, 'Checking', 'import-checking');
  await releaseRequests();
  await captureText(page, 'No heading row', 'import-file-error');

  await pickCsvFile(page, [
    IMPORT_HEADER,
    'R-201,Plain Band,Bridal,Ring,24K,4.000,4.000,500',
    'R-202,Twist Band,"Bridal, Temple",Ring,22K,4.000,4.500,500',
    'R-203,,Bridal,Ring,22K,"1,250",4.000,500',
  ]);
  await captureText(page, 'Row 2', 'import-errors', LARGE_TEXT);

  const lines = [
    `${IMPORT_HEADER},Karigar`,
    'R-101,Classic Court Band,Everyday Gold,Ring,22K,4,4,550,Raju',
    'R-201,Plain Band,Diwali Edit|Office Wear,Ring,22K,4,4,500,Raju',
  ];
  await pickCsvFile(
    page,
    lines,
    'Price list for the wedding season, final.csv',
  );
  await captureText(page, 'No problems', 'import-ready', LARGE_TEXT);
  const stopFailing = await failRequests(page, 'POST /designs/import');
  await getButton(page, 'Import 2 designs').click();
  await captureText(page, 'Something went wrong', 'import-failed');
  stopFailing();
  await getButton(page, 'Import 2 designs').click();
  await captureText(page, 'Import complete', 'import-complete');
});

test('import while offline', async ({ adminPage: page }) => {
  await getButton(page, /^Import designs/).click();
  await goOffline(page);
  await pickCsvFile(page, [IMPORT_HEADER]);
  await captureText(page, 'Retry', 'import-offline');
});
