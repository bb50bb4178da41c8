import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { selectRates } from '../cart/cartSelectors';
import { calculateTotals, priceDesign } from '../pricing/pricing';

/** Returns the totals of `items` of `{design, qty}` at the last known rates. */
export const useItemTotals = items => {
  const rates = useSelector(selectRates);
  return useMemo(
    () =>
      calculateTotals(
        items.map(({ design, qty }) => priceDesign(design, qty, rates)),
      ),
    [items, rates],
  );
};
