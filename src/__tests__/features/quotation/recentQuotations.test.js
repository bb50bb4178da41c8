import { configureStore } from '@reduxjs/toolkit';
import times from 'lodash/times';
import { preferencesSlice } from '../../../features/preferences/preferencesSlice';
import {
  keepQuotation,
  MAX_QUOTATION_COUNT,
  selectRecentQuotations,
} from '../../../features/quotation/recentQuotations';

const keepAll = (quoteNos, lineCount = 1) => {
  const store = configureStore({
    reducer: { preferences: preferencesSlice.reducer },
  });
  quoteNos.forEach(quoteNo =>
    store.dispatch(keepQuotation({ quoteNo, snapshot: times(lineCount) })),
  );
  return selectRecentQuotations(store.getState()).map(({ quoteNo }) => quoteNo);
};

test('a quotation shared again is listed once, first', () => {
  expect(keepAll(['A', 'B', 'A'])).toEqual(['A', 'B']);
});

test('the oldest quotation is evicted beyond the maximum count', () => {
  const quoteNos = times(MAX_QUOTATION_COUNT + 1, String);

  expect(keepAll(quoteNos)).toEqual(quoteNos.slice(1).reverse());
});

test('long quotations are evicted sooner', () => {
  expect(keepAll(['A', 'B', 'C', 'D'], 500)).toEqual(['D', 'C', 'B']);
});
