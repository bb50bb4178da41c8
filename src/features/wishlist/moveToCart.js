import differenceBy from 'lodash/differenceBy';
import uniqBy from 'lodash/uniqBy';
import { getOrderableSizes } from '../cart/cartRules';
import { addToCart } from '../cart/cartThunks';
import { selectIsWishlisted, setWishlisted } from './wishlistSlice';

export const needsSizeChoice = design =>
  design.active && design.sizes.length > 1;

/**
 * Returns one piece of each active design in `designs`: of its only size, or
 * of each size chosen in `sizesByDesignId`.
 */
export const createCartItems = (designs, sizesByDesignId) =>
  designs
    .filter(design => design.active)
    .flatMap(design =>
      (needsSizeChoice(design)
        ? (sizesByDesignId[design.id] ?? [])
        : getOrderableSizes(design)
      ).map(size => ({ design, size, qty: 1 })),
    );

/**
 * Adds `items` to the cart and takes their designs off the wishlist, except a
 * design with an item that the cart refused. Returns `{movedDesigns,
 * skippedItems}`.
 */
export const moveToCart = items => (dispatch, getState) => {
  // A second tap repeats the items of designs that the first has moved.
  const wishlistedItems = items.filter(({ design }) =>
    selectIsWishlisted(getState(), design.id),
  );
  const { addedItems, skippedItems } = dispatch(addToCart(wishlistedItems));
  const movedDesigns = uniqBy(
    differenceBy(addedItems, skippedItems, 'design.id'),
    'design.id',
  ).map(item => item.design);
  if (movedDesigns.length > 0) {
    dispatch(setWishlisted(movedDesigns, false));
  }
  return { movedDesigns, skippedItems };
};
