import { createSelector, createSlice, original } from '@reduxjs/toolkit';
import findLast from 'lodash/findLast';
import groupBy from 'lodash/groupBy';
import uniqBy from 'lodash/uniqBy';
import uuid from 'react-native-uuid';

/**
 * @typedef {object} QueuedEdit
 * @property {string} key The cart line or wishlist item that the edit sets.
 * @property {string} label Its name in a notice, such as "R-101 size 14".
 * @property {boolean} isSent Whether the server may have received the edit.
 * @property {object} body The edit as the API takes it.
 */

/** Returns `edit` as the successor of `previousEdits`, the queued edits of its key. */
const linkEdit = (edit, previousEdits = []) => ({
  ...edit,
  body: {
    ...edit.body,
    followsEditId: findLast(previousEdits, 'isSent')?.body.editId,
    // The previous edit may never apply: an unsent one is replaced, and a sent
    // one may be superseded.
    remark: edit.body.isRemoved
      ? undefined
      : (edit.body.remark ?? previousEdits.at(-1)?.body.remark),
  },
});

/**
 * `newEdits` have distinct keys. Each replaces an unsent edit of its key. A sent
 * one stays until it is acknowledged: repeating it tells the server its id, so a
 * copy that is still on its way cannot overwrite the newer edit.
 */
const appendEdits = (edits, newEdits) => {
  const editsByKey = groupBy(edits, 'key');
  const newKeys = new Set(newEdits.map(edit => edit.key));
  return [
    ...edits.filter(edit => edit.isSent || !newKeys.has(edit.key)),
    ...newEdits.map(edit => linkEdit(edit, editsByKey[edit.key])),
  ];
};

/** A rejection matters only if the buyer has not edited the same key since. */
const createNotices = (edits, rejectedEdits) => {
  const codesByEditId = new Map(
    rejectedEdits.map(({ editId, code }) => [editId, code]),
  );
  const latestEdits = new Map(edits.map(edit => [edit.key, edit]));
  return [...latestEdits.values()]
    .filter(edit => codesByEditId.has(edit.body.editId))
    .map(({ label, body }) => ({
      label,
      editId: body.editId,
      code: codesByEditId.get(body.editId),
    }));
};

export const editQueueSlice = createSlice({
  name: 'editQueue',
  initialState: { cart: [], wishlist: [], notices: [] },
  reducers: {
    /** Takes `{queueName, edits: [{key, label, body}], designs}`. */
    editsQueued: {
      prepare: ({ edits, ...payload }) => ({
        payload: {
          ...payload,
          edits: edits.map(edit => ({
            ...edit,
            isSent: false,
            body: {
              ...edit.body,
              editId: uuid.v4(),
              editedAt: new Date().toISOString(),
            },
          })),
        },
      }),
      reducer: (state, { payload: { queueName, edits } }) => {
        state[queueName] = appendEdits(original(state)[queueName], edits);
      },
    },

    batchSent: (state, { payload: { queueName, editCount } }) => {
      state[queueName].slice(0, editCount).forEach(edit => {
        edit.isSent = true;
      });
    },

    /** The cart and wishlist slices take `response` as their confirmed state. */
    batchSettled: (state, { payload }) => {
      const { queueName, editIds, rejectedEdits } = payload;
      const edits = original(state)[queueName];
      const settledIds = new Set(editIds);
      state.notices.push(
        ...createNotices(edits, rejectedEdits).map(notice => ({
          ...notice,
          queueName,
        })),
      );
      if (settledIds.size > 0) {
        state[queueName] = edits.filter(
          edit => !settledIds.has(edit.body.editId),
        );
      }
    },

    noticesDismissed: (state, { payload: queueName }) => {
      state.notices = state.notices.filter(
        notice => notice.queueName !== queueName,
      );
    },
  },
});

export const { editsQueued, batchSent, batchSettled, noticesDismissed } =
  editQueueSlice.actions;

export const selectQueuedEdits = (state, queueName) =>
  state.editQueue[queueName];

export const selectNotices = state => state.editQueue.notices;

export const selectUnsyncedCount = createSelector(
  [state => state.editQueue.cart, state => state.editQueue.wishlist],
  (cartEdits, wishlistEdits) =>
    uniqBy(cartEdits, 'key').length + uniqBy(wishlistEdits, 'key').length,
);
