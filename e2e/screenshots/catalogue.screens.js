import {
  chooseOption,
  getDesign,
  openCollection,
  openSearch,
  typeSearch,
} from '../pages/catalogue';
import {
  BUYER,
  LARGE_TEXT,
  LONG_CATALOGUE_NAME,
  capture,
  expect,
  failRequests,
  getButton,
  goOffline,
  holdRequests,
  openTab,
  restartApp,
  signIn,
  stubRequests,
  test,
  waitForText,
} from '../support';

const openDesign = async (page, designNo) => {
  await openSearch(page);
  await typeSearch(page, designNo);
  await getDesign(page, designNo).click();
  await waitForText(page, 'Gross weight');
};

test('Home', async ({ buyerApi, openPhone }) => {
  await buyerApi.placeOrder([{ designNo: 'R-106', qty: 2 }]);
  await buyerApi.addToWishlist(['R-106']);
  const page = await openPhone(BUYER);
  await waitForText(page, 'New arrivals');
  await capture(page, 'home', LARGE_TEXT);

  await page.getByTestId('rates-strip').click();
  await capture(page, 'home-rates');

  await failRequests(page, 'GET /collections');
  await restartApp(page);
  await waitForText(page, 'Retry');
  await capture(page, 'home-refresh-error');

  await goOffline(page);
  await restartApp(page);
  await waitForText(page, "You're offline");
  await capture(page, 'home-offline');
});

test('Home without data', async ({ page }) => {
  const releaseRequests = await holdRequests(page, 'GET /collections');
  await signIn(page, BUYER);
  await capture(page, 'home-loading');

  const stopFailing = await failRequests(page, 'GET /collections');
  await restartApp(page);
  await waitForText(page, 'Could not load this');
  await capture(page, 'home-error');

  stopFailing();
  await releaseRequests();
  await stubRequests(page, 'GET /designs', { items: [], nextCursor: null });
  await restartApp(page);
  await waitForText(page, 'Catalogue is being prepared');
  await capture(page, 'home-empty');
});

test('Collection', async ({ adminApi, buyerApi, openPhone }) => {
  await adminApi.updateDesign('N-501', { name: LONG_CATALOGUE_NAME });
  await buyerApi.addToCart([{ designNo: 'N-501', qty: 12 }]);
  await buyerApi.addToWishlist(['N-501']);
  const page = await openPhone(BUYER);
  await waitForText(page, 'Bridal Heritage');

  const releaseRequests = await holdRequests(page, 'GET /designs');
  await openCollection(page, 'Bridal Heritage');
  await capture(page, 'collection-loading');
  await releaseRequests();
  await chooseOption(page, 'Purity', '22K');
  await chooseOption(page, 'Sort: Newest', 'Heaviest first');
  await capture(page, 'collection', LARGE_TEXT);

  await getButton(page, 'Sort: Heaviest first').click();
  await capture(page, 'collection-sort');
  await getButton(page, 'Close').click();

  await chooseOption(page, 'Category', 'Chain');
  await waitForText(page, 'No designs match');
  await capture(page, 'collection-no-match');
});

test('Collection without a server', async ({ buyerApi, buyerPage: page }) => {
  await waitForText(page, 'Bridal Heritage');
  const stopFailing = await failRequests(page, 'GET /designs');
  await getButton(page, 'All designs').click();
  await waitForText(page, 'Could not load this');
  await capture(page, 'collection-error');

  stopFailing();
  const shortPage = await buyerApi.get('/designs?limit=2');
  await page.route(/\/api\/designs\?/, route =>
    route.request().url().includes('cursor=')
      ? route.abort()
      : route.fulfill({ json: shortPage }),
  );
  await getButton(page, 'Retry').click();
  await waitForText(page, 'Could not load more designs.');
  await capture(page, 'collection-page-error');

  await page.unrouteAll();
  await goOffline(page);
  await chooseOption(page, 'Purity', '22K');
  await waitForText(page, 'saved on this phone');
  await capture(page, 'collection-offline');
});

test('Design detail', async ({ buyerPage: page }) => {
  await openDesign(page, 'R-106');
  await getButton(page, 'Save R-106 to wishlist').click();
  await capture(page, 'design');

  await getButton(page, 'Zoom').click();
  await capture(page, 'design-zoom');
  await getButton(page, 'Close').click();

  await goOffline(page);
  await capture(page, 'design-offline');
});

// Design detail opens with the list's copy of the design, so it has no skeleton to capture.
test('Design detail without a server', async ({ buyerPage: page }) => {
  await failRequests(page, 'GET /designs/*');
  await getDesign(page, 'R-101').click();
  await waitForText(page, 'Retry');
  await capture(page, 'design-error');
});

test('Design detail without a rate', async ({ server, openPhone }) => {
  await server.runSql("DELETE FROM metal_rates WHERE purity = '22K'");
  const page = await openPhone(BUYER);
  await getDesign(page, 'R-101').click();
  await waitForText(page, 'Price on request');
  await capture(page, 'design-no-rate');
  await getButton(page, 'Add to cart').click();
  await capture(page, 'design-no-rate-sheet');
});

test('Design detail at its limits', async ({
  adminApi,
  buyerApi,
  openPhone,
}) => {
  await adminApi.updateDesign('B-203', {
    name: LONG_CATALOGUE_NAME,
    grossWeight: 4100,
    netWeight: 3996,
    imageUrls: [],
  });
  await buyerApi.addToCart([
    { designNo: 'B-203', size: '2.4', qty: 2 },
    { designNo: 'B-203', size: '2.6', qty: 999 },
  ]);
  const page = await openPhone(BUYER);
  await openDesign(page, 'B-203');
  await capture(page, 'design-long', LARGE_TEXT);

  await getButton(page, 'Back').click();
  await typeSearch(page, 'R-101');
  await expect(getDesign(page, 'R-101')).toBeVisible();
  await adminApi.updateDesign('R-101', { active: false });
  await getDesign(page, 'R-101').click();
  await waitForText(page, 'No longer available');
  await capture(page, 'design-unavailable');
});

test('Search', async ({ adminApi, buyerPage: page }) => {
  await adminApi.updateDesign('N-501', { name: LONG_CATALOGUE_NAME });
  await openSearch(page);
  await capture(page, 'search-start');

  const releaseRequests = await holdRequests(page, 'GET /designs');
  await typeSearch(page, 'r-10');
  await capture(page, 'search-loading');
  await releaseRequests();
  await page.keyboard.press('Enter');
  await expect(getDesign(page, 'R-101')).toBeVisible();
  await capture(page, 'search-number');

  await typeSearch(page, 'emer');
  await page.keyboard.press('Enter');
  await expect(getDesign(page, 'N-501')).toBeVisible();
  await capture(page, 'search-name', LARGE_TEXT);

  await typeSearch(page, 'zzz');
  await waitForText(page, 'No designs match');
  await capture(page, 'search-no-match');

  await failRequests(page, 'GET /designs');
  await typeSearch(page, 'kada');
  await waitForText(page, 'Could not load this');
  await capture(page, 'search-error');

  await getButton(page, 'Clear search').click();
  await capture(page, 'search-recent');

  await goOffline(page);
  await typeSearch(page, 'r1');
  await waitForText(page, 'only the designs saved');
  await capture(page, 'search-offline');
});

test('Wishlist without designs', async ({ page }) => {
  const releaseRequests = await holdRequests(page, 'GET /wishlist');
  await signIn(page, BUYER);
  await openTab(page, 'Wishlist');
  await capture(page, 'wishlist-loading');

  const stopFailing = await failRequests(page, 'GET /wishlist');
  await restartApp(page);
  await openTab(page, 'Wishlist');
  await waitForText(page, 'Could not load this');
  await capture(page, 'wishlist-error');

  stopFailing();
  await releaseRequests();
  await getButton(page, 'Retry').click();
  await waitForText(page, 'Tap the heart on any design');
  await capture(page, 'wishlist-empty', LARGE_TEXT);
});

test('Wishlist', async ({ adminApi, buyerApi, openPhone }) => {
  for (const designNo of ['R-106', 'B-203', 'E-301', 'N-501', 'P-402']) {
    await buyerApi.addToWishlist([designNo]);
  }
  await adminApi.updateDesign('N-501', {
    name: LONG_CATALOGUE_NAME,
    active: false,
  });
  const page = await openPhone(BUYER);
  await openTab(page, 'Wishlist');
  await waitForText(page, '5 designs');
  await capture(page, 'wishlist', LARGE_TEXT);

  await getButton(page, 'Move all to cart').click();
  await page.getByRole('checkbox', { name: 'R-106 size 14' }).click();
  await capture(page, 'wishlist-sizes', LARGE_TEXT);
  await getButton(page, 'Close').click();

  await goOffline(page);
  await getButton(page, 'Remove P-402 from wishlist').click();
  await capture(page, 'wishlist-offline-undo');
});
