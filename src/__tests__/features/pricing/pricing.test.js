import fc from 'fast-check';
import vectors from '../../../../server/tests/cart/pricing_vectors.json';
import {
  calculateLineAmount,
  calculateTotals,
} from '../../../features/pricing/pricing';

const SEED = 20270110;

test.each(vectors)('prices the shared vector: $name', vector => {
  const amount = calculateLineAmount({
    ...vector,
    netWeight: Number(vector.netWeight),
    rate: Number(vector.rate),
    makingCharge: Number(vector.makingCharge),
  });

  expect(amount).toBe(Number(vector.expectedAmount));
});

test('a line amount equals integer arithmetic rounded once, half up', () => {
  const lines = fc.record({
    qty: fc.bigInt(1n, 999n),
    milligrams: fc.bigInt(1n, 2000000n),
    ratePaise: fc.bigInt(1n, 5000000n),
    makingPaise: fc.bigInt(0n, 5000000n),
    makingType: fc.constantFrom('perGram', 'perPiece'),
  });
  fc.assert(
    fc.property(
      lines,
      ({ qty, milligrams, ratePaise, makingPaise, makingType }) => {
        const makingFactor = makingType === 'perGram' ? milligrams : 1000n;
        const milliPaise =
          qty * (milligrams * ratePaise + makingFactor * makingPaise);
        const expectedPaise = (milliPaise + 500n) / 1000n;

        const amount = calculateLineAmount({
          qty: Number(qty),
          netWeight: Number(milligrams) / 1000,
          rate: Number(ratePaise) / 100,
          makingCharge: Number(makingPaise) / 100,
          makingType,
        });

        expect(amount).toBe(Number(expectedPaise) / 100);
      },
    ),
    { seed: SEED, numRuns: 2000 },
  );
});

test('a line without a rate has no amount', () => {
  const line = {
    qty: 1,
    netWeight: 4,
    makingCharge: 500,
    makingType: 'perPiece',
  };

  expect(calculateLineAmount({ ...line, rate: null })).toBeNull();
});

test('totals have no floating-point error', () => {
  const lines = [0.1, 0.2].map(value => ({
    qty: 3,
    grossWeight: value,
    netWeight: value,
    lineAmount: value,
  }));

  expect(calculateTotals(lines)).toEqual({
    totalPieces: 6,
    totalGross: 0.9,
    totalNet: 0.9,
    totalAmount: 0.3,
  });
});

test('the total of lines that all lack a rate is null, not 0', () => {
  const line = { qty: 1, grossWeight: 4, netWeight: 4, lineAmount: null };

  expect(calculateTotals([line]).totalAmount).toBeNull();
});
