import { BUYER, expect, getButton } from '../support';

/** Returns a figure of the totals on display: pieces, gross, net or amount. */
export const getTotal = (page, name) =>
  page.getByTestId(`total-${name}`).filter({ visible: true }).last();

export const openCart = async page => {
  await page.getByRole('tab', { name: /^Cart/ }).click();
  await expect(
    page.getByRole('heading', { name: 'Cart', exact: true }),
  ).toBeVisible();
};

export const openReview = async page => {
  await getButton(page, 'Place order').click();
  await expect(getButton(page, 'Confirm order')).toBeEnabled();
};

/** Signs in on a new phone whose cart holds `lines`, and opens the Cart tab. */
export const openPhoneWithCart = async ({ buyerApi, openPhone }, lines) => {
  await buyerApi.addToCart(lines);
  const page = await openPhone(BUYER);
  await openCart(page);
  await expect(getButton(page, 'Download quotation')).toBeEnabled();
  return page;
};
