import path from 'node:path';
import { ROOT_DIRECTORY } from '../scripts/paths';
import { getButton } from './cataloguePages';
import { expect, pickFiles } from './support';

export const getSamplePhoto = fileName =>
  path.join(ROOT_DIRECTORY, 'dev/sample-catalogue/images', fileName);

export const getField = (page, name) =>
  page.getByRole('textbox', { name, exact: true });

export const followHubLink = (page, title) =>
  getButton(page, new RegExp(`^${title}\\b`)).click();

export const fillFields = async (page, textsByLabel) => {
  for (const [label, text] of Object.entries(textsByLabel)) {
    await getField(page, label).fill(text);
  }
};

export const choosePhotos = async (page, files) => {
  await getButton(page, /^Add (a photo|photos)$/).click();
  await pickFiles(getButton(page, 'Choose from gallery'), files);
  await expect(page.getByRole('dialog')).toHaveCount(0);
};

export const submitRate = async (page, metalName, text) => {
  await getButton(page, new RegExp(`^${metalName}, `)).click();
  await getField(page, `${metalName} rate`).fill(text);
  await getButton(page, 'Save rate').click();
};

/** Fills the required fields of the design form with those of R-101. */
export const fillDesign = async page => {
  await fillFields(page, {
    'Design number': 'r-101',
    Name: 'Classic Court Band',
    'Gross weight': '4.000',
    'Net weight': '4.000',
    'Making charge': '500',
  });
  for (const name of ['Ring', '22K', 'Per gram']) {
    await page.getByRole('radio', { name, exact: true }).click();
  }
};
