import { openCart, openReview } from '../pages/cart';
import {
  BUYER,
  LARGE_TEXT,
  capture,
  dropResponses,
  expect,
  failRequests,
  getButton,
  goOffline,
  goOnline,
  holdRequests,
  signIn,
  test,
} from '../support';

const LINES = [
  ...[
    ['12', 2],
    ['14', 4],
    ['16', 3],
  ].map(([size, qty]) => ({
    designNo: 'R-106',
    size,
    qty,
    remark: 'Matte finish',
  })),
  { designNo: 'E-301', qty: 2 },
];

const openFilledCart = async ({ buyerApi, openPhone }, lines = LINES) => {
  await buyerApi.addToCart(lines);
  const page = await openPhone(BUYER);
  await openCart(page);
  return page;
};

test('placing an order', async ({ buyerApi, adminApi, openPhone }) => {
  const page = await openFilledCart({ buyerApi, openPhone });
  await capture(page, '01-cart', LARGE_TEXT);
  await getButton(page, 'Edit sizes and remark of R-106').click();
  await capture(page, '02-sheet-edit', LARGE_TEXT);
  await getButton(page, 'Close').click();
  await adminApi.put('/rates/22K', { ratePerGram: 6050 });
  const releaseCart = await holdRequests(page, 'GET /cart');
  await getButton(page, 'Place order').click();
  await capture(page, '03-review-loading');
  await releaseCart();
  await page
    .getByLabel(/Note for the supplier/)
    .fill('Needed before 28 February.');
  await expect(getButton(page, 'Confirm order')).toBeEnabled();
  await capture(page, '04-review', LARGE_TEXT);
  await getButton(page, 'Confirm order').click();
  await expect(page.getByText('Order number')).toBeVisible();
  await capture(page, '05-order-placed', LARGE_TEXT);
});

test('adding from Home', async ({ buyerPage: page }) => {
  await getButton(page, 'Add R-101 to cart').click();
  await capture(page, '06-sheet-new');
  await page.getByLabel('Quantity of R-101 size 14').fill('999');
  await getButton(page, 'Close').click();
  await capture(page, '07-sheet-discard');
  await getButton(page, 'Keep editing').click();
  await getButton(page, /^Add 999 pieces/).click();
  await capture(page, '08-added');
});

test('long names and large amounts', async ({
  buyerApi,
  adminApi,
  openPhone,
}) => {
  await adminApi.updateDesign('R-101', {
    name: 'Maharani Heritage Hand-Engraved Court Band with Milgrain Rim',
    sizes: ['Extra large 22', '14'],
  });
  const page = await openFilledCart({ buyerApi, openPhone }, [
    {
      designNo: 'R-101',
      size: '14',
      qty: 999,
      remark:
        'Matte outside, mirror polish inside, and our stamp beside the hallmark',
    },
    { designNo: 'R-101', qty: 1 },
  ]);
  await capture(page, '09-cart-large', LARGE_TEXT);
  await openReview(page);
  await capture(page, '10-review-large', LARGE_TEXT);
});

test('cart without content', async ({ page }) => {
  const restoreCart = await failRequests(page, 'GET /cart');
  const releaseCart = await holdRequests(page, 'GET /cart');
  await signIn(page, BUYER);
  await openCart(page);
  await capture(page, '11-cart-loading');
  await releaseCart();
  await expect(getButton(page, 'Retry')).toBeVisible();
  await capture(page, '12-cart-error');
  restoreCart();
  await getButton(page, 'Retry').click();
  await expect(page.getByText('Your cart is empty')).toBeVisible();
  await capture(page, '13-cart-empty');
});

test('unavailable lines and offline edits', async ({
  buyerApi,
  adminApi,
  openPhone,
}) => {
  const page = await openFilledCart(
    { buyerApi, openPhone },
    [...LINES].reverse(),
  );
  await goOffline(page);
  await getButton(page, 'Increase R-106 size 12').click();
  await getButton(page, 'Place order').click();
  await capture(page, '14-cart-offline');
  await adminApi.updateDesign('E-301', { active: false });
  await adminApi.updateDesign('R-106', { sizes: ['14', '16'] });
  await goOnline(page);
  await expect(getButton(page, 'Remove them')).toBeVisible();
  await capture(page, '15-cart-unavailable');
});

test('an order without an answer', async ({ buyerApi, openPhone }) => {
  const page = await openFilledCart({ buyerApi, openPhone });
  const restoreCart = await failRequests(page, 'GET /cart');
  await getButton(page, 'Place order').click();
  await expect(page.getByText('Could not load this')).toBeVisible();
  await capture(page, '16-review-error');
  restoreCart();
  await getButton(page, 'Retry').last().click();
  const restoreOrders = await failRequests(page, 'POST /orders');
  await getButton(page, 'Confirm order').click();
  await expect(page.getByText(/was not placed/).last()).toBeVisible();
  await capture(page, '17-review-not-placed');
  restoreOrders();
  await dropResponses(page, 'POST /orders');
  const restoreLookups = await failRequests(page, 'GET /orders');
  await getButton(page, 'Confirm order').click();
  await expect(getButton(page, 'Confirm order')).toBeEnabled();
  await capture(page, '18-review-unknown');
  restoreLookups();
  await getButton(page, 'Check now').last().click();
  await expect(page.getByText('Order number')).toBeVisible();
  await capture(page, '19-order-recovered');
});

test('a reorder with a missing design', async ({
  buyerApi,
  adminApi,
  openPhone,
}) => {
  await buyerApi.placeOrder(LINES);
  await adminApi.updateDesign('E-301', { active: false });
  const page = await openPhone(BUYER);
  await getButton(page, 'Reorder KL-00001 into cart').waitFor();
  await capture(page, '20-latest-order');
  await getButton(page, 'Reorder KL-00001 into cart').click();
  await expect(page.getByText(/could not be added/)).toBeVisible();
  await capture(page, '21-reordered');
});
