import { getAddButton, getListField } from './pages/quickOrder';
import {
  expect,
  getButton,
  getDeviceEvents,
  listCatalogueLines,
  scanCode,
  test,
} from './support';

const countTaps = async page => {
  await page.evaluate(() => {
    window.tapCount = 0;
    ['pointerdown', 'paste'].forEach(type =>
      window.addEventListener(type, () => (window.tapCount += 1), true),
    );
  });
  return () => page.evaluate(() => window.tapCount);
};

const copyText = async (page, text) => {
  await page.context().grantPermissions(['clipboard-write']);
  await page.evaluate(value => navigator.clipboard.writeText(value), text);
};

const listLines = ({ lines }) =>
  lines.map(({ design, designNo = design.designNo, size, qty }) => ({
    designNo,
    size,
    qty,
  }));

const formatChatLine = ({ designNo, size, qty }, index) =>
  `${index + 1}. ${designNo.toLowerCase().replace('-', '')} ${size ? `size ${size} ` : ''}${qty} pcs`;

test('a pasted list of 90 lines is ordered in 6 taps from Home', async ({
  buyerPage: page,
  buyerApi,
}) => {
  const lines = await listCatalogueLines(buyerApi, 90);
  await copyText(
    page,
    `[10/01/27, 6:52 pm] Asha: Good evening\n${lines.map(formatChatLine).join('\n')}`,
  );
  const getTapCount = await countTaps(page);

  await getButton(page, 'Quick order').click();
  await getListField(page).click();
  await page.keyboard.press('ControlOrMeta+V');
  await getAddButton(page).click();
  await getButton(page, 'Place order').click();
  await getButton(page, 'Confirm order').click();

  await expect(page.getByText('Order placed')).toBeVisible();
  expect(await getTapCount()).toBe(6);
  const { items } = await buyerApi.get('/orders');
  expect(items).toHaveLength(1);
  const orderedLines = listLines(await buyerApi.get(`/orders/${items[0].id}`));
  expect(orderedLines).toHaveLength(90);
  expect(orderedLines).toEqual(expect.arrayContaining(lines));
});

test('unresolved lines stay through a restart until they are answered', async ({
  buyerPage: page,
  buyerApi,
}) => {
  await getButton(page, 'Quick order').click();
  await getListField(page).fill('E301 2 pcs\nB-203 x 4\nR-190 x 2');
  await getAddButton(page).click();
  await expect(page.getByText('Added 2 pieces')).toBeVisible();

  await page.reload();
  await getButton(page, 'Quick order').click();
  await getButton(page, '2.4').click();
  await getAddButton(page).click();

  await expect(getListField(page)).toHaveValue('R-190 x 2');
  await expect
    .poll(async () => listLines(await buyerApi.get('/cart')))
    .toEqual([
      { designNo: 'E-301', size: null, qty: 2 },
      { designNo: 'B-203', size: '2.4', qty: 4 },
    ]);
});

test('a list pasted twice is added once by a double tap', async ({
  buyerPage: page,
  buyerApi,
}) => {
  await getButton(page, 'Quick order').click();
  await getListField(page).fill('E-301 x 2\nE-301 x 2');

  await getAddButton(page).dblclick();

  await expect(page.getByText('2 pieces · Listed twice')).toBeVisible();
  await expect
    .poll(async () => (await buyerApi.get('/cart')).totalPieces)
    .toBe(2);
});

test('scanned tags join the list, asking for a size when needed', async ({
  buyerPage: page,
}) => {
  await getButton(page, 'Quick order').click();
  await getButton(page, 'Scan tags').click();

  await scanCode(page, 'e-301');
  await scanCode(page, 'R-101');
  await getButton(page, 'Size 14').click();

  await expect(page.getByTestId('scanned-pieces')).toHaveText('2');
  expect(await getDeviceEvents(page, 'vibrate')).toHaveLength(2);
  await getButton(page, 'Done').click();
  await expect(getListField(page)).toHaveValue('E-301 x 1\nR-101 size 14 x 1');
});
