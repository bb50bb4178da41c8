import { expect, fillFields, getButton, getField, pickFiles } from '../support';

export const followHubLink = (page, title) =>
  getButton(page, new RegExp(`^${title}\\b`)).click();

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
