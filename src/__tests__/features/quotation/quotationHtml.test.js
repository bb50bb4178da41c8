import times from 'lodash/times';
import unescape from 'lodash/unescape';
import { paginateRows } from '../../../features/quotation/paginate';
import { renderQuotationHtml } from '../../../features/quotation/quotationHtml';
import { buildQuotation } from './buildQuotation';

const THUMBNAIL = 'data:image/jpeg;base64,AAAA';

const renderHtml = options =>
  renderQuotationHtml(
    buildQuotation(options),
    new Map([['/media/r-101.jpg', THUMBNAIL]]),
  );

const renderText = options =>
  unescape(
    renderHtml(options)
      .split('<body>')[1]
      .replace(/<[^>]*>/g, ' '),
  );

test.each([
  'Nirav Shah · +91 98000 00000',
  'nirav@example.com',
  'Mrs Rao',
  'R-101 · 22K · Size 14',
  '8.000\u00a0g',
  '₹52,000.00',
  '22K at ₹6,000.00 per g',
  'All amounts are estimates',
])('shows %s', expectedText => {
  expect(
    renderText({ lines: [{ qty: 2 }], customerName: 'Mrs Rao' }),
  ).toContain(expectedText);
});

test.each([
  [{ netWeight: 1.005 }, 6001, '₹6,533.51'],
  [{ netWeight: 1.005, qty: 999 }, 6001, '₹65,26,971.50'],
  [{ qty: 999 }, 6000, '₹2,59,74,000.00'],
])('prints %j at a rate of %d as %s', (line, rate, expectedAmount) => {
  expect(renderText({ lines: [line], rate })).toContain(expectedAmount);
});

test('prints names with HTML characters verbatim', () => {
  const text = renderText({
    lines: [{ name: 'Ring <5g> "A"' }],
    customerName: '<script>&amp;',
  });

  expect(text).toContain('Shah & Sons');
  expect(text).toContain('Ring <5g> "A"');
  expect(text).toContain('<script>&amp;');
});

test('holds no making charge, markup, cost, remark or supplier', () => {
  const source = renderHtml({
    lines: [{ makingCharge: 737 }],
    markupPercent: 17.25,
  }).replace(/Q-[\w-]+/g, '');

  expect(source).toContain('₹31,596.53');
  expect(source).not.toMatch(
    /making|737|markup|17\.25|26,?948|Urgent|supplier|karatline/i,
  );
});

test('embeds thumbnails and links to nothing', () => {
  const source = renderHtml();

  expect(source).toContain(`src="${THUMBNAIL}"`);
  expect(source).not.toMatch(/https?:|\/media/);
});

test('60 lines have a table header on every page and the totals once', () => {
  const pages = renderHtml({ lines: times(60, () => ({})) })
    .split('<section')
    .slice(1);

  expect(pages.map(page => page.includes('<thead>'))).toEqual(
    times(5, () => true),
  );
  expect(pages.filter(page => page.includes('Estimated amount'))).toEqual([
    pages.at(-1),
  ]);
});

test('any number of rows is paginated in order, with no empty page', () => {
  times(100, index => {
    const rows = times(index + 1);
    const pages = paginateRows(rows);

    expect(pages.flat()).toEqual(rows);
    expect(pages).not.toContainEqual([]);
  });
});
