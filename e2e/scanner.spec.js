import { openScanner } from './pages/quickOrder';
import {
  expect,
  getButton,
  scanCode,
  setPermission,
  test,
  waitForDeviceEvent,
} from './support';

const getDetailHeading = page =>
  page.getByRole('heading', { name: 'Classic Court Band' });

test('acceptance check 4: a QR code of "r-101" opens R-101, and an unknown one says so', async ({
  buyerPage: page,
}) => {
  await openScanner(page);

  await scanCode(page, 'r-101');
  await expect(getDetailHeading(page)).toBeVisible();

  await getButton(page, 'Back').click();
  await scanCode(page, 'R-190');
  await expect(page.getByText('Code not in catalogue')).toBeVisible();
});

test('a scanned code must match exactly, and a typed one need not', async ({
  buyerPage: page,
}) => {
  await openScanner(page);
  await scanCode(page, 'R101');
  await expect(page.getByText('Code not in catalogue')).toBeVisible();

  await getButton(page, 'Type number').click();
  await page.getByRole('textbox', { name: 'Design number' }).fill('r101');
  await getButton(page, 'Find design').click();

  await expect(getDetailHeading(page)).toBeVisible();
});

test('a refused camera is explained, with a link to Settings', async ({
  buyerPage: page,
}) => {
  await setPermission(page, 'camera', 'undetermined', 'denied');
  await openScanner(page);

  await expect(page.getByText('Camera access is off')).toBeVisible();
  await getButton(page, 'Open Settings').click();

  await waitForDeviceEvent(page, 'openSettings');
});
