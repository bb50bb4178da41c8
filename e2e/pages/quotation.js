import { getButton } from '../support';

export const editQuotation = async (page, { customerName, markup }) => {
  await getButton(page, /Edit$/).click();
  await page.getByLabel('Customer name (optional)').fill(customerName);
  await page.getByRole('textbox', { name: 'Markup' }).fill(markup);
  await getButton(page, 'Update quotation').click();
};
