import fc from 'fast-check';
import times from 'lodash/times';
import {
  applyMarkup,
  createQuoteNo,
} from '../../../features/quotation/quotation';
import { quotationOptionsSchema } from '../../../features/quotation/quotationOptionsSchema';
import { buildQuotation } from './buildQuotation';

test('the markup matches integer arithmetic, rounded half up', () => {
  fc.assert(
    fc.property(
      fc.bigInt(0n, 10n ** 12n),
      fc.bigInt(0n, 50000n),
      (paise, basisPoints) => {
        const expectedPaise = (paise * (10000n + basisPoints) + 5000n) / 10000n;

        expect(
          applyMarkup(Number(paise) / 100, Number(basisPoints) / 100),
        ).toBe(Number(expectedPaise) / 100);
      },
    ),
    { seed: 1 },
  );
});

test('the total is the sum of the marked-up lines', () => {
  const { snapshot, totals } = buildQuotation({
    lines: times(3, () => ({ netWeight: 1.005 })),
    rate: 6001,
    markupPercent: 40,
  });

  // Marking up the total instead would give 27,440.74.
  expect(snapshot.map(line => line.lineAmount)).toEqual([
    9146.91, 9146.91, 9146.91,
  ]);
  expect(totals.totalAmount).toBe(27440.73);
});

test('the sizes of a design are listed together, in order', () => {
  const { snapshot } = buildQuotation({
    lines: [{ size: '14' }, { designNo: 'R-102' }, { size: '12' }],
  });

  expect(snapshot.map(line => `${line.designNo} ${line.size}`)).toEqual([
    'R-101 12',
    'R-101 14',
    'R-102 14',
  ]);
});

test('only the rates in use are recorded, without the markup', () => {
  expect(buildQuotation({ markupPercent: 10 }).rates).toEqual([
    { purity: '22K', ratePerGram: 6000 },
  ]);
});

test('quote numbers issued at the same moment differ', () => {
  const date = new Date(2027, 0, 10);
  const quoteNos = times(1000, () => createQuoteNo(date));

  expect(quoteNos[0]).toMatch(/^Q-270110-\w{4}-\w{4}$/);
  expect(new Set(quoteNos).size).toBe(1000);
});

test.each([
  ['', true],
  ['12.5', true],
  ['12,5', true],
  ['500', true],
  ['500.01', false],
  ['-5', false],
  ['1.234', false],
  ['ten', false],
])('a markup of %j is valid: %s', (markupPercent, isValid) => {
  expect(quotationOptionsSchema.isValidSync({ markupPercent })).toBe(isValid);
});
