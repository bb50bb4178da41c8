import fs from 'node:fs';
import { expect, getButton, getSampleImagePath, pickFiles } from '../support';

const INDEXING_TIMEOUT_MS = 120_000;

/** Has the server index the images of `designNos` and no others, and waits for it. */
export const indexDesigns = async (server, designNos) => {
  server.runSql(`
    DELETE FROM image_index_jobs;
    INSERT INTO image_index_jobs (image_url)
    SELECT image_urls[1] FROM designs WHERE design_no = ANY('{${designNos}}')
  `);
  await expect
    .poll(() => server.runSql('SELECT image_url FROM image_index_jobs'), {
      timeout: INDEXING_TIMEOUT_MS,
    })
    .not.toContain('/media/');
};

export const openPhotoSearch = page =>
  getButton(page, 'Search by photo').click();

export const choosePhoto = (page, file) =>
  pickFiles(getButton(page, 'Gallery'), file);

const renderJpeg = async (browser, html) => {
  const page = await browser.newPage({
    viewport: { width: 1200, height: 1600 },
    deviceScaleFactor: 1,
    isMobile: false,
  });
  await page.setContent(html);
  const buffer = await page.screenshot({ type: 'jpeg', quality: 70 });
  await page.close();
  return { name: 'photo.jpg', mimeType: 'image/jpeg', buffer };
};

/** The sample image `fileName` as a tilted print on a dark table. */
export const createPhotoOfPrint = (browser, fileName) => {
  const data = fs.readFileSync(getSampleImagePath(fileName), 'base64');
  return renderJpeg(
    browser,
    `<body style="background: radial-gradient(#6b4a2f, #24160c); margin: 0; overflow: hidden">
      <img src="data:image/jpeg;base64,${data}" style="width: 860px; margin: 370px 170px;
        transform: perspective(2400px) rotateX(14deg) rotate(-11deg); filter: brightness(0.88) blur(1px)">
    </body>`,
  );
};

export const createUnrelatedPhoto = browser =>
  renderJpeg(
    browser,
    '<body style="background: repeating-linear-gradient(35deg, #2f6fb0 0 90px, #3e8e4f 90px 200px)">',
  );
