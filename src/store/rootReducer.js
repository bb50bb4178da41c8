import { combineSlices } from '@reduxjs/toolkit';
import mapValues from 'lodash/mapValues';
import { cartSlice } from '../features/cart/cartSlice';
import { checkoutSlice } from '../features/checkout/checkoutSlice';
import { preferencesSlice } from '../features/preferences/preferencesSlice';
import {
  sessionEnded,
  sessionSlice,
  sessionStarted,
} from '../features/session/sessionSlice';
import { editQueueSlice } from '../features/sync/editQueueSlice';
import { syncStatusSlice } from '../features/sync/syncStatusSlice';
import { wishlistSlice } from '../features/wishlist/wishlistSlice';
import { api } from './api';
import { responseCacheSlice } from './responseCacheSlice';

const combinedReducer = combineSlices(
  api,
  cartSlice,
  checkoutSlice,
  editQueueSlice,
  preferencesSlice,
  responseCacheSlice,
  sessionSlice,
  syncStatusSlice,
  wishlistSlice,
);

/** Starts from an empty state whenever the account changes. */
export const rootReducer = (state, action) => {
  if (!sessionStarted.match(action) && !sessionEnded.match(action)) {
    return combinedReducer(state, action);
  }
  const emptyState = combinedReducer(
    { api: state.api, syncStatus: state.syncStatus },
    action,
  );
  const storedState = action.payload.storedState ?? {};
  return {
    ...emptyState,
    ...mapValues(storedState, (slice, name) => ({
      ...emptyState[name],
      ...slice,
    })),
  };
};
