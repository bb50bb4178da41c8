import { createSlice } from '@reduxjs/toolkit';

/**
 * Values that belong to the account on this phone alone. Each key is stored as
 * one record, which has to stay under 1 MB of JSON.
 */
export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState: { isShowroomMode: false },
  reducers: {
    /** Payload: an object of the keys to change. */
    preferencesChanged: (state, { payload }) => {
      Object.assign(state, payload);
    },
  },
});

export const { preferencesChanged } = preferencesSlice.actions;

export const selectPreference = (state, key) => state.preferences[key];
export const selectIsShowroomMode = state => state.preferences.isShowroomMode;
