import {
  ABSENCE_MS,
  createScanFilter,
} from '../../../features/scanner/scanFilter';

const countArrivals = reads => {
  const { recordRead } = createScanFilter();
  return reads.filter(([code, time]) => recordRead(code, time)).length;
};

test('a tag held in view for a minute counts once', () => {
  const reads = Array.from({ length: 600 }, (_, index) => ['A', index * 100]);

  expect(countArrivals(reads)).toBe(1);
});

test('two tags in view together count once each', () => {
  const reads = [...'ABABAB'].map((code, index) => [code, index * 100]);

  expect(countArrivals(reads)).toBe(2);
});

test('a tag counts again after leaving the view', () => {
  expect(
    countArrivals([
      ['A', 0],
      ['A', ABSENCE_MS],
    ]),
  ).toBe(2);
});
