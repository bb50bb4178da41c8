import { expect } from './support';

export const getButton = (page, name) =>
  page.getByRole('button', { name, exact: true });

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
