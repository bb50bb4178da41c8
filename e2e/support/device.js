/** Acts on the phone around the app, through the stand-ins in dev/preview/platform. */
import path from 'node:path';
import { expect } from '@playwright/test';
import QRCode from 'qrcode';

const isPreviewFile = url =>
  url.protocol === 'http:' && !url.pathname.startsWith('/api/');

// A phone has the app installed, so it starts without a connection.
const servePreviewFile = route => {
  const { pathname } = new URL(route.request().url());
  return route.fulfill({
    path: path.join(
      process.env.PREVIEW_DIRECTORY,
      pathname === '/' ? 'index.html' : pathname,
    ),
  });
};

export const goOffline = async page => {
  await page.context().route(isPreviewFile, servePreviewFile);
  await page.context().setOffline(true);
};

export const goOnline = async page => {
  await page.context().setOffline(false);
  await page.context().unroute(isPreviewFile);
};

/**
 * `name` is 'camera', 'photos' or 'notifications'. While `status` is
 * 'undetermined', the default, the system prompt returns `answer`.
 */
export const setPermission = (page, name, status, answer = 'granted') =>
  page.evaluate(entries => Object.assign(localStorage, entries), {
    [`permission.${name}`]: status,
    [`permission.${name}.answer`]: answer,
  });

/** Presses `button` and gives `files` to the picker that it opens. */
export const pickFiles = async (button, files) => {
  const [fileChooser] = await Promise.all([
    button.page().waitForEvent('filechooser'),
    button.click(),
  ]);
  await fileChooser.setFiles(files);
};

const showImageToCamera = async (page, buffer) => {
  const input = page.getByLabel('Show a QR image to the camera');
  await input.setInputFiles({ name: 'tag.png', mimeType: 'image/png', buffer });
  await expect(page.locator('[data-has-image-in-view="true"]')).toHaveCount(0);
};

/** Holds a QR code in view for a second, or until the scanner stops. */
export const scanCode = async (page, value) =>
  showImageToCamera(page, await QRCode.toBuffer(value));

export const failScanner = page =>
  showImageToCamera(page, Buffer.from('not an image'));

/** Makes the next call of a platform function, such as 'pdf.createPdf', reject. */
export const failNextCall = (page, functionPath) =>
  page.evaluate(([adapterName, functionName]) => {
    const adapter = window.device.platform[adapterName];
    const original = adapter[functionName];
    adapter[functionName] = async () => {
      adapter[functionName] = original;
      throw new Error(`${adapterName}.${functionName} failed.`);
    };
  }, functionPath.split('.'));

/**
 * `type` is 'share', 'save', 'shareText', 'notification', 'vibrate',
 * 'openSettings', 'cancelNotifications' or 'deleteGeneratedFiles'.
 */
export const getDeviceEvents = async (page, type) =>
  (await page.evaluate(() => window.device.events)).filter(
    event => event.type === type,
  );

/** Resolves with the latest event of `type`. */
export const waitForDeviceEvent = async (page, type) => {
  await expect
    .poll(() => getDeviceEvents(page, type), `a ${type} event`)
    .not.toHaveLength(0);
  return (await getDeviceEvents(page, type)).at(-1);
};

/** Closes the share sheet and returns {path, mimeType, title, text}; a PDF's text is its HTML. */
export const readShareSheet = async page => {
  await page.getByLabel('Share sheet').getByRole('button').click();
  return page.evaluate(() =>
    window.device.events.findLast(({ type }) => type.startsWith('share')),
  );
};

export const pressNotification = (page, { data }) =>
  page.evaluate(value => window.device.pressNotification(value), data);

/** Prints `html` to an A4 PDF, as the phone's web view does. */
export const printPdf = async (browser, html, outputPath) => {
  const page = await browser.newPage({ isMobile: false });
  await page.setContent(html);
  const pdf = await page.pdf({
    path: outputPath,
    format: 'A4',
    printBackground: true,
  });
  await page.close();
  return pdf;
};

export const readStorage = async page =>
  JSON.stringify(await page.context().storageState({ indexedDB: true }));

/** Reloads once the app's queued writes have reached storage. */
export const restartApp = async page => {
  await expect(async () => {
    const storageBefore = await readStorage(page);
    expect(await readStorage(page)).toBe(storageBefore);
  }).toPass();
  await page.reload();
};
