import { expect } from '@playwright/test';

/** A string `name` matches the whole accessible name. */
export const getButton = (page, name) =>
  page.getByRole('button', { name, exact: true });

export const getField = (page, name) =>
  page.getByRole('textbox', { name, exact: true });

export const openTab = (page, name) => page.getByRole('tab', { name }).click();

export const fillFields = async (page, valuesByLabel) => {
  for (const [label, value] of Object.entries(valuesByLabel)) {
    await page
      .getByLabel(label, { exact: true })
      .filter({ visible: true })
      .fill(value);
  }
};

export const waitForText = (page, text) =>
  expect(page.getByText(text).last()).toBeVisible();
