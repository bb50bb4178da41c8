import Big from 'big.js';
import sumBy from 'lodash/sumBy';

/**
 * Returns the amount of one line, rounded once, half up, to 2 places, or null
 * when `rate` is missing. The server's result is the authoritative one.
 */
export const calculateLineAmount = ({
  qty,
  netWeight,
  rate,
  makingCharge,
  makingType,
}) => {
  if (rate === null || rate === undefined) {
    return null;
  }
  const pieceAmount =
    makingType === 'perGram'
      ? Big(rate).plus(makingCharge).times(netWeight)
      : Big(rate).times(netWeight).plus(makingCharge);
  return pieceAmount.times(qty).round(2, Big.roundHalfUp).toNumber();
};

export const calculateLineWeight = (qty, weight) =>
  Big(weight).times(qty).toNumber();

// Amounts have 2 places and weights 3, so sums in integer minor units are exact,
// and many times faster than big.js.
const AMOUNT_SCALE = 100;
const WEIGHT_SCALE = 1000;

export const sumAmounts = amounts =>
  sumBy(amounts, amount => Math.round(amount * AMOUNT_SCALE)) / AMOUNT_SCALE;

/**
 * Sums lines of `{qty, grossWeight, netWeight, lineAmount}`, whose weights are
 * per piece. `totalAmount` leaves out the lines without an amount, and is null
 * when no line has one.
 */
export const calculateTotals = lines => {
  const amounts = lines
    .map(line => line.lineAmount)
    .filter(amount => amount !== null);
  const sumWeights = field =>
    sumBy(lines, line => Math.round(line[field] * WEIGHT_SCALE) * line.qty) /
    WEIGHT_SCALE;
  return {
    totalPieces: sumBy(lines, 'qty'),
    totalGross: sumWeights('grossWeight'),
    totalNet: sumWeights('netWeight'),
    totalAmount:
      lines.length > 0 && amounts.length === 0 ? null : sumAmounts(amounts),
  };
};

export const findRatePerGram = (rates, purity) =>
  rates.find(rate => rate.purity === purity)?.ratePerGram ?? null;

/** Returns the fields that `calculateTotals` reads for `qty` pieces of `design`. */
export const priceDesign = (design, qty, rates) => ({
  qty,
  grossWeight: design.grossWeight,
  netWeight: design.netWeight,
  lineAmount: calculateLineAmount({
    ...design,
    qty,
    rate: findRatePerGram(rates, design.purity),
  }),
});
