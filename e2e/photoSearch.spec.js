import { getDesigns } from './pages/catalogue';
import {
  choosePhoto,
  createPhotoOfPrint,
  createUnrelatedPhoto,
  indexDesigns,
  openPhotoSearch,
} from './pages/photoSearch';
import { expect, getButton, test } from './support';

const RING_NUMBERS = ['R-101', 'R-102', 'R-103', 'R-104', 'R-105', 'R-107'];

test("acceptance check 7: a photo of R-101's image finds R-101 in the top 3", async ({
  browser,
  server,
  buyerPage: page,
}) => {
  await indexDesigns(server, [...RING_NUMBERS, 'B-201', 'B-202']);
  await openPhotoSearch(page);

  await choosePhoto(page, await createPhotoOfPrint(browser, 'R-101_1.jpg'));

  const bestMatch = getDesigns(page).first();
  await expect(bestMatch).toHaveAccessibleName(/^R-101/);
  await expect(bestMatch).toContainText(/\d+% match/);
  await bestMatch.click();
  await expect(getButton(page, 'Add to cart')).toBeVisible();
});

test('an unrelated photo has no close matches', async ({
  browser,
  server,
  buyerPage: page,
}) => {
  await indexDesigns(server, ['R-101', 'P-401']);
  await openPhotoSearch(page);

  await choosePhoto(page, await createUnrelatedPhoto(browser));

  await expect(page.getByText('No close matches')).toBeVisible();
});
