import chunk from 'lodash/chunk';
import uniqBy from 'lodash/uniqBy';
import { createPattern, INCH_UNIT } from './vocabulary';

const INCH_SUFFIX = createPattern(`(\\d) ?(?:${INCH_UNIT})$`);

// Sizes are compared as text: bangle size 2.10 is not 2.1.
const getSizeKey = size => size.replace(INCH_SUFFIX, '$1').toLowerCase();

const findSize = (text, sizes) => {
  const matches = sizes.filter(size => getSizeKey(size) === getSizeKey(text));
  return matches.length === 1 ? matches[0] : text;
};

const canBeSize = value => value.role !== 'qty';
const canBeQuantity = value => value.role !== 'size';

/**
 * Lists the ways to assign `values` to sizes and quantities, each as `{pairs,
 * isConventional}`. An unconventional layout is never accepted unconfirmed.
 */
const listLayouts = (values, isEach) => {
  if (values.length <= 1) {
    const [value] = values;
    return [
      { pairs: [[undefined, value]], isConventional: true },
      { pairs: [[value, undefined]], isConventional: true },
    ];
  }
  const layouts = [];
  if (values.length % 2 === 0 && (!isEach || values.length === 2)) {
    const pairs = chunk(values, 2);
    layouts.push(
      { pairs, isConventional: true },
      {
        pairs: pairs.map(([qty, size]) => [size, qty]),
        isConventional: pairs.every(
          ([qty, size]) =>
            qty.role === 'qty' &&
            (size.role === 'size' || !qty.followsOperator),
        ),
      },
    );
  }
  const addSizeList = (sizes, qty) => {
    if (sizes.length > 1 && !sizes.some(size => size.followsOperator)) {
      // "12-16" and "12 to 16" may include the sizes between the two.
      const isRange = sizes
        .slice(1)
        .some(size => size.followsDash || size.followsWord);
      layouts.push({
        pairs: sizes.map(size => [size, qty]),
        isConventional: (isEach || !qty) && !isRange,
      });
    }
  };
  addSizeList(values.slice(0, -1), values[values.length - 1]);
  if (isEach || values[0].role === 'qty') {
    addSizeList(values.slice(1), values[0]);
  }
  addSizeList(values, undefined);
  return layouts;
};

// Ring sizes and chain lengths go up in steps of at most 2.
const SIZE_STEP = 2;

const resemblesSize = (text, sizes) => {
  const wholeSizes = sizes.map(getSizeKey).map(Number).filter(Number.isInteger);
  return (
    Number(text) >= Math.min(...wholeSizes) &&
    Number(text) <= Math.max(...wholeSizes) + SIZE_STEP
  );
};

/**
 * Tells whether an unlabelled number may be something other than a quantity: a
 * size that the design lacks ("size 12, 13"), a design number or fineness mark
 * ("E-301, 302"), or part of a phrase ("deliver in 10 days").
 */
const isAmbiguousQuantity = (
  { text, role, followsOperator, followsWord },
  design,
) =>
  role === null &&
  !followsOperator &&
  (followsWord || /^\d{3}/.test(text) || resemblesSize(text, design.sizes));

const listLabelledReadings = ({ values, isEach }, design) => {
  const defaultSize = design.sizes.length === 1 ? design.sizes[0] : null;
  const readings = listLayouts(values, isEach)
    .filter(({ pairs }) =>
      pairs.every(
        ([size, qty]) =>
          (!size || canBeSize(size)) && (!qty || canBeQuantity(qty)),
      ),
    )
    .map(({ pairs, isConventional }) => ({
      isConventional,
      hasAmbiguousQuantity: pairs.some(
        ([, qty]) => qty && isAmbiguousQuantity(qty, design),
      ),
      items: pairs.map(([size, qty]) => ({
        size: size ? findSize(size.text, design.sizes) : defaultSize,
        qty: qty ? Number(qty.text) * qty.multiplier : null,
      })),
    }));
  return uniqBy(readings, ({ items }) => JSON.stringify(items));
};

// A row of bare numbers that are not all sizes is more likely to hold weights or
// amounts than a list of sizes with a mistake.
const isCorrectable = ({ isConventional, items }) =>
  isConventional && (items.length === 1 || items[0].qty !== null);

const doubleReading = reading => ({
  ...reading,
  items: reading.items.map(({ size, qty }) => ({ size, qty: qty && qty * 2 })),
});

/**
 * Returns the plausible readings of tokenised `details`, as `{items,
 * isConventional, hasAmbiguousQuantity}`. An item is `{size, qty}`, with null
 * for what is not stated. A size that the design lacks appears only when no
 * reading avoids it.
 */
export const listReadings = (details, design) => {
  const readings = listLabelledReadings(details, design);
  const offeredReadings = readings.filter(({ items }) =>
    items.every(({ size }) => size === null || design.sizes.includes(size)),
  );
  const mentionsSize =
    design.sizes.length > 0 ||
    details.values.some(value => value.role === 'size');
  const plausibleReadings =
    offeredReadings.length > 0 || !mentionsSize
      ? offeredReadings
      : readings.filter(isCorrectable).slice(0, 1);
  // An earring design is a pair. For anything else, a pair may be two pieces.
  return details.isInPairs && design.category !== 'earring'
    ? plausibleReadings.flatMap(reading => [reading, doubleReading(reading)])
    : plausibleReadings;
};
