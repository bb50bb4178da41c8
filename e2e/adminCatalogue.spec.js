import {
  choosePhotos,
  fillDesign,
  followHubLink,
  submitRate,
} from './pages/adminCatalogue';
import { getDesign, openCollection, typeSearch } from './pages/catalogue';
import {
  BUYER,
  createBuyer,
  expect,
  failRequests,
  fillFields,
  getButton,
  getField,
  getSampleImagePath,
  openTab,
  test,
} from './support';

const openDesignForm = async (page, designNo) => {
  await openTab(page, 'Designs');
  await typeSearch(page, designNo);
  await getDesign(page, designNo).click();
  await expect(getField(page, 'Design number')).toHaveValue(designNo);
};

const saveDesign = async (page, designNo) => {
  await getButton(page, 'Save design').click();
  await expect(page.getByText(`${designNo} saved`)).toBeVisible();
};

test.describe('on an empty installation', () => {
  test.use({ dataset: 'empty' });

  test('acceptance check 2: the first design appears under its collection and in New arrivals', async ({
    adminPage,
    adminApi,
    openApi,
    openPhone,
  }) => {
    await createBuyer(adminApi, openApi);
    const buyerPage = await openPhone(BUYER);
    await expect(
      buyerPage.getByText('Catalogue is being prepared'),
    ).toBeVisible();

    await followHubLink(adminPage, 'Rates');
    await submitRate(adminPage, '22K gold', '6000');
    await expect(getButton(adminPage, /^22K gold, ₹6,000\.00/)).toBeVisible();
    await getButton(adminPage, 'Back').click();

    await followHubLink(adminPage, 'Collections');
    await getButton(adminPage, 'Add your first collection').click();
    await fillFields(adminPage, { Name: 'Everyday Gold' });
    await getButton(adminPage, 'Save collection').click();
    await expect(getButton(adminPage, /^Everyday Gold/)).toBeVisible();
    await getButton(adminPage, 'Back').click();

    await openTab(adminPage, 'Designs');
    await getButton(adminPage, 'Add your first design').click();
    await choosePhotos(adminPage, [getSampleImagePath('R-101_1.jpg')]);
    await fillDesign(adminPage);
    await expect(
      adminPage.getByRole('checkbox', { name: 'Everyday Gold' }),
    ).toBeChecked();
    await expect(getButton(adminPage, 'Photo 1')).toBeVisible();
    await saveDesign(adminPage, 'R-101');
    await expect(getDesign(adminPage, 'R-101')).toBeVisible();

    await buyerPage.reload();
    await getButton(buyerPage, 'See all new arrivals').click();
    await expect(getDesign(buyerPage, 'R-101')).toBeVisible();
    await getButton(buyerPage, 'Back').click();
    await openCollection(buyerPage, 'Everyday Gold');
    await getDesign(buyerPage, 'R-101').click();
    await expect(buyerPage.getByText('₹26,000.00').last()).toBeVisible();
  });
});

test('a used design number is refused beside its field, and the form is kept', async ({
  adminPage,
}) => {
  await openTab(adminPage, 'Designs');
  await getButton(adminPage, 'Add a design').click();
  await fillDesign(adminPage);
  await getButton(adminPage, 'Save design').click();
  await expect(
    adminPage.getByText('Another design has this number'),
  ).toBeInViewport();

  await fillFields(adminPage, { 'Design number': 'R-900' });

  await saveDesign(adminPage, 'R-900');
});

test('a retried photo becomes the main photo', async ({
  adminPage,
  adminApi,
}) => {
  const { imageUrls } = await adminApi.getDesign('R-101');
  await openDesignForm(adminPage, 'R-101');
  const restoreUploads = await failRequests(adminPage, 'POST /media');
  await choosePhotos(adminPage, [getSampleImagePath('B-201_1.jpg')]);
  await expect(adminPage.getByText(/^1 photo not uploaded/)).toBeVisible();
  restoreUploads();

  await getButton(adminPage, 'Retry').click();
  await getButton(adminPage, `Photo ${imageUrls.length + 1}`).click();
  await getButton(adminPage, /^Make main photo/).click();
  await saveDesign(adminPage, 'R-101');

  const design = await adminApi.getDesign('R-101');
  expect(design.imageUrls.slice(1)).toEqual(imageUrls);
});

test('a file that is no picture is explained', async ({ adminPage }) => {
  await openDesignForm(adminPage, 'R-101');

  await choosePhotos(adminPage, [
    { name: 'notes.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('text') },
  ]);

  await expect(adminPage.getByText(/Use a JPEG, PNG, WebP/)).toBeVisible();
});

test('a deactivated design is listed as inactive and hidden from buyers', async ({
  adminPage,
  buyerApi,
}) => {
  await openDesignForm(adminPage, 'R-101');
  await adminPage.getByRole('switch', { name: 'Active' }).click();
  await saveDesign(adminPage, 'R-101');

  await adminPage.getByRole('radio', { name: 'Inactive' }).click();

  await expect(getDesign(adminPage, 'R-101')).toBeVisible();
  expect((await buyerApi.get('/designs?q=R-101')).items).toEqual([]);
});

test('buyers get the collections in the saved order', async ({
  adminPage,
  buyerApi,
}) => {
  const [first, second, ...others] = await buyerApi.get('/collections');
  await followHubLink(adminPage, 'Collections');
  await getButton(adminPage, 'Rearrange collections').click();
  await getButton(adminPage, `Move ${second.name} up`).click();

  await getButton(adminPage, 'Save arrangement').click();

  await expect(adminPage.getByText('Collections rearranged')).toBeVisible();
  const collections = await buyerApi.get('/collections');
  expect(collections.map(({ id }) => id)).toEqual(
    [second, first, ...others].map(({ id }) => id),
  );
});

test('a rate change appears in the history with its author', async ({
  adminPage,
}) => {
  await followHubLink(adminPage, 'Rates');

  await submitRate(adminPage, '22K gold', '6120');

  await expect(adminPage.getByText('22K · ₹6,120.00')).toBeVisible();
  await expect(adminPage.getByText('+2%')).toBeVisible();
  await expect(adminPage.getByText(/· Vikram Soni$/)).toHaveCount(5);
});
