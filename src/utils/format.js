import Big from 'big.js';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { format } from 'date-fns/format';
import { isThisYear } from 'date-fns/isThisYear';
import { isToday } from 'date-fns/isToday';
import { isYesterday } from 'date-fns/isYesterday';
import sumBy from 'lodash/sumBy';

export const DEFAULT_CURRENCY = 'INR';

// Hermes takes its locale data from the OS, so Intl would print the same amount
// differently on different phones.
const CURRENCY_SYMBOLS = { INR: '₹', USD: '$', EUR: '€', GBP: '£' };
const INDIAN_GROUP_BOUNDARY = /\B(?=(\d{2})*\d{3}\.)/g;
const THOUSANDS_GROUP_BOUNDARY = /\B(?=(\d{3})+\.)/g;
const INTEGER_GROUP_BOUNDARY = /\B(?=(\d{3})+$)/g;

const formatDecimal = (value, decimalPlaces, groupBoundary) =>
  Big(value).toFixed(decimalPlaces).replace(groupBoundary, ',');

/** Replaces the spaces of `text` with no-break spaces, so that it wraps as one word. */
const preventWrap = text => text.replaceAll(' ', '\u00a0');

export const getCurrencySymbol = currency =>
  CURRENCY_SYMBOLS[currency] ?? `${currency}\u00a0`;

/** Formats 25974000 as "₹2,59,74,000.00". */
export const formatAmount = (value, currency = DEFAULT_CURRENCY) =>
  getCurrencySymbol(currency) +
  formatDecimal(
    value,
    2,
    currency === 'INR' ? INDIAN_GROUP_BOUNDARY : THOUSANDS_GROUP_BOUNDARY,
  );

export const formatWeight = grams =>
  preventWrap(`${formatDecimal(grams, 3, THOUSANDS_GROUP_BOUNDARY)} g`);

export const formatPhone = preventWrap;

/** Formats 1200 as "1,200". */
export const formatInteger = value =>
  String(value).replace(INTEGER_GROUP_BOUNDARY, ',');

/** Formats (1, 'piece') as "1 piece" and (2, 'piece') as "2 pieces". */
export const formatCount = (count, singular, plural = `${singular}s`) =>
  `${formatInteger(count)} ${count === 1 ? singular : plural}`;

/** Formats '22K' as "22K gold" and '925' as "925 silver". */
export const formatMetalName = purity =>
  `${purity} ${purity === '925' ? 'silver' : 'gold'}`;

export const formatSize = size => (size === null ? 'One size' : `Size ${size}`);

/** Names a cart or order line: "R-101 size 14", or "E-301" without a size. */
export const formatLineName = ({ designNo, size }) =>
  size === null ? designNo : `${designNo} size ${size}`;

/** Describes the lines of one design: "Size 12 (2), 14 (4)", or "2 pieces" without sizes. */
export const formatSizeQuantities = lines =>
  lines.some(line => line.size === null)
    ? formatCount(sumBy(lines, 'qty'), 'piece')
    : `Size ${lines.map(({ size, qty }) => preventWrap(`${size} (${qty})`)).join(', ')}`;

export const formatDate = time => format(new Date(time), 'd MMM yyyy');

export const formatTime = time => format(new Date(time), 'H:mm');

export const formatDateTime = time => {
  const date = new Date(time);
  return format(date, isThisYear(date) ? 'd MMM, H:mm' : 'd MMM yyyy, H:mm');
};

const describeAge = date => {
  const minuteCount = differenceInMinutes(new Date(), date);
  if (minuteCount < 1) {
    return 'Just now';
  }
  if (minuteCount < 60) {
    return `${minuteCount} min ago`;
  }
  if (isToday(date)) {
    return `Today, ${formatTime(date)}`;
  }
  return isYesterday(date) ? 'Yesterday' : formatDate(date);
};

/** Returns "Just now", "12 min ago", "Today, 9:05", "Yesterday" or the date. */
export const formatRelativeTime = time =>
  preventWrap(describeAge(new Date(time)));
