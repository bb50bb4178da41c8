import { createSelector } from '@reduxjs/toolkit';
import orderBy from 'lodash/orderBy';
import sortBy from 'lodash/sortBy';
import { selectResponseCache } from '../../store/responseCacheSlice';

const SORT_ORDERS = {
  newest: [design => Date.parse(design.createdAt), 'desc'],
  weightAsc: ['netWeight', 'asc'],
  weightDesc: ['netWeight', 'desc'],
};

const extractDesigns = ({ endpointName, data }) => {
  switch (endpointName) {
    case 'getDesign':
      return [data];
    case 'listDesigns':
      return data.items;
    case 'listDesignsPages':
      return data.pages.flatMap(page => page.items);
    default:
      return [];
  }
};

/**
 * Every design stored on this phone. The latest response wins, except over the
 * cart and the wishlist, whose responses alone include inactive designs.
 */
const selectCachedDesignsById = createSelector(
  [
    selectResponseCache,
    state => state.cart.designsById,
    state => state.wishlist.designsById,
  ],
  (responseCache, cartDesignsById, wishlistDesignsById) => {
    const designs = sortBy(Object.values(responseCache), 'storedAt').flatMap(
      extractDesigns,
    );
    return {
      ...Object.fromEntries(designs.map(design => [design.id, design])),
      ...cartDesignsById,
      ...wishlistDesignsById,
    };
  },
);

export const selectCachedDesign = (state, designId) =>
  selectCachedDesignsById(state)[designId];

export const selectActiveCachedDesigns = createSelector(
  [selectCachedDesignsById],
  designsById => Object.values(designsById).filter(design => design.active),
);

/** Applies the filters and the sort of `GET /designs` to `designs`. */
export const filterDesigns = (
  designs,
  { collectionId, category, purity, isNewArrival, sort },
) =>
  orderBy(
    designs.filter(
      design =>
        (!collectionId || design.collectionIds.includes(collectionId)) &&
        (!category || design.category === category) &&
        (!purity || design.purity === purity) &&
        (!isNewArrival || design.isNewArrival),
    ),
    ...SORT_ORDERS[sort],
  );
