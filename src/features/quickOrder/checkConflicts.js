import sumBy from 'lodash/sumBy';
import { getLineKey, MAX_LINE_COUNT, MAX_QTY } from '../cart/cartRules';
import { createChoice, createQuestion } from './questions';
import { REPEAT_MARKERS } from './vocabulary';

/** Returns the cart lines that adding `row` to `linesByKey` would give. */
const previewLines = (row, linesByKey) => {
  const rowLines = new Map();
  row.items.forEach(({ size, qty }) => {
    const key = getLineKey({ designId: row.design.id, size });
    const line = rowLines.get(key) ?? linesByKey.get(key);
    rowLines.set(key, {
      key,
      qty: (line?.qty ?? 0) + qty,
      remark: line?.remark || row.remark,
      isListed: true,
    });
  });
  return [...rowLines.values()];
};

const findConflict = (row, rowLines, linesByKey) => {
  const isRepeated =
    row.repeatMarker === REPEAT_MARKERS.unconfirmed ||
    rowLines.length < row.items.length ||
    rowLines.some(({ key }) => linesByKey.get(key)?.isListed);
  if (isRepeated && row.repeatMarker !== REPEAT_MARKERS.confirmed) {
    return createQuestion('duplicate', 'Listed twice', [
      { label: 'Remove this line', text: '' },
      createChoice('Order both', row, {
        repeatMarker: REPEAT_MARKERS.confirmed,
      }),
    ]);
  }
  const otherRemark = rowLines.find(line => line.remark !== row.remark)?.remark;
  if (row.remark && otherRemark) {
    return createQuestion('remark', `Already has the remark “${otherRemark}”`, [
      createChoice('Keep that remark', row, { remark: '' }),
    ]);
  }
  if (rowLines.some(({ qty }) => qty > MAX_QTY)) {
    return createQuestion(
      'limit',
      `Your cart would hold more than ${MAX_QTY} in one size`,
    );
  }
  const newLines = rowLines.filter(({ key }) => !linesByKey.has(key));
  return linesByKey.size + newLines.length > MAX_LINE_COUNT
    ? createQuestion('limit', `A cart holds at most ${MAX_LINE_COUNT} lines`)
    : null;
};

/**
 * Turns a ready row into a question when it repeats an earlier design and size,
 * or does not fit the cart. Ready rows gain `cartQty`, the pieces of their
 * design and sizes that the cart already holds.
 */
export const checkConflicts = (rows, cartLinesByKey) => {
  const linesByKey = new Map(cartLinesByKey);
  return rows.map(row => {
    if (row.status !== 'ready') {
      return row;
    }
    const rowLines = previewLines(row, linesByKey);
    const question = findConflict(row, rowLines, linesByKey);
    if (question) {
      return { ...row, status: 'question', question };
    }
    rowLines.forEach(line => linesByKey.set(line.key, line));
    return {
      ...row,
      cartQty: sumBy(rowLines, ({ key }) => cartLinesByKey.get(key)?.qty ?? 0),
    };
  });
};
