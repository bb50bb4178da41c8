import { getTotal, openCart, openReview } from './pages/cart';
import {
  BUYER,
  TWO_RINGS,
  dropResponses,
  expect,
  failRequests,
  getButton,
  goOffline,
  goOnline,
  openTab,
  test as base,
} from './support';

const test = base.extend({
  /** The Cart screen with 2 × R-101. */
  cartPage: async ({ buyerApi, openPhone }, use) => {
    await buyerApi.addToCart(TWO_RINGS);
    const page = await openPhone(BUYER);
    await openCart(page);
    await expect(getTotal(page, 'amount')).toHaveText('₹52,000.00');
    await use(page);
  },
});

const listOrders = async api => (await api.get('/orders')).items;

const getOrderPlacedHeading = page =>
  page.getByRole('heading', { name: 'Order placed' });

const pressButtons = async (page, buttonNames) => {
  for (const name of buttonNames) {
    await page.getByRole('button', { name }).click();
  }
};

test('acceptance check 5: cart totals follow the quantity at once', async ({
  buyerPage: page,
}) => {
  await getButton(page, /Everyday Gold/).click();
  await getButton(page, 'Add R-101 to cart').last().click();
  await page.getByLabel('Quantity of R-101 size 14').fill('2');
  await pressButtons(page, [/^Add 2 pieces/, 'View cart']);
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(getTotal(page, 'net')).toHaveText('8.000 g');
  await expect(getTotal(page, 'amount')).toHaveText('₹52,000.00');
  await failRequests(page, 'PATCH /cart');

  await getButton(page, 'Increase R-101 size 14').click();

  await expect(getTotal(page, 'net')).toHaveText('12.000 g');
  await expect(getTotal(page, 'amount')).toHaveText('₹78,000.00');
});

test('acceptance check 9: a placed order keeps its amounts after a rate change', async ({
  cartPage: page,
  adminApi,
}) => {
  await getButton(page, 'Increase R-101 size 14').click();
  await openReview(page);
  await getButton(page, 'Confirm order').click();
  await expect(getOrderPlacedHeading(page)).toBeVisible();

  await adminApi.put('/rates/22K', { ratePerGram: 6500 });
  await page.reload();

  await openCart(page);
  await expect(page.getByText('Your cart is empty')).toBeVisible();
  await openTab(page, 'Orders');
  await getButton(page, /KL-00001.*Placed/).click();
  await expect(getTotal(page, 'amount')).toHaveText('₹78,000.00');
});

test('acceptance check 11: no order is created offline', async ({
  cartPage: page,
  buyerApi,
}) => {
  await goOffline(page);

  await getButton(page, 'Place order').click();

  await expect(
    page.getByText("You're offline. Connect to place the order."),
  ).toBeVisible();
  await goOnline(page);
  await openReview(page);
  expect(await listOrders(buyerApi)).toEqual([]);
});

test('one design in three sizes takes 8 taps from Home', async ({
  buyerPage: page,
  buyerApi,
}) => {
  const taps = [
    'Add R-101 to cart',
    'Increase R-101 size 12',
    'Increase R-101 size 14',
    'Increase R-101 size 16',
    /^Add 3 pieces/,
    'View cart',
    'Place order',
    'Confirm order',
  ];

  await pressButtons(page, taps);

  await expect(getOrderPlacedHeading(page)).toBeVisible();
  expect(await listOrders(buyerApi)).toMatchObject([{ totalPieces: 3 }]);
});

test('a reorder takes 3 taps from Home', async ({ buyerApi, openPhone }) => {
  await buyerApi.placeOrder(TWO_RINGS);
  const page = await openPhone(BUYER);

  await pressButtons(page, [
    'Reorder KL-00001',
    'Place order',
    'Confirm order',
  ]);

  await expect(getOrderPlacedHeading(page)).toBeVisible();
  expect(await listOrders(buyerApi)).toMatchObject([
    { totalPieces: 2 },
    { totalPieces: 2 },
  ]);
});

test('a changed rate is shown and confirmed before the order is placed', async ({
  cartPage: page,
  adminApi,
  buyerApi,
}) => {
  await openReview(page);
  await adminApi.put('/rates/22K', { ratePerGram: 6100 });

  await getButton(page, 'Confirm order').click();

  await expect(
    page.getByText('The 22K rate changed from ₹6,000.00 to ₹6,100.00.'),
  ).toBeVisible();
  await expect(getTotal(page, 'amount')).toHaveText('₹52,800.00');
  expect(await listOrders(buyerApi)).toEqual([]);
  await getButton(page, 'Confirm order').click();
  await expect(getOrderPlacedHeading(page)).toBeVisible();
  expect(await listOrders(buyerApi)).toMatchObject([{ totalAmount: 52800 }]);
});

test('a restart finds the order whose response was lost', async ({
  cartPage: page,
  buyerApi,
}) => {
  await openReview(page);
  await dropResponses(page, 'POST /orders');
  const restoreLookups = await failRequests(page, 'GET /orders');
  await getButton(page, 'Confirm order').click();
  await expect(getButton(page, 'Confirm order')).toBeEnabled();
  await expect(page.getByText(/do not know yet/).last()).toBeVisible();
  restoreLookups();

  await page.reload();

  await expect(getOrderPlacedHeading(page)).toBeVisible();
  await expect(page.getByText('KL-00001').last()).toBeVisible();
  expect(await listOrders(buyerApi)).toHaveLength(1);
});

test('two phones that confirm one cart together make one order', async ({
  cartPage,
  openPhone,
  buyerApi,
}) => {
  const otherPage = await openPhone(BUYER);
  await openCart(otherPage);
  const pages = [cartPage, otherPage];
  await Promise.all(pages.map(openReview));

  await Promise.all(
    pages.map(page => getButton(page, 'Confirm order').click()),
  );

  for (const page of pages) {
    await expect(
      page.getByRole('heading', { name: /Order placed|cart is now empty/ }),
    ).toBeVisible();
  }
  expect(await listOrders(buyerApi)).toHaveLength(1);
});

test('a stale offline edit does not restore an ordered line', async ({
  cartPage: page,
  buyerApi,
}) => {
  await goOffline(page);
  await getButton(page, 'Increase R-101 size 14').click();
  await expect(page.getByText('1 change will sync').last()).toBeVisible();
  await buyerApi.placeOrder(TWO_RINGS);
  await buyerApi.addToCart([{ designNo: 'R-102', qty: 1 }]);

  await goOnline(page);

  await expect(
    page.getByText(/R-101 size 14 was not saved/).first(),
  ).toBeVisible();
  await expect(getTotal(page, 'pieces')).toHaveText('1');
  const { lines } = await buyerApi.get('/cart');
  expect(lines.map(line => line.design.designNo)).toEqual(['R-102']);
});

test('a swipe removes a line and Undo restores it', async ({
  cartPage: page,
}) => {
  const box = await page.getByText('8.000 g').first().boundingBox();
  await page.mouse.move(box.x + 20, box.y);
  await page.mouse.down();
  await page.mouse.move(box.x - 180, box.y, { steps: 10 });
  await page.mouse.up();
  await expect(page.getByText('Your cart is empty')).toBeVisible();

  await getButton(page, 'Undo').click();

  await expect(getTotal(page, 'amount')).toHaveText('₹52,000.00');
});

test('the remark, the note and edited contact details reach the supplier', async ({
  cartPage: page,
  adminApi,
}) => {
  await getButton(page, 'Edit sizes and remark of R-101').click();
  await page
    .getByRole('textbox', { name: 'Remark' })
    .fill('Matte <b>finish</b>');
  await getButton(page, /^Update to 2 pieces/).click();
  await openReview(page);
  await page.getByLabel(/Note for the supplier/).fill('Before Diwali');
  await getButton(page, 'Edit contact details').click();
  await page.getByLabel(/Delivery address/).fill('9 Ring Road, Surat');
  await getButton(page, /^Save/).click();

  await getButton(page, 'Confirm order').click();

  await expect(getOrderPlacedHeading(page)).toBeVisible();
  const [{ id }] = await listOrders(adminApi);
  expect(await adminApi.get(`/orders/${id}`)).toMatchObject({
    note: 'Before Diwali',
    lines: [{ remark: 'Matte <b>finish</b>' }],
    buyer: { deliveryAddress: '9 Ring Road, Surat' },
  });
});
