import { createSlice } from '@reduxjs/toolkit';
import { sessionEnded } from '../session/sessionSlice';

const NO_ERRORS = { cart: null, wishlist: null };

export const syncStatusSlice = createSlice({
  name: 'syncStatus',
  initialState: {
    isOnline: true,
    isForeground: true,
    hasStorageFailed: false,
    isReordering: false,
    errorsByQueue: NO_ERRORS,
  },
  reducers: {
    connectivityChanged: (state, { payload: isOnline }) => {
      state.isOnline = isOnline;
    },
    appStateChanged: (state, { payload: isForeground }) => {
      state.isForeground = isForeground;
    },
    storageStatusChanged: (state, { payload: hasStorageFailed }) => {
      state.hasStorageFailed = hasStorageFailed;
    },
    reorderStatusChanged: (state, { payload: isReordering }) => {
      state.isReordering = isReordering;
    },
    syncSettled: (state, { payload: { queueName, error } }) => {
      state.errorsByQueue[queueName] = error;
    },
  },
  extraReducers: builder => {
    builder.addCase(sessionEnded, state => {
      state.errorsByQueue = NO_ERRORS;
    });
  },
});

export const {
  connectivityChanged,
  appStateChanged,
  storageStatusChanged,
  reorderStatusChanged,
  syncSettled,
} = syncStatusSlice.actions;

export const selectIsOnline = state => state.syncStatus.isOnline;
export const selectIsForeground = state => state.syncStatus.isForeground;
export const selectHasStorageFailed = state =>
  state.syncStatus.hasStorageFailed;
export const selectIsReordering = state => state.syncStatus.isReordering;
export const selectSyncError = (state, queueName) =>
  state.syncStatus.errorsByQueue[queueName];
