import { formatLineName } from '../../utils/format';

export const MAX_QTY = 999;
export const MAX_LINE_COUNT = 500;
export const MAX_REMARK_LENGTH = 200;

export const getLineKey = ({ designId, size }) =>
  size === null ? designId : `${designId}/${size}`;

export const getLineName = ({ design, size }) =>
  formatLineName({ designNo: design.designNo, size });

/** Returns the sizes that can be ordered; null stands for "one size". */
export const getOrderableSizes = design =>
  design.sizes.length > 0 ? design.sizes : [null];

/** Returns why `size` of `design` cannot be added to a cart, or null. */
export const getAvailabilityErrorCode = (design, size) => {
  if (!design?.active) {
    return 'design_inactive';
  }
  return getOrderableSizes(design).includes(size) ? null : 'size_unavailable';
};

export const LINE_ERROR_MESSAGES = {
  design_inactive: 'No longer available',
  size_unavailable: 'This size is no longer available',
  rate_missing: 'No rate yet; ask your supplier',
  qty_limit: `More than ${MAX_QTY} pieces in one size`,
  remark_limit: 'Its remark does not fit beside the one in the cart',
  cart_full: `The cart holds at most ${MAX_LINE_COUNT} lines`,
};
