import { createSlice, original } from '@reduxjs/toolkit';
import isEqual from 'lodash/isEqual';
import { api } from '../../store/api';
import { orderPlaced } from '../checkout/checkoutSlice';
import { batchSettled, editsQueued } from '../sync/editQueueSlice';
import { mergeDesigns, retainDesigns } from '../sync/mergeDesigns';

const setRates = (state, rates) => {
  if (!isEqual(rates, original(state).rates)) {
    state.rates = rates;
  }
};

/**
 * The cart as the server last confirmed it. Screens read it through
 * cartSelectors.js, which applies the queued edits on top.
 */
export const cartSlice = createSlice({
  name: 'cart',
  initialState: { isLoaded: false, lines: [], designsById: {}, rates: [] },
  reducers: {},
  extraReducers: builder => {
    builder
      .addCase(editsQueued, (state, { payload: { queueName, designs } }) => {
        if (queueName === 'cart') {
          state.designsById = mergeDesigns(
            original(state).designsById,
            designs,
          );
        }
      })
      .addCase(batchSettled, (state, { payload }) => {
        const { queueName, response, editedDesignIds } = payload;
        if (queueName !== 'cart' || !response) {
          return;
        }
        state.isLoaded = true;
        state.lines = response.lines.map(({ designId, size, qty, remark }) => ({
          designId,
          size,
          qty,
          remark,
        }));
        state.designsById = retainDesigns(
          mergeDesigns(
            original(state).designsById,
            response.lines.map(line => line.design),
          ),
          [...response.lines.map(line => line.designId), ...editedDesignIds],
        );
        setRates(state, response.rates);
      })
      .addCase(orderPlaced, state => {
        state.lines = [];
      })
      .addMatcher(api.endpoints.listRates.matchFulfilled, (state, action) =>
        setRates(state, action.payload),
      );
  },
});
