import isEqual from 'lodash/isEqual';
import uniqBy from 'lodash/uniqBy';
import { MAKING_CHARGE_UNITS } from '../../constants';
import { formatCount, formatWeight } from '../../utils/format';
import { getLineKey, getLineName } from '../cart/cartRules';
import { findRatePerGram } from '../pricing/pricing';

const describeChange = (subject, previousText, currentText) =>
  previousText === currentText
    ? []
    : [`${subject} changed from ${previousText} to ${currentText}.`];

const describeRateChanges = (previous, current, formatAmount) =>
  uniqBy(current.lines, 'design.purity').flatMap(({ design: { purity } }) => {
    const previousRate = findRatePerGram(previous.rates, purity);
    const currentRate = findRatePerGram(current.rates, purity);
    if (previousRate === null && currentRate !== null) {
      return [`The ${purity} rate is now ${formatAmount(currentRate)}.`];
    }
    return describeChange(
      `The ${purity} rate`,
      formatAmount(previousRate),
      formatAmount(currentRate),
    );
  });

const describeDesignChanges = (previous, current, formatAmount) => {
  const formattersByLabel = {
    'design number': design => design.designNo,
    purity: design => design.purity,
    'net weight': design => formatWeight(design.netWeight),
    'gross weight': design => formatWeight(design.grossWeight),
    'making charge': design =>
      `${formatAmount(design.makingCharge)} ${MAKING_CHARGE_UNITS[design.makingType]}`,
  };
  const previousDesigns = new Map(
    previous.lines.map(line => [line.designId, line.design]),
  );
  return uniqBy(current.lines, 'designId')
    .filter(line => previousDesigns.has(line.designId))
    .flatMap(({ designId, design }) =>
      Object.entries(formattersByLabel).flatMap(([label, format]) =>
        describeChange(
          `The ${label} of ${design.designNo}`,
          format(previousDesigns.get(designId)),
          format(design),
        ),
      ),
    );
};

const describeLineChange = (previousLine, line) => {
  const name = getLineName(line);
  const pieces = formatCount(line.qty, 'piece');
  if (!previousLine) {
    return [`${name} was added: ${pieces}.`];
  }
  return [
    ...describeChange(name, formatCount(previousLine.qty, 'piece'), pieces),
    ...(previousLine.remark === line.remark
      ? []
      : [`The remark on ${name} changed.`]),
  ];
};

const describeLineChanges = (previous, current) => {
  const previousLines = new Map(
    previous.lines.map(line => [getLineKey(line), line]),
  );
  const currentKeys = new Set(current.lines.map(getLineKey));
  return [
    ...current.lines.flatMap(line =>
      describeLineChange(previousLines.get(getLineKey(line)), line),
    ),
    ...previous.lines
      .filter(line => !currentKeys.has(getLineKey(line)))
      .map(line => `${getLineName(line)} is no longer in the cart.`),
  ];
};

const describeBuyerChanges = (previous, current) =>
  previous.buyer && !isEqual(previous.buyer, current.buyer)
    ? ['Your contact details changed.']
    : [];

/**
 * Returns one sentence for each difference between the cart that the buyer
 * saw and the current one. Each is `{lines, rates, buyer?}`.
 */
export const describeCartChanges = (previous, current, formatAmount) => [
  ...describeRateChanges(previous, current, formatAmount),
  ...describeDesignChanges(previous, current, formatAmount),
  ...describeLineChanges(previous, current),
  ...describeBuyerChanges(previous, current),
];
