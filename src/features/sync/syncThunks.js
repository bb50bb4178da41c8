import { api, fetchFresh, sendMutation } from '../../store/api';
import { batchSent, batchSettled, selectQueuedEdits } from './editQueueSlice';
import { syncSettled } from './syncStatusSlice';

const MAX_BATCH_SIZE = 500;

const ENDPOINTS_BY_QUEUE = {
  cart: { read: api.endpoints.getCart, edit: api.endpoints.editCart },
  wishlist: {
    read: api.endpoints.getWishlist,
    edit: api.endpoints.editWishlist,
  },
};

const isMalformedBatchError = error => [413, 422].includes(error.status);

const settleBatch = payload => (dispatch, getState) => {
  const editedDesignIds = selectQueuedEdits(getState(), payload.queueName).map(
    edit => edit.body.designId,
  );
  dispatch(batchSettled({ ...payload, editedDesignIds }));
};

const sendBatch = (queueName, edits) => async dispatch => {
  const editIds = edits.map(edit => edit.body.editId);
  dispatch(batchSent({ queueName, editCount: edits.length }));
  try {
    const response = await dispatch(
      sendMutation(ENDPOINTS_BY_QUEUE[queueName].edit, {
        body: {
          sentAt: new Date().toISOString(),
          edits: edits.map(edit => edit.body),
        },
      }),
    );
    const { rejectedEdits } = response;
    dispatch(settleBatch({ queueName, editIds, rejectedEdits, response }));
    return response;
  } catch (error) {
    if (!isMalformedBatchError(error)) {
      throw error;
    }
  }
  // Only the malformed edit is dropped: the halves are sent on their own.
  if (edits.length > 1) {
    const middleIndex = Math.ceil(edits.length / 2);
    await dispatch(sendBatch(queueName, edits.slice(0, middleIndex)));
    return dispatch(sendBatch(queueName, edits.slice(middleIndex)));
  }
  const rejectedEdits = [{ editId: editIds[0], code: 'malformed' }];
  dispatch(settleBatch({ queueName, editIds, rejectedEdits }));
  return null;
};

/** Resolves to the last response, or to null when there was none. */
const sendQueuedEdits = queueName => async (dispatch, getState) => {
  let response = null;
  while (selectQueuedEdits(getState(), queueName).length > 0) {
    const edits = selectQueuedEdits(getState(), queueName);
    response = await dispatch(
      sendBatch(queueName, edits.slice(0, MAX_BATCH_SIZE)),
    );
  }
  return response;
};

const fetchConfirmedState = queueName => async dispatch => {
  const response = await dispatch(
    fetchFresh(ENDPOINTS_BY_QUEUE[queueName].read),
  );
  dispatch(
    settleBatch({ queueName, editIds: [], rejectedEdits: [], response }),
  );
  return response;
};

const runSyncTask =
  (queueName, task) =>
  (dispatch, getState, { taskQueues }) =>
    taskQueues[queueName](async () => {
      try {
        const result = await task(dispatch);
        dispatch(syncSettled({ queueName, error: null }));
        return result;
      } catch (error) {
        dispatch(syncSettled({ queueName, error }));
        throw error;
      }
    });

/** Sends the queued edits of 'cart' or 'wishlist'. Rejects with the API error. */
export const flushQueue = queueName =>
  runSyncTask(queueName, dispatch => dispatch(sendQueuedEdits(queueName)));

/** Like `flushQueue`, and always resolves to the server's current state. */
export const syncQueue = queueName =>
  runSyncTask(
    queueName,
    async dispatch =>
      (await dispatch(sendQueuedEdits(queueName))) ??
      dispatch(fetchConfirmedState(queueName)),
  );
