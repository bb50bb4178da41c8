import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import groupBy from 'lodash/groupBy';
import mapValues from 'lodash/mapValues';
import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';
import { shallowEqual } from 'react-redux';
import { calculateTotals, priceDesign } from '../pricing/pricing';
import { getAvailabilityErrorCode, getLineKey } from './cartRules';

const NO_LINES = [];

// Memoised so that a line keeps its reference until one of its values changes.
const createLine = weakMapMemoize((design, rates, size, qty, remark) => {
  const price = priceDesign(design, qty, rates);
  return {
    ...price,
    key: getLineKey({ designId: design.id, size }),
    designId: design.id,
    design,
    size,
    remark,
    errorCode:
      getAvailabilityErrorCode(design, size) ??
      (price.lineAmount === null ? 'rate_missing' : null),
  };
});

const applyEdits = (confirmedLines, edits) => {
  const linesByKey = new Map(
    confirmedLines.map(line => [getLineKey(line), line]),
  );
  for (const { key, body } of edits) {
    if (body.isRemoved) {
      linesByKey.delete(key);
    } else {
      const remark = body.remark ?? linesByKey.get(key)?.remark ?? '';
      linesByKey.set(key, { ...body, remark });
    }
  }
  return [...linesByKey.values()];
};

export const selectRates = state => state.cart.rates;
export const selectIsCartLoaded = state => state.cart.isLoaded;
export const selectHasConfirmedLines = state => state.cart.lines.length > 0;

/**
 * The lines that the server holds or may hold, which another phone may have
 * ordered. A queued edit keeps its line here after a response has dropped it.
 */
export const selectExistingLineKeys = createSelector(
  [state => state.cart.lines, state => state.editQueue.cart],
  (confirmedLines, edits) =>
    new Set([
      ...confirmedLines.map(getLineKey),
      ...edits
        .filter(
          ({ isSent, body }) =>
            body.isExistingLine || (isSent && !body.isRemoved),
        )
        .map(edit => edit.key),
    ]),
);

/** The confirmed lines with the queued edits applied, at the last known rates. */
export const selectCartLines = createSelector(
  [
    state => state.cart.lines,
    state => state.editQueue.cart,
    state => state.cart.designsById,
    selectRates,
  ],
  (confirmedLines, edits, designsById, rates) =>
    applyEdits(confirmedLines, edits).map(({ designId, size, qty, remark }) =>
      createLine(designsById[designId], rates, size, qty, remark),
    ),
);

export const selectCartLinesByKey = createSelector(
  [selectCartLines],
  lines => new Map(lines.map(line => [line.key, line])),
);

/** Groups lines by design id, each group in the order of the design's sizes. */
export const groupLinesByDesign = lines =>
  mapValues(groupBy(lines, 'designId'), designLines =>
    sortBy(designLines, line => line.design.sizes.indexOf(line.size)),
  );

const selectLinesByDesignId = createSelector(
  [selectCartLines],
  groupLinesByDesign,
);

export const selectDesignLines = (state, designId) =>
  selectLinesByDesignId(state)[designId] ?? NO_LINES;

export const selectDesignPieceCount = (state, designId) =>
  sumBy(selectDesignLines(state, designId), 'qty');

export const selectCartDesignIds = createSelector(
  [selectLinesByDesignId],
  linesByDesignId => Object.keys(linesByDesignId),
  { memoizeOptions: { resultEqualityCheck: shallowEqual } },
);

export const selectCartLineCount = state => selectCartLines(state).length;

export const selectCartTotals = createSelector(
  [selectCartLines],
  calculateTotals,
  { memoizeOptions: { resultEqualityCheck: shallowEqual } },
);

export const selectInvalidLines = createSelector(
  [selectCartLines],
  lines => lines.filter(line => line.errorCode),
  { memoizeOptions: { resultEqualityCheck: shallowEqual } },
);
