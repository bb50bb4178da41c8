import fc from 'fast-check';
import { formatEntry } from '../../../features/quickOrder/formatEntry';
import { resolveEntry } from '../../../features/quickOrder/resolveEntry';
import { DESIGNS, readList } from './readList';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 300 };

const getLabels = row => row.question.choices.map(choice => choice.label);

const answerQuestion = (text, label) =>
  readList(text)[0].question.choices.find(choice => choice.label === label)
    .text;

describe('an entry with one reading', () => {
  test.each([
    ['r-101 size 14 x 6', 'R-101 size 14 x 6'],
    ['R101 14 6', 'R-101 size 14 x 6'],
    ['R 101 sz14 ×6', 'R-101 size 14 x 6'],
    ['R-101,14,6', 'R-101 size 14 x 6'],
    ['R-101\t14\t6', 'R-101 size 14 x 6'],
    ['R-101 - 14 - 6', 'R-101 size 14 x 6'],
    ['R-101 14*6', 'R-101 size 14 x 6'],
    ['R-101 14 size 6 pcs', 'R-101 size 14 x 6'],
    ['R-101 6 pcs in size 14', 'R-101 size 14 x 6'],
    ['R-101 qty: 6, size: 14', 'R-101 size 14 x 6'],
    ['6 x R-101 size 14', 'R-101 size 14 x 6'],
    ['R-101x6 size 14', 'R-101 size 14 x 6'],
    ['3\tR-101\t14\t6', 'R-101 size 14 x 6'],
    ['3, R-101, 14, 6', 'R-101 size 14 x 6'],
    ['pls send R-101 Classic Court Band 22k 14 x 6', 'R-101 size 14 x 6'],
    ['R-१०१ साइज़ १४ x ६', 'R-101 size 14 x 6'],
    ['R-૧૦૧ સાઇઝ ૧૪ ૬ નંગ', 'R-101 size 14 x 6'],
    ['Ｒ－１０１ size ١٤ x ٦', 'R-101 size 14 x 6'],
    ['R-101 size 12 x 14', 'R-101 size 12 x 14'],
    ['R-101 12x2, 14x12', 'R-101 size 12 x 2, size 14 x 12'],
    ['R-101 12/2 14/4', 'R-101 size 12 x 2, size 14 x 4'],
    ['R-101 size 12 (2), 14 (4)', 'R-101 size 12 x 2, size 14 x 4'],
    ['R-101 sizes 12, 14 x 2 each', 'R-101 size 12 x 2, size 14 x 2'],
    ['Design: R-101\nSize: 14\nQty: 6', 'R-101 size 14 x 6'],
    ['E-301\n2 pcs', 'E-301 x 2'],
    ['E301 2 pcs', 'E-301 x 2'],
    ['E301-2pcs', 'E-301 x 2'],
    ['E-301 2', 'E-301 x 2'],
    ['2 pairs E-301', 'E-301 x 2'],
    ['E-301 2 dozen', 'E-301 x 24'],
    ['E-301 x 100', 'E-301 x 100'],
    ['E-301 free size x 2', 'E-301 x 2'],
    ['E-301 x 2 remark: by 20 Jan', 'E-301 x 2 remark: by 20 Jan'],
    ['B-203 2.4 x 4', 'B-203 size 2.4 x 4'],
    ['B-203 2.10 4', 'B-203 size 2.10 x 4'],
    ['C-601 18" x 3', 'C-601 size 18 in x 3'],
    ['C-601 20 inch 3 pcs', 'C-601 size 20 in x 3'],
    ['C-601 18 3', 'C-601 size 18 in x 3'],
    ['N-502 x 2', 'N-502 size 16 in x 2'],
    ['X701 x2', 'X-701 x 2'],
    ['x 701 x 2', 'X-701 x 2'],
    ['2 x X-701', 'X-701 x 2'],
    ['00123 5', '00123 x 5'],
    ['kt-ins114-dre xl 2', 'KT-INS114-DRE size XL x 2'],
    ['lotus x 100', 'LOTUS x 100'],
    ['gold coin 10 x 2', 'GOLD COIN 10 x 2'],
    ['R-101 size 12 x 13', 'R-101 size 12 x 13'],
    ['R-101 12 13 pcs', 'R-101 size 12 x 13'],
    ['R-101 14:6', 'R-101 size 14 x 6'],
    ['E-301 x 916', 'E-301 x 916'],
    ['E-301 x 2\nRemark: rose gold', 'E-301 x 2 remark: rose gold'],
    ['R-101\n12 x 2\nNote: by 20 Jan', 'R-101 size 12 x 2 remark: by 20 Jan'],
    ['Design\tQty\tUnit\nE-301\t2\tDozen', 'E-301 x 24'],
    ['Design\tUOM\tQty\nE-301\tdoz\t2', 'E-301 x 24'],
    ['Design\tQty\tPurity\nE-301\t2\t22K', 'E-301 x 2'],
    [
      'Design\tColour\tQty\tRemark\nE-301\tRose\t2\tUrgent',
      'E-301 x 2 remark: Rose, Urgent',
    ],
  ])('%j is %s', (text, expectedText) => {
    const [row] = readList(text);

    expect([row.status, formatEntry(row)]).toEqual(['ready', expectedText]);
  });
});

describe('an entry that needs an answer', () => {
  test.each([
    ['B-203 x 4', 'size', ['2.4', '2.6', '2.10']],
    ['B-203 2.1 x 4', 'size', ['2.4', '2.6', '2.10']],
    ['R-101 size 15 x 2', 'size', ['12', '14', '16']],
    ['KT-INS114-DRE size L x 2', 'size', ['S', 'M', 'XL']],
    ['E-301 size 14 x 2', 'size', ['Order without a size']],
    ['R-101 14', 'reading', ['14 pieces', 'Size 14']],
    [
      'R-101 12 x 14',
      'reading',
      ['Size 12 · 14 pieces', 'Size 14 · 12 pieces'],
    ],
    ['R-101 size 12 14', 'reading', ['Size 12 · 14 pieces', 'Size 12, 14']],
    ['R-101 6 x 14', 'reading', ['Size 14 · 6 pieces']],
    ['R-101 size 12, 14 x 2', 'reading', ['Size 12 (2), 14 (2)']],
    ['R-101 size 12-16 2 each', 'reading', ['Size 12 (2), 16 (2)']],
    ['2 E-301', 'reading', ['2 pieces']],
    ['R-101 x 14 x 12', 'reading', ['Size 12 · 14 pieces']],
    ['E-301-2', 'reading', ['2 pieces']],
    ['R-101-2', 'reading', ['2 pieces']],
    [
      'B-203 2.4 2 pairs',
      'reading',
      ['Size 2.4 · 2 pieces', 'Size 2.4 · 4 pieces'],
    ],
    ['E-301 x 2 matte finish', 'remark', ['Send as remark', 'Leave it out']],
    ['cancel E-301 x 2', 'remark', ['Send as remark', 'Leave it out']],
    ['E-301 x 2 18k', 'remark', ['Send as remark', 'Leave it out']],
    ['R-101 size 12, 13', 'reading', ['Size 12 · 13 pieces']],
    ['R-101 size 16/18', 'reading', ['Size 16 · 18 pieces']],
    ['R-101 sizes 12 13 14 x 2', 'reading', ['Size 12 (13), 14 (2)']],
    ['N-502 18', 'reading', ['Size 16 in · 18 pieces']],
    ['R-101 12 x 2\n14:30', 'reading', ['Size 12 (2), 14 (30)']],
    ['R-101 14 x 6 16/01', 'reading', ['Size 14 (6), 16 (1)']],
    ['E-301 deliver in 10 days', 'reading', ['10 pieces']],
    ['E-301 & 302', 'reading', ['302 pieces']],
    ['R-101 12 to 16 2 each', 'reading', ['Size 12 (2), 16 (2)']],
    ['Design\t12\t14\tXL\tQty\nR-101\t1\t2\t3\t6', 'unreadable', []],
    ['🚫 E-301 x 2', 'remark', ['Send as remark', 'Leave it out']],
    ['E-301 916', 'reading', ['916 pieces']],
    ['E-301 500/-', 'reading', ['500 pieces']],
    ['E-301 dozen 2', 'reading', ['2 pieces']],
    ['no need E-301 x 2', 'remark', ['Send as remark', 'Leave it out']],
    ['E-301 x 2 ❌', 'remark', ['Send as remark', 'Leave it out']],
    [
      'Design\tQty\tPurity\nE-301\t2\t18K',
      'remark',
      ['Send as remark', 'Leave it out'],
    ],
    ['E-301 2-3', 'unreadable', []],
    ['E-301 1,000', 'unreadable', []],
    ['R-101\t14\t6\t4.000', 'unreadable', []],
    ['E-301 x .5', 'limit', []],
    ['E-301 x 0', 'limit', []],
    ['E-301 x 1000', 'limit', []],
    ['E-301 x 1.5', 'limit', []],
    [`E-301 x 1 remark: ${'a'.repeat(201)}`, 'limit', []],
  ])('%j asks about its %s', (text, expectedType, expectedLabels) => {
    const [row] = readList(text);

    expect([row.question?.type, row.question && getLabels(row)]).toEqual([
      expectedType,
      expectedLabels,
    ]);
  });

  test('a missing quantity is not assumed to be 1', () => {
    expect(readList('E-301')[0].question.message).toBe('How many pieces?');
  });

  test('a number after the design number is not joined to it', () => {
    expect(readList('R-101 2')[0].design.designNo).toBe('R-101');
  });

  test('an answer keeps the words that are still to be asked about', () => {
    const text = answerQuestion('B-203 x 4 matte', '2.6');

    expect(answerQuestion(text, 'Send as remark')).toBe(
      'B-203 size 2.6 x 4 remark: matte',
    );
  });
});

test.each([
  ['R-190 x 2', 'R-190'],
  ['r 190 size 14', 'R 190'],
  ['R-190 x 00123', 'R-190'],
])('%j is not in the catalogue', (text, code) => {
  expect(readList(text)).toEqual([{ text, status: 'notFound', code }]);
});

test.each(['Good morning', 'Design Size Qty', 'Total 24 pcs'])(
  '%j is skipped',
  text => expect(readList(text)).toEqual([{ text, status: 'skipped' }]),
);

test('an entry is pending until its codes are looked up', () => {
  expect(resolveEntry('E-301 x 2', new Map()).status).toBe('pending');
});

test('a formatted entry reads back as the same order', () => {
  const orders = fc.constantFrom(...DESIGNS).chain(design =>
    fc.record({
      design: fc.constant(design),
      items: fc.uniqueArray(
        fc.record({
          size: fc.constantFrom(
            ...(design.sizes.length ? design.sizes : [null]),
          ),
          qty: fc.oneof(
            fc.integer({ min: 1, max: 999 }),
            fc.constantFrom(12, 14),
          ),
        }),
        {
          minLength: 1,
          maxLength: Math.max(design.sizes.length, 1),
          selector: item => item.size,
        },
      ),
      remark: fc.constantFrom('', 'like R-102, size 12 x 2'),
    }),
  );

  fc.assert(
    fc.property(orders, order => {
      expect(readList(formatEntry(order))).toMatchObject([
        { ...order, status: 'ready' },
      ]);
    }),
    PROPERTY_OPTIONS,
  );
});

test('any text is read, and only orderable items are ready', () => {
  const fragments = fc.oneof(
    fc.constantFrom('R-101', 'E301', 'size', 'x', '14', '2.4', '6', ',', '\n'),
    fc.string({ unit: 'grapheme', maxLength: 3 }),
    fc.string({ maxLength: 3 }),
  );

  fc.assert(
    fc.property(fc.array(fragments, { minLength: 3 }), parts =>
      readList(parts.join(' '))
        .filter(row => row.status === 'ready')
        .every(({ design, items }) =>
          items.every(
            ({ size, qty }) =>
              qty >= 1 &&
              (design.sizes.length
                ? design.sizes.includes(size)
                : size === null),
          ),
        ),
    ),
    PROPERTY_OPTIONS,
  );
});
