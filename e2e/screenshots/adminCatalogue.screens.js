import {
  choosePhotos,
  fillDesign,
  followHubLink,
  submitRate,
} from '../pages/adminCatalogue';
import { getDesign, typeSearch } from '../pages/catalogue';
import {
  ADMIN,
  LARGE_TEXT,
  LONG_CATALOGUE_NAME,
  capture,
  captureLoadStates,
  expect,
  failRequests,
  fillFields,
  getButton,
  getField,
  getSampleImagePath,
  goOffline,
  holdRequests,
  openTab,
  setPermission,
  signIn,
  test,
  waitForText,
} from '../support';

const scrollToTop = locator =>
  locator.evaluate(element => element.scrollIntoView({ block: 'start' }));

test('Designs', async ({ adminApi, adminPage: page }) => {
  const [first, second] = (await adminApi.get('/designs')).items;
  await adminApi.patch(`/designs/${first.id}`, { imageUrls: [] });
  await adminApi.patch(`/designs/${second.id}`, {
    name: LONG_CATALOGUE_NAME,
    active: false,
  });
  await captureLoadStates(page, 'designs', 'GET /designs', () =>
    openTab(page, 'Designs'),
  );
  await waitForText(page, LONG_CATALOGUE_NAME);
  await capture(page, 'designs', LARGE_TEXT);

  await typeSearch(page, 'zzzz');
  await waitForText(page, 'No designs match');
  await capture(page, 'designs-no-match');

  await getButton(page, 'Show all designs').click();
  await goOffline(page);
  await waitForText(page, "You're offline");
  await capture(page, 'designs-offline');
});

test('Design form', async ({ adminPage: page }) => {
  await openTab(page, 'Designs');
  await captureLoadStates(page, 'design-form', 'GET /designs/*', () =>
    getDesign(page, 'R-103').click(),
  );
  await waitForText(page, 'Metal and making');
  await capture(page, 'design-form', LARGE_TEXT);
  await scrollToTop(page.getByText('Metal and making'));
  await capture(page, 'design-form-pricing', LARGE_TEXT);
  await scrollToTop(page.getByText('In the catalogue'));
  await capture(page, 'design-form-catalogue');

  await getButton(page, 'Photo 2').click();
  await capture(page, 'design-form-photo-options');
  await getButton(page, 'Remove photo').click();
  await getButton(page, 'Back').click();
  await capture(page, 'design-form-discard');
  await getButton(page, 'Keep editing').click();

  await goOffline(page);
  await getButton(page, 'Save design').click();
  await capture(page, 'design-form-offline');
});

test('New design', async ({ adminPage: page }) => {
  await openTab(page, 'Designs');
  await getButton(page, 'Add a design').click();
  await waitForText(page, 'Metal and making');
  await capture(page, 'new-design');
  await getButton(page, 'Save design').click();
  await capture(page, 'new-design-errors');

  await fillDesign(page);
  await setPermission(page, 'camera', 'denied');
  await getButton(page, 'Add photos').click();
  await capture(page, 'new-design-photo-source');
  await getButton(page, 'Take a photo').click();
  await capture(page, 'new-design-camera-denied');

  await choosePhotos(
    page,
    ['R-101_1.jpg', 'R-101_2.jpg'].map(getSampleImagePath),
  );
  await expect(getButton(page, 'Photo 2')).toBeVisible();
  await failRequests(page, 'POST /media');
  const releaseUploads = await holdRequests(page, 'POST /media');
  await choosePhotos(
    page,
    ['B-201_1.jpg', 'B-202_1.jpg'].map(getSampleImagePath),
  );
  await capture(page, 'new-design-uploading');
  await releaseUploads();
  await waitForText(page, /^2 photos not uploaded/);
  await capture(page, 'new-design-upload-failed');
});

test('Collections', async ({ adminApi, adminPage: page }) => {
  await adminApi.post('/collections', {
    name: LONG_CATALOGUE_NAME,
    active: false,
  });
  await captureLoadStates(page, 'collections', 'GET /collections', () =>
    followHubLink(page, 'Collections'),
  );
  await waitForText(page, LONG_CATALOGUE_NAME);
  await capture(page, 'collections', LARGE_TEXT);

  await getButton(page, 'Rearrange collections').click();
  await getButton(page, `Move ${LONG_CATALOGUE_NAME} up`).click();
  await capture(page, 'collections-reorder');
  await getButton(page, 'Cancel').click();

  await getButton(page, /^Temple Gold/).click();
  await fillFields(page, { Name: 'Bridal Heritage' });
  await capture(page, 'collection-form', LARGE_TEXT);
  await getButton(page, 'Cover').click();
  await capture(page, 'collection-form-cover-options');
  await getButton(page, 'Close').click();
  await getButton(page, 'Save collection').click();
  await waitForText(page, 'Another collection has this name');
  await capture(page, 'collection-form-name-used');
});

test('Rates', async ({ adminApi, server, openPhone }) => {
  await adminApi.put('/rates/22K', { ratePerGram: 6120.5 });
  await adminApi.put('/rates/14K', { ratePerGram: 3790 });
  await server.runSql(
    "UPDATE metal_rates SET updated_at = now() - interval '3 days' WHERE purity = '925'",
  );
  const page = await openPhone(ADMIN);
  await followHubLink(page, 'Rates');
  await waitForText(page, 'Recent changes');
  await capture(page, 'rates', LARGE_TEXT);
  await scrollToTop(page.getByText('Recent changes'));
  await capture(page, 'rates-history');

  await getButton(page, /^Making charge type/).click();
  await capture(page, 'rates-making-type');
  await getButton(page, 'Close').click();

  await submitRate(page, '22K gold', '61205');
  await capture(page, 'rates-large-change');
  await getButton(page, 'Keep editing').click();
  await getField(page, '22K gold rate').fill('6150');
  await capture(page, 'rates-editing');
  await goOffline(page);
  await getButton(page, 'Save rate').click();
  await capture(page, 'rates-offline');
});

test('Supplier details', async ({ adminPage: page }) => {
  await followHubLink(page, 'Rates');
  await getButton(page, /^Supplier details/).click();
  await fillFields(page, { Currency: 'AED' });
  await capture(page, 'supplier');
  await getButton(page, 'Save').click();
  await capture(page, 'supplier-currency');
});

test.describe('on an empty installation', () => {
  test.use({ dataset: 'empty' });

  test('first day', async ({ page }) => {
    await captureLoadStates(page, 'rates', 'GET /rates', async () => {
      await signIn(page, ADMIN);
      await followHubLink(page, 'Rates');
    });
    await waitForText(page, 'Set rate');
    await capture(page, 'rates-empty');
    await getButton(page, 'Back').click();

    await followHubLink(page, 'Collections');
    await waitForText(page, 'No collections yet');
    await capture(page, 'collections-empty');
    await getButton(page, 'Add your first collection').click();
    await capture(page, 'new-collection');
    await getButton(page, 'Back').click();
    await expect(getField(page, 'Name')).toHaveCount(0);
    await getButton(page, 'Back').click();

    await openTab(page, 'Designs');
    await waitForText(page, 'No designs yet');
    await capture(page, 'designs-empty');
  });
});
