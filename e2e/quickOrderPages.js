import { getButton, openCart } from './cartPages';
import { BUYER, expect } from './support';

export const getListField = page =>
  page.getByLabel('Type or paste designs, one per line');

export const getAddButton = page => getButton(page, /^Add \d+ piece/);

export const openScanner = page =>
  getButton(page, 'Scan a design code').click();

/** Signs in on a new phone whose cart holds `lines`, and opens the Cart tab. */
export const openPhoneWithCart = async ({ buyerApi, openPhone }, lines) => {
  await buyerApi.addToCart(lines);
  const page = await openPhone(BUYER);
  await openCart(page);
  await expect(getButton(page, 'Download quotation')).toBeEnabled();
  return page;
};

/** Returns `lineCount` distinct cart lines from the catalogue. */
export const listCatalogueLines = async (api, lineCount) => {
  const { items } = await api.get('/designs?limit=100');
  return items
    .flatMap(({ designNo, sizes }) =>
      (sizes.length > 0 ? sizes : [null]).map(size => ({ designNo, size })),
    )
    .slice(0, lineCount)
    .map((line, index) => ({ ...line, qty: index + 1 }));
};

export const editQuotation = async (page, { customerName, markup }) => {
  await getButton(page, /Edit$/).click();
  await page.getByLabel('Customer name (optional)').fill(customerName);
  await page.getByRole('textbox', { name: 'Markup' }).fill(markup);
  await getButton(page, 'Update quotation').click();
};
