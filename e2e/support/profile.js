import { expect } from '@playwright/test';

export const pressButton = (page, name) =>
  page.getByRole('button', { name, exact: true }).click();

/** Opens the Profile tab, then the row named `rowName` if one is given. */
export const openProfile = async (page, rowName) => {
  await page.getByRole('tab', { name: 'Profile' }).click();
  if (rowName) {
    await page.getByRole('button', { name: rowName }).click();
  }
};

export const fillFields = async (page, valuesByLabel) => {
  for (const [label, value] of Object.entries(valuesByLabel)) {
    await page
      .getByLabel(label, { exact: true })
      .filter({ visible: true })
      .fill(value);
  }
};

export const fillNewPassword = (page, password) =>
  fillFields(page, {
    'New password': password,
    'Repeat new password': password,
  });

export const confirmDialog = (page, name) =>
  pressButton(page.getByTestId('confirm-dialog'), name);

export const expectSignInScreen = page =>
  expect(page.getByRole('heading', { name: 'Sign in' })).toBeVisible();

export const signOut = async page => {
  await openProfile(page, 'Sign out');
  await confirmDialog(page, 'Sign out');
  await expectSignInScreen(page);
};
