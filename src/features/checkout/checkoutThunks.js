import noop from 'lodash/noop';
import uuid from 'react-native-uuid';
import { api, fetchFresh, sendMutation } from '../../store/api';
import { saveState } from '../../store/persistence';
import { isTransientError, OFFLINE_ERROR } from '../../utils/errors';
import { selectIsOnline } from '../sync/syncStatusSlice';
import { syncQueue } from '../sync/syncThunks';
import {
  orderPlaced,
  orderRecovered,
  outcomeCleared,
  selectIdempotencyKey,
  selectOrderNote,
  submissionNotFound,
  submissionStarted,
} from './checkoutSlice';

const STORAGE_ERROR = {
  code: 'storage_failed',
  message: 'The idempotency key could not be stored.',
};

/** Resolves to the order of the stored idempotency key, or to null. */
const recoverOrder = () => async (dispatch, getState) => {
  const idempotencyKey = selectIdempotencyKey(getState());
  if (!idempotencyKey) {
    return null;
  }
  const { items } = await dispatch(
    fetchFresh(api.endpoints.listOrders, { idempotencyKey }),
  );
  if (items.length === 0) {
    dispatch(submissionNotFound());
    return null;
  }
  dispatch(orderRecovered(items[0]));
  dispatch(api.util.invalidateTags(['orders']));
  dispatch(syncQueue('cart')).catch(noop);
  return items[0];
};

/**
 * Asks the server whether an earlier attempt became an order, and resolves to
 * that order or to null. It never sends the order again.
 */
export const checkSubmission =
  () =>
  (dispatch, getState, { taskQueues }) =>
    taskQueues.cart(() => dispatch(recoverOrder()));

const submitOrder =
  (idempotencyKey, revision) => async (dispatch, getState) => {
    // A repeated tap finds the key gone, because the first tap placed the order.
    if (selectIdempotencyKey(getState()) !== idempotencyKey) {
      return;
    }
    dispatch(submissionStarted(idempotencyKey));
    await dispatch(saveState()).catch(() => {
      dispatch(outcomeCleared());
      throw STORAGE_ERROR;
    });
    try {
      const order = await dispatch(
        sendMutation(api.endpoints.placeOrder, {
          'Idempotency-Key': idempotencyKey,
          body: { revision, note: selectOrderNote(getState()).trim() },
        }),
      );
      dispatch(orderPlaced(order));
    } catch (error) {
      const mayExist =
        isTransientError(error) || error.code === 'idempotency_key_reused';
      if (!mayExist) {
        dispatch(outcomeCleared());
        throw error;
      }
      // When this fails too, the outcome stays 'unknown' and is checked later.
      await dispatch(recoverOrder()).catch(noop);
    }
  };

/**
 * Orders the cart of `revision`. Rejects when the order was certainly not
 * placed; otherwise the checkout slice holds its receipt or its outcome.
 */
export const placeOrder =
  revision =>
  async (dispatch, getState, { taskQueues }) => {
    if (!selectIsOnline(getState())) {
      throw OFFLINE_ERROR;
    }
    const idempotencyKey = selectIdempotencyKey(getState()) ?? uuid.v4();
    dispatch(submissionStarted(idempotencyKey));
    await taskQueues.cart(() =>
      dispatch(submitOrder(idempotencyKey, revision)),
    );
  };
