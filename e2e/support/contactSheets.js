import fs from 'node:fs';
import path from 'node:path';
import { chromium } from '@playwright/test';
import chunk from 'lodash/chunk';
import escape from 'lodash/escape';
import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';
import { createLaunchOptions } from '../../scripts/chromium';
import { SCREENSHOT_DIRECTORY } from './capture';

const COLUMN_COUNT = 5;
const ROW_COUNT = 2;

const STYLE = `
  body { display: inline-grid; grid-template-columns: repeat(${COLUMN_COUNT}, auto);
         gap: 12px; margin: 0; padding: 12px; background: #c9d0d3; font: 600 18px sans-serif }
  figure { margin: 0 }
  img { display: block; width: 380px; margin-top: 4px }`;

const listFiles = () =>
  fs.existsSync(SCREENSHOT_DIRECTORY)
    ? fs.readdirSync(SCREENSHOT_DIRECTORY, { recursive: true })
    : [];

const findScreenshots = since =>
  listFiles()
    .filter(fileName => /^[^/]+\/\d+\/.+\.png$/.test(fileName))
    .map(fileName => {
      const [area, width] = fileName.split('/');
      const filePath = path.join(SCREENSHOT_DIRECTORY, fileName);
      const writtenAt = fs.statSync(filePath).mtimeMs;
      return { filePath, writtenAt, sheetPrefix: `${area}-${width}-` };
    })
    .filter(({ writtenAt }) => writtenAt >= since);

const renderFigure = ({ filePath }) =>
  `<figure>${escape(path.basename(filePath, '.png'))}
   <img src="data:image/png;base64,${fs.readFileSync(filePath, 'base64')}"></figure>`;

const replaceSheets = async (page, sheetPrefix, screenshots) => {
  listFiles()
    .filter(fileName => fileName.startsWith(sheetPrefix))
    .forEach(fileName => fs.rmSync(path.join(SCREENSHOT_DIRECTORY, fileName)));

  const sheets = chunk(screenshots, COLUMN_COUNT * ROW_COUNT);
  for (const [index, sheet] of sheets.entries()) {
    const sheetName = `${sheetPrefix}${index + 1}.png`;
    const sheetPath = path.join(SCREENSHOT_DIRECTORY, sheetName);
    await page.setContent(
      `<!doctype html><style>${STYLE}</style>${sheet.map(renderFigure).join('')}`,
    );
    await page.locator('body').screenshot({ path: sheetPath });
    console.log(`Contact sheet: ${sheetPath}`);
  }
};

/** Combines the screenshots written since `since`, by area and phone size. */
export const writeContactSheets = async since => {
  const screenshots = sortBy(findScreenshots(since), 'writtenAt');
  if (screenshots.length === 0) {
    return;
  }
  const browser = await chromium.launch(createLaunchOptions());
  const page = await browser.newPage();
  for (const group of Object.entries(groupBy(screenshots, 'sheetPrefix'))) {
    await replaceSheets(page, ...group);
  }
  await browser.close();
};
