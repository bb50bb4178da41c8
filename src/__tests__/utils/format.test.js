import {
  formatAmount,
  formatCount,
  formatRelativeTime,
  formatWeight,
} from '../../utils/format';

test.each([
  [0, 'INR', '₹0.00'],
  [999.5, 'INR', '₹999.50'],
  [6533.51, 'INR', '₹6,533.51'],
  [6526971.5, 'INR', '₹65,26,971.50'],
  [25974000, 'INR', '₹2,59,74,000.00'],
  [25974000, 'USD', '$25,974,000.00'],
  [1200, 'AED', 'AED\u00a01,200.00'],
])('formats %d %s as %s', (value, currency, expected) => {
  expect(formatAmount(value, currency)).toBe(expected);
});

test('formats a weight to 3 places, joined to its unit', () => {
  expect(formatWeight(3996)).toBe('3,996.000\u00a0g');
});

test.each([
  [1, '1 piece'],
  [999, '999 pieces'],
  [20000, '20,000 pieces'],
])('formats a count of %d as "%s"', (count, expected) => {
  expect(formatCount(count, 'piece')).toBe(expected);
});

test.each([
  ['2027-01-10T11:59:40', 'Just\u00a0now'],
  ['2027-01-10T11:48:00', '12\u00a0min\u00a0ago'],
  ['2027-01-10T09:05:00', 'Today,\u00a09:05'],
  ['2027-01-09T09:05:00', 'Yesterday'],
  ['2026-12-21T09:05:00', '21\u00a0Dec\u00a02026'],
])('describes %s at noon on 10 January as "%s"', (time, expected) => {
  jest.useFakeTimers({ now: new Date('2027-01-10T12:00:00') });

  expect(formatRelativeTime(time)).toBe(expected);
});
