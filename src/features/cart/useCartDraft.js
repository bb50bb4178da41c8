import union from 'lodash/union';
import uniq from 'lodash/uniq';
import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { calculateTotals, priceDesign } from '../pricing/pricing';
import {
  getAvailabilityErrorCode,
  getOrderableSizes,
  MAX_LINE_COUNT,
} from './cartRules';
import {
  selectCartLineCount,
  selectDesignLines,
  selectRates,
} from './cartSelectors';
import { setCartLines } from './cartThunks';

/**
 * The add-to-cart sheet's unsaved quantities and remark for `design`. What the
 * buyer has not touched follows the cart, so saving never undoes a change that
 * arrived from another phone meanwhile.
 */
export const useCartDraft = design => {
  const dispatch = useDispatch();
  const rates = useSelector(selectRates);
  const cartLines = useSelector(state => selectDesignLines(state, design.id));
  const cartLineCount = useSelector(selectCartLineCount);
  const [isInCart] = useState(cartLines.length > 0);
  // A design with one size starts at one piece, which saves a tap.
  const [editedQtys, setEditedQtys] = useState(
    () =>
      new Map(
        isInCart || design.sizes.length > 1
          ? []
          : [[getOrderableSizes(design)[0], 1]],
      ),
  );
  const [editedRemark, setEditedRemark] = useState(null);
  const [isDirty, setIsDirty] = useState(false);

  const cartRemarks = uniq(cartLines.map(line => line.remark).filter(Boolean));
  const remark = editedRemark ?? cartRemarks[0] ?? '';
  const sizes = union(
    getOrderableSizes(design),
    cartLines.map(line => line.size),
  );
  const lines = sizes.map(size => {
    const cartLine = cartLines.find(line => line.size === size);
    const qty = editedQtys.get(size) ?? cartLine?.qty ?? 0;
    return {
      ...priceDesign(design, qty, rates),
      design,
      size,
      remark: editedRemark?.trim() ?? cartLine?.remark ?? remark,
      errorCode: getAvailabilityErrorCode(design, size),
    };
  });
  const draftLineCount = lines.filter(line => line.qty > 0).length;

  return {
    lines,
    remark,
    isInCart,
    isDirty,
    cartLines,
    hasMixedRemarks: cartRemarks.length > 1,
    totals: calculateTotals(lines),
    isCartFull:
      cartLineCount - cartLines.length + draftLineCount > MAX_LINE_COUNT,
    changeQty: (size, qty) => {
      setEditedQtys(qtys => new Map(qtys).set(size, qty));
      setIsDirty(true);
    },
    changeRemark: text => {
      setEditedRemark(text);
      setIsDirty(true);
    },
    save: () => dispatch(setCartLines(lines)),
  };
};
