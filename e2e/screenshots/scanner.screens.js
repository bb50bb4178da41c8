import { openScanner } from '../pages/quickOrder';
import {
  LARGE_TEXT,
  capture,
  failScanner,
  getButton,
  goOffline,
  holdRequests,
  scanCode,
  setPermission,
  test,
} from '../support';

test('scanner', async ({ buyerPage: page }) => {
  await openScanner(page);
  await capture(page, 'viewfinder', LARGE_TEXT);
  await getButton(page, 'Turn torch on').click();
  const releaseRequests = await holdRequests(page, 'POST /designs/lookup');
  await scanCode(page, 'R-190');
  await capture(page, 'loading');
  await releaseRequests();
  await capture(page, 'unknown-code');
  await getButton(page, 'Type number').click();
  await capture(page, 'manual-entry');
  await getButton(page, 'Close').click();
  await goOffline(page);
  await scanCode(page, 'R-191');
  await capture(page, 'offline');
  await failScanner(page);
  await capture(page, 'camera-error');
});

test('denied permission', async ({ buyerPage: page }) => {
  await setPermission(page, 'camera', 'denied');
  await openScanner(page);
  await capture(page, 'denied');
});
