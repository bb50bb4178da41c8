import { MAX_LINE_COUNT } from '../cart/cartRules';

const REASONS_BY_CODE = {
  superseded: 'it was changed or ordered on another phone since',
  design_not_found: 'it is no longer available',
  design_inactive: 'it is no longer available',
  size_required: 'it now needs a size',
  size_unavailable: 'that size is no longer available',
  wishlist_full: 'your wishlist is full',
  cart_full: `the cart holds at most ${MAX_LINE_COUNT} lines`,
};

/** Explains to the buyer why the server did not take an edit. */
export const describeNotice = ({ label, code }) =>
  `Your change to ${label} was not saved: ${
    REASONS_BY_CODE[code] ?? 'the server could not accept it'
  }.`;
