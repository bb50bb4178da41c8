import Big from 'big.js';
import { object, string } from 'yup';
import { createDecimalRule } from '../../utils/decimalInput';

export const MAX_PRICE = 10_000_000;
const LARGE_CHANGE_PERCENT = 20;

export const rateSchema = object({
  ratePerGram: createDecimalRule({
    requiredMessage: 'Enter the rate per gram',
    decimalPlaces: 2,
    example: '6000.50',
    min: 0.01,
    max: MAX_PRICE,
  }),
});

// The server validates and formats the phone number.
export const supplierSchema = object({
  name: string().trim().required('Enter your business name'),
  phone: string().trim(),
  currency: string()
    .trim()
    .uppercase()
    .matches(/^[A-Z]{3}$/, 'Enter a three-letter code such as INR'),
});

const calculateChangePercent = (previousRate, rate) =>
  Big(rate).minus(previousRate).times(100).div(previousRate);

/** A rate per 10 g typed as per gram would be frozen into orders. */
export const isLargeChange = (previousRate, rate) =>
  calculateChangePercent(previousRate, rate).abs().gt(LARGE_CHANGE_PERCENT);

/** Returns "+1.7%" or "−0.4%", or null when the change rounds to nothing. */
export const formatChange = (previousRate, rate) => {
  const percent = calculateChangePercent(previousRate, rate).round(1);
  return percent.eq(0) ? null : `${percent.gt(0) ? '+' : '−'}${percent.abs()}%`;
};

/** Adds `previousRate`, where it is known, to each of the newest-first `changes`. */
export const addPreviousRates = changes =>
  changes.map((change, index) => ({
    ...change,
    previousRate: changes
      .slice(index + 1)
      .find(({ purity }) => purity === change.purity)?.ratePerGram,
  }));
