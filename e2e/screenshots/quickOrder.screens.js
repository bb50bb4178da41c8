import { getAddButton, getListField } from '../pages/quickOrder';
import {
  LARGE_TEXT,
  capture,
  expect,
  failRequests,
  getButton,
  goOffline,
  holdRequests,
  scanCode,
  test,
} from '../support';

const LIST = 'r-101 size 14 x 6\nE301 2 pcs\nB-203 x 4\nR-190 x 2';
const AMBIGUOUS_LIST = [
  '[10/01/27, 6:52 pm] Asha: Good evening',
  '1. R-101 12 x 14',
  '2. E-301 x 2 matte finish',
  '3. B-203 2.4 2 pairs',
  '4. P-401',
].join('\n');

const captureList = async (page, text, expectedText, name, options) => {
  await getListField(page).fill(text);
  await expect(page.getByText(expectedText).first()).toBeVisible();
  await capture(page, name, options);
};

test.beforeEach(({ buyerPage }) => getButton(buyerPage, 'Quick order').click());

test('lists', async ({ buyerPage: page }) => {
  await capture(page, 'empty');
  await captureList(page, LIST, 'Choose a size', 'filled', LARGE_TEXT);
  await getButton(page, /^R-190/).click();
  await capture(page, 'edit-line');
  await getButton(page, 'Close').click();
  await getAddButton(page).click();
  await capture(page, 'partly-added');
  await captureList(page, AMBIGUOUS_LIST, 'Which did you mean?', 'questions');
  await captureList(
    page,
    'R-101 14 x 990, 16 x 2, 18 x 7 remark: Matte finish\nE-302 x 1\n'.repeat(
      2,
    ),
    'Listed twice',
    'repeats',
    LARGE_TEXT,
  );
});

test('lookup states', async ({ buyerPage: page }) => {
  const releaseRequests = await holdRequests(page, 'POST /designs/lookup');
  await captureList(page, LIST, 'Not checked yet', 'loading');
  await releaseRequests();
  await failRequests(page, 'POST /designs/lookup');
  await captureList(page, 'P-401 x 2', 'Something went wrong', 'error');
  await goOffline(page);
  await captureList(page, 'P-402 x 2', 'Your list is saved', 'offline');
});

test('scanning tags', async ({ buyerPage: page }) => {
  await getButton(page, 'Scan tags').click();
  await capture(page, 'scan-start');
  await scanCode(page, 'R-106');
  await capture(page, 'scan-size');
  await getButton(page, 'Size 14').click();
  await capture(page, 'scan-total', LARGE_TEXT);
  await scanCode(page, 'R-190');
  await capture(page, 'scan-unknown');
});
