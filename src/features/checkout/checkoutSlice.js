import { createSlice } from '@reduxjs/toolkit';

export const MAX_NOTE_LENGTH = 500;

const initialState = {
  note: '',
  // Kept until an order exists for it. Every attempt until then shares it, so
  // an attempt that reaches the server late cannot make a second order.
  idempotencyKey: null,
  // null, 'unknown' (sent, no answer yet) or 'notPlaced' (the server has none).
  outcome: null,
  // `{order, isRecovered}` until the Order placed screen has been shown.
  receipt: null,
};

export const checkoutSlice = createSlice({
  name: 'checkout',
  initialState,
  reducers: {
    noteChanged: (state, { payload: note }) => {
      state.note = note;
    },
    submissionStarted: (state, { payload: idempotencyKey }) => {
      state.idempotencyKey = idempotencyKey;
      state.outcome = 'unknown';
    },
    submissionNotFound: state => {
      if (state.outcome === 'unknown') {
        state.outcome = 'notPlaced';
      }
    },
    outcomeCleared: state => {
      state.outcome = null;
    },
    orderPlaced: (state, { payload: order }) => ({
      ...initialState,
      receipt: { order, isRecovered: false },
    }),
    orderRecovered: (state, { payload: order }) => ({
      ...initialState,
      receipt: { order, isRecovered: true },
    }),
    receiptShown: state => {
      state.receipt = null;
    },
  },
});

export const {
  noteChanged,
  submissionStarted,
  submissionNotFound,
  outcomeCleared,
  orderPlaced,
  orderRecovered,
  receiptShown,
} = checkoutSlice.actions;

export const selectOrderNote = state => state.checkout.note;
export const selectIdempotencyKey = state => state.checkout.idempotencyKey;
export const selectSubmissionOutcome = state => state.checkout.outcome;
export const selectReceipt = state => state.checkout.receipt;
