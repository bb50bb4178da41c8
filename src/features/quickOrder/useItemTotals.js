import { weakMapMemoize } from '@reduxjs/toolkit';
import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { selectRates } from '../cart/cartSelectors';
import { calculateTotals, priceDesign } from '../pricing/pricing';

// A keystroke changes one item, so the others are not priced again.
const priceItem = weakMapMemoize(priceDesign);

/** Returns the totals of `items` of `{design, qty}` at the last known rates. */
export const useItemTotals = items => {
  const rates = useSelector(selectRates);
  return useMemo(
    () =>
      calculateTotals(
        items.map(({ design, qty }) => priceItem(design, qty, rates)),
      ),
    [items, rates],
  );
};
