import { openPhoneWithCart } from '../pages/cart';
import { editQuotation } from '../pages/quotation';
import {
  LARGE_TEXT,
  capture,
  expect,
  failNextCall,
  failRequests,
  getButton,
  goOffline,
  holdRequests,
  openTab,
  readShareSheet,
  test,
} from '../support';

const LINES = [
  { designNo: 'R-101', qty: 999 },
  { designNo: 'R-106', qty: 4 },
  { designNo: 'E-301', qty: 2 },
  { designNo: 'N-502', qty: 1 },
];
const LONG_NAME = 'Mrs Lakshmi Venkatanarasimha Rajuvaripeta Subramaniam Iyer';

const downloadQuotation = page => getButton(page, 'Download quotation').click();
const goBack = page => getButton(page, 'Back').last().click();

const capturePreview = async (page, name, options) => {
  await expect(getButton(page, 'Share')).toBeEnabled();
  await capture(page, name, options);
};

test('preview and recent quotations', async ({ buyerApi, openPhone }) => {
  const page = await openPhoneWithCart({ buyerApi, openPhone }, LINES);
  await downloadQuotation(page);
  await capturePreview(page, 'at-cost');
  await getButton(page, 'Recent quotations').click();
  await capture(page, 'recent-empty');
  await goBack(page);
  await getButton(page, 'Share').click();
  await readShareSheet(page);

  await editQuotation(page, { customerName: LONG_NAME, markup: '900' });
  await capture(page, 'details-invalid');
  await page.getByRole('textbox', { name: 'Markup' }).fill('12.5');
  await capture(page, 'details');
  await getButton(page, 'Update quotation').click();
  await capturePreview(page, 'marked-up', LARGE_TEXT);
  await failNextCall(page, 'files.saveFile');
  await getButton(page, 'Save').click();
  await capture(page, 'save-failed');

  await getButton(page, 'Recent quotations').click();
  await capture(page, 'recent', LARGE_TEXT);
  await goOffline(page);
  await getButton(page, /^Q-/).first().click();
  await capturePreview(page, 'saved-offline');
  await getButton(page, 'Delete quotation').click();
  await capture(page, 'delete');
});

test('states', async ({ buyerApi, adminApi, openPhone }) => {
  const page = await openPhoneWithCart({ buyerApi, openPhone }, LINES);
  const releaseRequests = await holdRequests(page, 'GET /cart');
  await downloadQuotation(page);
  await capture(page, 'loading');
  await failNextCall(page, 'pdf.createPdf');
  await releaseRequests();
  await capture(page, 'pdf-failed');
  await goBack(page);

  const restoreRequests = await failRequests(page, 'GET /cart');
  await downloadQuotation(page);
  await expect(page.getByText('Could not load this')).toBeVisible();
  await capture(page, 'error');
  restoreRequests();
  await adminApi.updateDesign('E-301', { active: false });
  await getButton(page, 'Retry').click();
  await expect(page.getByText('Some lines cannot be quoted')).toBeVisible();
  await capture(page, 'unavailable-lines');
});

test('showroom mode', async ({ buyerApi, openPhone }) => {
  const page = await openPhoneWithCart({ buyerApi, openPhone }, LINES);
  await openTab(page, 'Profile');
  await page.getByRole('switch', { name: 'Showroom mode' }).click();
  await openTab(page, 'Cart');
  await downloadQuotation(page);
  await expect(page.getByText('Hidden in showroom mode')).toBeVisible();
  await capture(page, 'showroom');
});
