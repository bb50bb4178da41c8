import {
  IMPORT_HEADER,
  NEW_BUYER,
  fillBuyerForm,
  generatePassword,
  openBuyer,
  pickCsvFile,
} from './pages/admin';
import {
  BUYER,
  expect,
  getButton,
  openTab,
  readShareSheet,
  signIn,
  submitSignIn,
  test,
} from './support';

test.describe('on an empty installation', () => {
  test.use({ dataset: 'empty' });

  test('an import with errors writes nothing, and the corrected file ticks the checklist', async ({
    adminPage: page,
    adminApi,
  }) => {
    const validRow = '00123,"Ring, plain",Bridal,Ring,22k,4.000,4.000,500';
    await expect(page.getByText('0 of 4 steps done')).toBeVisible();
    await getButton(page, /Import designs/).click();

    await pickCsvFile(page, [
      IMPORT_HEADER,
      validRow,
      'R-2,Band,Bridal,Ring,24K,4,4,500',
    ]);
    await expect(page.getByText('Row 3 · Purity')).toBeVisible();
    await pickCsvFile(page, [`\ufeff${IMPORT_HEADER}`, validRow]);
    await expect(page.getByText('No problems found')).toBeVisible();
    expect((await adminApi.get('/designs')).items).toEqual([]);
    await getButton(page, 'Import 1 design').click();
    await getButton(page, 'See designs').click();

    await expect(getButton(page, /00123.*Ring, plain/)).toBeVisible();
    await openTab(page, 'Hub');
    await expect(page.getByText('2 of 4 steps done')).toBeVisible();
    await expect(page.getByText('No rate is set for 22K')).toBeVisible();
  });

  test('a buyer added from the checklist signs in with the shared password', async ({
    adminPage,
    page: buyerPage,
  }) => {
    await getButton(adminPage, /Add a buyer/).click();
    await fillBuyerForm(adminPage, NEW_BUYER);
    await generatePassword(adminPage);
    await getButton(adminPage, 'Add buyer').click();
    await getButton(adminPage, 'Share sign-in details').click();
    const { text } = await readShareSheet(adminPage);
    await getButton(adminPage, 'Done').click();

    const [, password] = text.match(/Temporary password: (.+)/);
    await submitSignIn(buyerPage, { email: NEW_BUYER.email, password });

    await expect(buyerPage.getByText('Choose your password')).toBeVisible();
    await expect(adminPage.getByText('1 of 4 steps done')).toBeVisible();
  });
});

test('the shared template passes its own check', async ({
  adminPage: page,
}) => {
  await getButton(page, /Import designs/).click();
  await getButton(page, 'Share the template').click();
  const { text } = await readShareSheet(page);

  await pickCsvFile(page, [text]);

  await expect(getButton(page, 'Import 2 designs')).toBeVisible();
});

test('a new order reaches the open Hub and is confirmed there', async ({
  adminPage: page,
  buyerApi,
}) => {
  await expect(page.getByText('You are up to date')).toBeVisible();

  await buyerApi.placeOrder([{ designNo: 'R-101', size: '14', qty: 2 }]);
  await expect(getButton(page, '1 To confirm')).toBeVisible();
  await getButton(page, 'Confirm KL-00001').click();
  await getButton(page, 'Confirm order').click();

  await expect(getButton(page, '1 To start')).toBeVisible();
  await expect(getButton(page, '0 To confirm')).toBeVisible();
});

test('an e-mail address that is in use is refused beside its field', async ({
  adminPage: page,
}) => {
  await openTab(page, 'Buyers');
  await getButton(page, 'Add a buyer').click();
  await fillBuyerForm(page, { ...NEW_BUYER, email: BUYER.email.toUpperCase() });
  await generatePassword(page);

  await getButton(page, 'Add buyer').click();

  await expect(page.getByText('Another account uses this')).toBeVisible();
  await expect(page.getByLabel('Account ID')).toBeFocused();
});

test('an edited buyer is found by their new name', async ({
  adminPage: page,
}) => {
  await openBuyer(page, BUYER.businessName);
  await page.getByLabel('Business name').fill('Mehta Heritage');
  await getButton(page, 'Save').click();

  await page.getByRole('searchbox', { name: 'Search buyers' }).fill('herit');

  await expect(getButton(page, /Kaveri Gold House/)).toBeHidden();
  await expect(getButton(page, /Mehta Heritage/)).toBeVisible();
});

test('a disabled buyer cannot sign in until they are enabled', async ({
  adminPage,
  page: buyerPage,
}) => {
  await openBuyer(adminPage, BUYER.businessName);
  await getButton(adminPage, 'Disable buyer').click();
  await getButton(adminPage, 'Disable').click();
  await expect(getButton(adminPage, 'Enable buyer')).toBeVisible();

  await submitSignIn(buyerPage, BUYER);
  await expect(buyerPage.getByText('Account disabled')).toBeVisible();

  await getButton(adminPage, 'Enable buyer').click();
  await expect(getButton(adminPage, 'Disable buyer')).toBeVisible();
  await signIn(buyerPage, BUYER);
});

test('a new temporary password replaces the old one', async ({
  adminPage,
  page: buyerPage,
}) => {
  await openBuyer(adminPage, BUYER.businessName);
  await getButton(adminPage, 'Set a temporary password').click();
  const password = await generatePassword(adminPage);
  await getButton(adminPage, 'Set password').click();
  await expect(getButton(adminPage, 'Share sign-in details')).toBeVisible();

  await submitSignIn(buyerPage, BUYER);
  await expect(buyerPage.getByText('Account not recognised')).toBeVisible();
  await submitSignIn(buyerPage, { email: BUYER.email, password });
  await expect(buyerPage.getByText('Choose your password')).toBeVisible();
});
