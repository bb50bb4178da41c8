import { expect, fillFields, getButton, openTab } from '../support';

/** Opens the Profile tab, then the row named `rowName` if one is given. */
export const openProfile = async (page, rowName) => {
  await openTab(page, 'Profile');
  if (rowName) {
    await page.getByRole('button', { name: rowName }).click();
  }
};

export const fillNewPassword = (page, password) =>
  fillFields(page, {
    'New password': password,
    'Repeat new password': password,
  });

export const confirmDialog = (page, name) =>
  getButton(page.getByTestId('confirm-dialog'), name).click();

export const expectSignInScreen = page =>
  expect(page.getByRole('heading', { name: 'Sign in' })).toBeVisible();

export const signOut = async page => {
  await openProfile(page, 'Sign out');
  await confirmDialog(page, 'Sign out');
  await expectSignInScreen(page);
};
