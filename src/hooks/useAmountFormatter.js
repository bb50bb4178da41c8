import { useCallback } from 'react';
import { useSelector } from 'react-redux';
import { selectIsShowroomMode } from '../features/preferences/preferencesSlice';
import { getCacheKey, selectCachedResponse } from '../store/responseCacheSlice';
import { DEFAULT_CURRENCY, formatAmount } from '../utils/format';

const HIDDEN_AMOUNT = 'Hidden';
const MISSING_AMOUNT = 'Price on request';

const SUPPLIER_CACHE_KEY = getCacheKey('getSupplier');

export const selectCurrency = state =>
  selectCachedResponse(state, SUPPLIER_CACHE_KEY)?.currency ?? DEFAULT_CURRENCY;

/**
 * Returns the function that every screen prints trade amounts with. It hides
 * them in showroom mode. `currency` defaults to the supplier's; an order passes
 * its own.
 */
export const useAmountFormatter = currency => {
  const supplierCurrency = useSelector(selectCurrency);
  const isShowroomMode = useSelector(selectIsShowroomMode);
  return useCallback(
    amount => {
      if (amount === null) {
        return MISSING_AMOUNT;
      }
      return isShowroomMode
        ? HIDDEN_AMOUNT
        : formatAmount(amount, currency ?? supplierCurrency);
    },
    [currency, isShowroomMode, supplierCurrency],
  );
};
