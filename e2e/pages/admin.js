import { expect, getButton, openTab, pickFiles } from '../support';

export const NEW_BUYER = {
  businessName: 'Shah & Sons',
  contactName: 'Priya Shah',
  email: 'priya@example.com',
};

export const IMPORT_HEADER =
  'designNo,name,collections,category,purity,grossWeight,netWeight,makingCharge';

export const openBuyer = async (page, businessName) => {
  await openTab(page, 'Buyers');
  await getButton(page, new RegExp(`^${businessName}`)).click();
};

export const fillBuyerForm = async (page, buyer) => {
  await page.getByLabel('Business name').fill(buyer.businessName);
  await page.getByLabel('Contact person').fill(buyer.contactName);
  await page.getByLabel('Account ID').fill(buyer.email);
};

/** Presses Generate and returns the password that it filled in. */
export const generatePassword = async page => {
  const field = page.getByRole('textbox', { name: 'Temporary password' });
  await getButton(page, 'Generate').click();
  await expect(field).not.toHaveValue('');
  return field.inputValue();
};

export const pickCsvFile = (page, lines, name = 'designs.csv') =>
  pickFiles(getButton(page, /^Choose/), {
    name,
    mimeType: 'text/csv',
    buffer: Buffer.from(lines.join('\r\n')),
  });
