import Big from 'big.js';
import { format } from 'date-fns/format';
import pick from 'lodash/pick';
import sample from 'lodash/sample';
import times from 'lodash/times';
import { groupLinesByDesign } from '../cart/cartSelectors';
import { calculateTotals } from '../pricing/pricing';

// Crockford's base 32 has no letters that are misread as digits.
const QUOTE_NO_ALPHABET = [...'0123456789ABCDEFGHJKMNPQRSTVWXYZ'];
const BUYER_FIELDS = ['businessName', 'contactName', 'phone', 'email', 'taxId'];

/**
 * Returns a number such as "Q-270110-7KQ2-M9XD". Phones share no counter, so 40
 * random bits separate the numbers of one day.
 */
export const createQuoteNo = date => {
  const createGroup = () => times(4, () => sample(QUOTE_NO_ALPHABET)).join('');
  return `Q-${format(date, 'yyMMdd')}-${createGroup()}-${createGroup()}`;
};

export const applyMarkup = (amount, markupPercent) =>
  Big(amount)
    .times(Big(markupPercent).plus(100))
    .div(100)
    .round(2, Big.roundHalfUp)
    .toNumber();

// The snapshot lists its fields one by one, so that the making charge, the
// buyer's cost and remarks to the supplier cannot reach the document.
const createSnapshotLine = (line, markupPercent) => ({
  ...pick(line.design, [
    'designNo',
    'name',
    'purity',
    'grossWeight',
    'netWeight',
    'thumbnailUrl',
  ]),
  size: line.size,
  qty: line.qty,
  lineAmount: applyMarkup(line.lineAmount, markupPercent),
});

/**
 * Returns the record of a quotation for `cart`, whose lines must all be priced.
 * It holds everything that the PDF shows. `isAtCost` is for the buyer's screens.
 */
export const createQuotation = ({
  cart,
  userId,
  customerName,
  markupPercent,
}) => {
  const createdAt = new Date();
  const snapshot = Object.values(groupLinesByDesign(cart.lines))
    .flat()
    .map(line => createSnapshotLine(line, markupPercent));
  return {
    quoteNo: createQuoteNo(createdAt),
    userId,
    createdAt: createdAt.toISOString(),
    buyer: pick(cart.buyer, BUYER_FIELDS),
    customerName,
    currency: cart.currency,
    isAtCost: markupPercent === 0,
    snapshot,
    totals: calculateTotals(snapshot),
    // Rates are not marked up: a raised rate would reveal the markup.
    rates: cart.rates
      .filter(rate => snapshot.some(line => line.purity === rate.purity))
      .map(rate => pick(rate, ['purity', 'ratePerGram'])),
  };
};
