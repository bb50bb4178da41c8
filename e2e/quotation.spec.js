import { openPhoneWithCart } from './pages/cart';
import { editQuotation } from './pages/quotation';
import {
  TWO_RINGS,
  expect,
  getButton,
  getDeviceEvents,
  goOffline,
  listCatalogueLines,
  printPdf,
  readShareSheet,
  test,
  waitForDeviceEvent,
} from './support';

// The width at which iOS lays out an A4 page; Android's is 794.
const NARROWEST_PAGE = { width: 744, height: 1052 };

const shareQuotation = async page => {
  await getButton(page, 'Share').click();
  return readShareSheet(page);
};

const openDocument = async (browser, html) => {
  const page = await browser.newPage({
    viewport: NARROWEST_PAGE,
    isMobile: false,
  });
  await page.setContent(html);
  return page;
};

test('acceptance check 8: Share opens a PDF with the line and the totals', async ({
  browser,
  buyerApi,
  openPhone,
}) => {
  const page = await openPhoneWithCart({ buyerApi, openPhone }, TWO_RINGS);

  await getButton(page, 'Download quotation').click();
  const file = await shareQuotation(page);

  expect(file.mimeType).toBe('application/pdf');
  expect(file.path).toMatch(/Quotation-Q-[\w-]+\.pdf$/);
  const pdf = await openDocument(browser, file.text);
  await expect(pdf.getByRole('heading').first()).toHaveText('Mehta Jewellers');
  await expect(pdf.locator('tbody tr')).toHaveText(
    /Classic Court Band\s+R-101 · 22K · Size 14\s+2\s+8.000\sg\s+8.000\sg\s+₹52,000.00/,
  );
  await expect(pdf.locator('tbody img')).toHaveAttribute('src', /^data:image/);
  await expect(pdf.locator('.total-amount')).toContainText('₹52,000.00');
  await pdf.close();
});

test('a saved quotation has the markup in its amounts and names no supplier', async ({
  buyerApi,
  openPhone,
}) => {
  const supplier = await buyerApi.get('/supplier');
  const page = await openPhoneWithCart({ buyerApi, openPhone }, TWO_RINGS);
  await getButton(page, 'Download quotation').click();

  await editQuotation(page, { customerName: 'Mrs Rao', markup: '12.5' });
  await getButton(page, 'Save').click();

  const { text } = await waitForDeviceEvent(page, 'save');
  expect(text).toContain('Mrs Rao');
  expect(text).toContain('₹58,500.00');
  [supplier.name, '52,000', '12.5', new URL(page.url()).host].forEach(secret =>
    expect(text).not.toContain(secret),
  );
});

test('60 lines with long names print with nothing split or clipped', async ({
  browser,
  buyerApi,
  adminApi,
  openPhone,
}, testInfo) => {
  const lines = await listCatalogueLines(buyerApi, 60);

  const name = 'Ring <5g> "A" with Hand Set Uncut Polki '.repeat(3).trim();
  await adminApi.updateDesign(lines[0].designNo, { name });
  const businessName = 'Shah & Sons Gold and Diamond Jewellers '
    .repeat(3)
    .trim();
  await buyerApi.patch('/me', { businessName });
  const page = await openPhoneWithCart({ buyerApi, openPhone }, lines);

  await getButton(page, 'Download quotation').click();
  const { text: html } = await shareQuotation(page);

  const pdf = await openDocument(browser, html);
  await expect(pdf.getByRole('heading').first()).toHaveText(businessName);
  await expect(pdf.getByText(name).first()).toBeVisible();
  await expect(pdf.locator('tbody tr')).toHaveCount(60);
  await expect(pdf.locator('.page thead')).toHaveCount(5);
  await expect(pdf.getByText('Estimated amount')).toHaveCount(1);
  const overflowingTexts = await pdf
    .locator('.page, .design, .summary, .letterhead > *, td')
    .evaluateAll(elements =>
      elements
        .filter(
          element =>
            element.scrollHeight > element.clientHeight ||
            element.scrollWidth > element.clientWidth,
        )
        .map(element => element.innerText),
    );
  expect(overflowingTexts).toEqual([]);
  await pdf.close();
  const bytes = await printPdf(browser, html, testInfo.outputPath('60.pdf'));
  expect(bytes.toString('latin1').match(/\/Type \/Page\b/g)).toHaveLength(5);
});

test('offline, Download quotation refuses and creates nothing', async ({
  buyerApi,
  openPhone,
}) => {
  const page = await openPhoneWithCart({ buyerApi, openPhone }, TWO_RINGS);
  await goOffline(page);

  await getButton(page, 'Download quotation').click();

  await expect(page.getByText(/You're offline.*quotation/s)).toBeVisible();
  await expect(page.getByTitle('PDF')).toHaveCount(0);
  expect(await getDeviceEvents(page, 'save')).toEqual([]);
});
