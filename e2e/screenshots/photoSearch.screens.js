import {
  choosePhoto,
  createPhotoOfPrint,
  createUnrelatedPhoto,
  indexDesigns,
  openPhotoSearch,
} from '../pages/photoSearch';
import {
  LARGE_TEXT,
  LONG_CATALOGUE_NAME,
  capture,
  failRequests,
  getButton,
  getSampleImagePath,
  goOffline,
  holdRequests,
  setPermission,
  test,
  waitForText,
} from '../support';

const ENDPOINT = 'POST /search/photo';

const captureWithText = async (page, text, name, options) => {
  await waitForText(page, text);
  await capture(page, name, options);
};

test('Photo search', async ({ browser, server, adminApi, buyerPage: page }) => {
  await adminApi.updateDesign('E-301', { name: LONG_CATALOGUE_NAME });
  await indexDesigns(server, [
    'R-106',
    'R-102',
    'R-104',
    'E-301',
    'B-203',
    'P-402',
    'N-501',
    'C-601',
  ]);
  await openPhotoSearch(page);
  await captureWithText(
    page,
    'Find a design from a photo',
    'start',
    LARGE_TEXT,
  );

  const releaseRequests = await holdRequests(page, ENDPOINT);
  await choosePhoto(page, getSampleImagePath('R-106_2.jpg'));
  await captureWithText(page, 'Searching…', 'searching');

  await releaseRequests();
  await captureWithText(page, /% match/, 'matches', LARGE_TEXT);

  await choosePhoto(page, await createUnrelatedPhoto(browser));
  await captureWithText(page, 'No close matches', 'no-matches');
});

test('Photo search failures', async ({ browser, buyerPage: page }) => {
  const photo = await createPhotoOfPrint(browser, 'R-106_1.jpg');
  await openPhotoSearch(page);

  await failRequests(page, ENDPOINT);
  await choosePhoto(page, photo);
  await captureWithText(page, 'Could not search', 'error');

  await failRequests(page, ENDPOINT, { status: 422, code: 'image_invalid' });
  await getButton(page, 'Retry').click();
  await captureWithText(page, 'Could not read this photo', 'unreadable');

  await goOffline(page);
  await choosePhoto(page, photo);
  await captureWithText(page, 'needs a connection', 'offline-with-photo');
});

test('Photo search without a connection or permission', async ({
  buyerPage: page,
}) => {
  await openPhotoSearch(page);
  await setPermission(page, 'camera', 'denied');
  await getButton(page, 'Take photo').click();
  await captureWithText(
    page,
    'Camera access is off',
    'camera-denied',
    LARGE_TEXT,
  );

  await setPermission(page, 'photos', 'denied');
  await getButton(page, 'Gallery').click();
  await captureWithText(page, 'Photo access is off', 'photos-denied');

  await getButton(page, 'Back').click();
  await goOffline(page);
  await openPhotoSearch(page);
  await captureWithText(page, 'needs a connection', 'offline');
});
