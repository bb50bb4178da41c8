import { openCart } from '../pages/cart';
import { getDesign } from '../pages/catalogue';
import { openOrder } from '../pages/orders';
import { BUYER, capture, expect, getButton, openTab, test } from '../support';

const LINES = [
  { designNo: 'R-106', qty: 2 },
  { designNo: 'E-301', qty: 2 },
];

test('showroom mode', async ({ buyerApi, openPhone }) => {
  const { orderNo } = await buyerApi.placeOrder(LINES);
  await buyerApi.addToCart(LINES);
  const page = await openPhone(BUYER);
  await openTab(page, 'Profile');
  await page.getByRole('switch', { name: 'Showroom mode' }).click();

  await openTab(page, 'Home');
  await expect(page.getByText('Showroom mode is on')).toBeVisible();
  await capture(page, 'home');
  await getDesign(page, 'R-101').click();
  await capture(page, 'design');
  await getButton(page, 'Add to cart').click();
  await getButton(page, 'Increase R-101 size 12').click();
  await capture(page, 'sheet');
  await getButton(page, 'Add 1 piece').click();
  await getButton(page, 'Back').click();

  await openCart(page);
  await capture(page, 'cart');
  await getButton(page, 'Place order').click();
  await capture(page, 'place-order-dialog');
  await getButton(page, 'Cancel').click();

  await openOrder(page, orderNo);
  await page.getByText('22K rate hidden').scrollIntoViewIfNeeded();
  await capture(page, 'order');
});
