import { createDecimalRule, parseDecimal } from '../../utils/decimalInput';

const rule = createDecimalRule({
  requiredMessage: 'Enter the rate',
  decimalPlaces: 2,
  example: '6000.50',
  min: 0.01,
  max: 10000,
});

test.each([
  [' 6000 ', 6000],
  ['6000.', 6000],
  ['.5', 0.5],
  ['92,35', 92.35],
])('%j is read as %d', (text, expected) => {
  expect(parseDecimal(rule.validateSync(text))).toBe(expected);
});

test.each(['6,000', '1,000.50', '1.005', '-5', '1e3', '.', '6 000'])(
  '%j is refused as malformed or ambiguous',
  text => {
    expect(() => rule.validateSync(text)).toThrow(
      'Enter a number such as 6000.50',
    );
  },
);

test.each([
  [' ', 'Enter the rate'],
  ['0', 'Enter at least 0.01'],
  ['10000.01', 'Enter at most 10000'],
])('%j is refused with %j', (text, message) => {
  expect(() => rule.validateSync(text)).toThrow(message);
});
