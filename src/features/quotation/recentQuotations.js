import takeWhile from 'lodash/takeWhile';
import uniqBy from 'lodash/uniqBy';
import {
  preferencesChanged,
  selectPreference,
} from '../preferences/preferencesSlice';

export const MAX_QUOTATION_COUNT = 20;
// Keeps the stored record under 1 MB.
const MAX_STORED_LINE_COUNT = 1500;

const NO_QUOTATIONS = [];

export const selectRecentQuotations = state =>
  selectPreference(state, 'recentQuotations') ?? NO_QUOTATIONS;

export const selectQuotation = (state, quoteNo) =>
  selectRecentQuotations(state).find(
    quotation => quotation.quoteNo === quoteNo,
  );

const updateQuotations = update => (dispatch, getState) =>
  dispatch(
    preferencesChanged({
      recentQuotations: update(selectRecentQuotations(getState())),
    }),
  );

/** Puts `quotation` first in the recent ones, and evicts the oldest. */
export const keepQuotation = quotation =>
  updateQuotations(quotations => {
    let lineCount = 0;
    return takeWhile(
      uniqBy([quotation, ...quotations], 'quoteNo'),
      ({ snapshot }, index) => {
        lineCount += snapshot.length;
        return (
          index < MAX_QUOTATION_COUNT && lineCount <= MAX_STORED_LINE_COUNT
        );
      },
    );
  });

export const deleteQuotation = quoteNo =>
  updateQuotations(quotations =>
    quotations.filter(quotation => quotation.quoteNo !== quoteNo),
  );
