import sumBy from 'lodash/sumBy';
import uniqBy from 'lodash/uniqBy';
import { api, fetchFresh, sendMutation } from '../../store/api';
import { formatLineName } from '../../utils/format';
import {
  reorderStatusChanged,
  selectIsReordering,
} from '../sync/syncStatusSlice';
import { addToCart, prepareCart } from './cartThunks';

const fetchDesignOrNull = designId => dispatch =>
  dispatch(fetchFresh(api.endpoints.getDesign, { designId })).catch(error => {
    if (error.status !== 404) {
      throw error;
    }
    return null;
  });

/** Resolves to a map from each line's design id to today's design, or to null. */
const fetchCurrentDesigns = orderLines => async dispatch => {
  const lines = uniqBy(orderLines, 'designId');
  const results = await dispatch(
    sendMutation(api.endpoints.lookupDesigns, {
      body: { codes: lines.map(line => line.designNo) },
    }),
  );
  // A number may have been changed, or given to another design, since the order.
  const entries = lines.map(async ({ designId }, index) => [
    designId,
    results[index].design?.id === designId
      ? results[index].design
      : await dispatch(fetchDesignOrNull(designId)),
  ]);
  return new Map(await Promise.all(entries));
};

const addOrderToCart = orderId => async dispatch => {
  const [order] = await Promise.all([
    dispatch(fetchFresh(api.endpoints.getOrder, { orderId })),
    dispatch(prepareCart()),
  ]);
  const designsById = await dispatch(fetchCurrentDesigns(order.lines));
  const { addedItems, skippedItems } = dispatch(
    addToCart(
      order.lines.map(line => ({
        ...line,
        design: designsById.get(line.designId),
      })),
    ),
  );
  return {
    orderNo: order.orderNo,
    addedPieceCount: sumBy(addedItems, 'qty'),
    skippedLines: skippedItems.map(item => ({
      name: formatLineName(item),
      errorCode: item.errorCode,
    })),
  };
};

/**
 * Adds the lines of the order `orderId` to the server's current cart, and
 * resolves to `{orderNo, addedPieceCount, skippedLines: [{name, errorCode}]}`.
 * While another reorder is pending, it adds nothing and resolves to null.
 */
export const reorder = orderId => async (dispatch, getState) => {
  if (selectIsReordering(getState())) {
    return null;
  }
  dispatch(reorderStatusChanged(true));
  try {
    return await dispatch(addOrderToCart(orderId));
  } finally {
    dispatch(reorderStatusChanged(false));
  }
};
