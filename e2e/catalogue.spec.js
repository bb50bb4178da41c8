import {
  chooseOption,
  getDesign,
  getDesigns,
  openCollection,
  openSearch,
  scrollIntoView,
  typeSearch,
} from './pages/catalogue';
import {
  BUYER,
  expect,
  getButton,
  goOffline,
  goOnline,
  holdRequests,
  openTab,
  restartApp,
  test,
} from './support';

test('acceptance check 3: typing "r-10" lists R-101', async ({
  buyerPage: page,
}) => {
  await openSearch(page);
  await page.getByRole('searchbox').pressSequentially('r-10');

  await expect(getDesigns(page).first()).toHaveAccessibleName(/^R-101, /);
  await expect(getDesign(page, 'R-101').getByTestId('search-match')).toHaveText(
    'R-10',
  );

  await getDesign(page, 'R-101').click();
  await expect(
    page.getByRole('heading', { name: 'Classic Court Band' }),
  ).toBeVisible();
  await expect(page.getByText('₹26,000.00')).toBeVisible();
});

test('acceptance check 6: a heart on one phone reaches the wishlist on another', async ({
  openPhone,
  buyerApi,
}) => {
  const phoneA = await openPhone(BUYER);
  const phoneB = await openPhone(BUYER);
  await openTab(phoneB, 'Wishlist');
  await expect(phoneB.getByText('Tap the heart on any design')).toBeVisible();

  await openCollection(phoneA, 'Everyday Gold');
  await chooseOption(phoneA, 'Category', 'Ring');
  await getButton(phoneA, 'Save R-101 to wishlist').click();
  await expect
    .poll(async () => (await buyerApi.get('/wishlist')).items)
    .toHaveLength(1);

  // The browser has no pull gesture; returning to the tab refreshes it too.
  await openTab(phoneB, 'Cart');
  await openTab(phoneB, 'Wishlist');
  await expect(getDesign(phoneB, 'R-101')).toBeVisible();
});

test('a collection is filtered and sorted', async ({
  buyerPage: page,
  buyerApi,
}) => {
  const { items } = await buyerApi.get(
    '/designs?category=ring&purity=18K&sort=weightDesc',
  );
  await getButton(page, 'All designs').click();

  await chooseOption(page, 'Category', 'Ring');
  await chooseOption(page, 'Purity', '18K');
  await chooseOption(page, 'Sort: Newest', 'Heaviest first');

  await expect(getDesigns(page)).toContainText(
    items.map(design => design.designNo),
  );
  await expect(getDesigns(page)).toHaveCount(items.length);
});

test('scrolling reaches the last page, and loads no full-size image', async ({
  buyerPage: page,
  buyerApi,
}) => {
  const { items } = await buyerApi.get('/designs?limit=100');
  const requestedPaths = [];
  page.on('request', request =>
    requestedPaths.push(new URL(request.url()).pathname.replace('/api', '')),
  );

  await getButton(page, 'All designs').click();
  await scrollIntoView(page, getDesign(page, items.at(-1).designNo));

  const fullImagePaths = items.flatMap(design => design.imageUrls);
  expect(requestedPaths).toContain(items.at(-1).thumbnailUrl);
  expect(requestedPaths.filter(path => fullImagePaths.includes(path))).toEqual(
    [],
  );
});

test('Home shows after a restart before the server answers', async ({
  buyerPage: page,
}) => {
  await expect(page.getByText('Bridal Heritage')).toBeVisible();
  await holdRequests(page, 'GET /*');

  await restartApp(page);

  await expect(page.getByText('Bridal Heritage')).toBeVisible();
  await expect(page.getByTestId('rates-strip')).toContainText('₹6,000');
});

test('a cold start offline shows Home, the wishlist and viewed designs with their thumbnails', async ({
  buyerApi,
  openPhone,
}) => {
  await buyerApi.addToWishlist(['N-502']);
  const page = await openPhone(BUYER);
  await openSearch(page);
  await typeSearch(page, 'tara');
  await getDesign(page, 'R-102').click();
  await expect(page.getByText('Estimate per piece')).toBeVisible();
  await expect(page.locator('[data-image-loading="true"]')).toHaveCount(0);

  await goOffline(page);
  await restartApp(page);

  await expect(page.getByText("You're offline")).toBeVisible();
  await expect(page.getByText('Bridal Heritage')).toBeVisible();
  await expect(getDesigns(page).first().locator('img')).toBeVisible();

  await openTab(page, 'Wishlist');
  await expect(getDesign(page, 'N-502').locator('img')).toBeVisible();

  await openTab(page, 'Home');
  await openSearch(page);
  await typeSearch(page, 'r 102');
  await expect(page.getByText(/only the designs saved/)).toBeVisible();
  await expect(getDesign(page, 'R-102').locator('img')).toBeVisible();
  await getDesign(page, 'R-102').click();
  await expect(page.getByText('Diamond 1 pc 1.60 ct')).toBeVisible();
});

test('a heart pressed offline survives a restart and syncs on reconnect', async ({
  buyerPage: page,
  buyerApi,
}) => {
  await openSearch(page);
  await typeSearch(page, 'r101');
  await getDesign(page, 'R-101').click();
  await goOffline(page);
  await getButton(page, 'Save R-101 to wishlist').click();
  await expect(page.getByText('1 change will sync').last()).toBeVisible();

  await restartApp(page);
  await openTab(page, 'Wishlist');
  await expect(getDesign(page, 'R-101')).toBeVisible();
  await goOnline(page);

  await expect
    .poll(async () => (await buyerApi.get('/wishlist')).items)
    .toMatchObject([{ design: { designNo: 'R-101' } }]);
});

test('"Move all to cart" asks for sizes and leaves an inactive design behind', async ({
  adminApi,
  buyerApi,
  openPhone,
}) => {
  await buyerApi.addToWishlist(['R-101', 'E-301', 'N-501']);
  await adminApi.updateDesign('N-501', { active: false });
  const page = await openPhone(BUYER);

  await openTab(page, 'Wishlist');
  await getButton(page, 'Move all to cart').click();
  await page.getByRole('checkbox', { name: 'R-101 size 14' }).click();
  await getButton(page, 'Move 2 pieces to cart').click();

  await expect(getDesigns(page)).toHaveCount(1);
  await expect(getDesign(page, 'N-501')).toContainText('No longer available');
  await expect
    .poll(async () =>
      (await buyerApi.get('/cart')).lines
        .map(({ design, size, qty }) => [design.designNo, size, qty])
        .sort(),
    )
    .toEqual([
      ['E-301', null, 1],
      ['R-101', '14', 1],
    ]);
});

test('the gallery follows the photo that was last zoomed', async ({
  buyerPage: page,
}) => {
  await openSearch(page);
  await typeSearch(page, 'r101');
  await getDesign(page, 'R-101').click();

  await getButton(page, 'Zoom').click();
  await getButton(page, 'Next photo').click();
  await expect(page.getByText('2 of 3')).toBeVisible();
  await getButton(page, 'Close').click();

  await expect(getButton(page, 'Photo 2 of 3')).toBeInViewport({ ratio: 0.9 });
});
