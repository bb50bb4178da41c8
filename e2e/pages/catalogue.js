import { expect, getButton } from '../support';

/** The tile or row that opens the design `designNo`. */
export const getDesign = (page, designNo) =>
  getButton(page, new RegExp(`^${designNo}, `));

export const getDesigns = page => getButton(page, /^[A-Z]+-\d+, /);

export const openCollection = async (page, name) => {
  await getButton(page, new RegExp(`^${name}, \\d+ design`)).click();
  await expect(page.getByRole('heading', { name })).toBeVisible();
};

export const openSearch = page =>
  getButton(page, 'Search by design number or name').click();

export const typeSearch = (page, text) =>
  page.getByRole('searchbox').fill(text);

export const chooseOption = async (page, chipName, optionName) => {
  await getButton(page, chipName).click();
  await page.getByRole('radio', { name: optionName, exact: true }).click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
};

/** Scrolls the list under the middle of the screen until `locator` is in view. */
export const scrollIntoView = (page, locator) =>
  expect(async () => {
    await page.mouse.move(195, 450);
    await page.mouse.wheel(0, 700);
    await expect(locator).toBeInViewport({ timeout: 300 });
  }).toPass({ intervals: [0] });
