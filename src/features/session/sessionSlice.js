import { createSlice, isAnyOf } from '@reduxjs/toolkit';
import { api } from '../../store/api';

export const sessionSlice = createSlice({
  name: 'session',
  initialState: { user: null, signOutReason: null },
  reducers: {
    /** Payload: `{user, storedState?}`. The root reducer applies `storedState`. */
    sessionStarted: (state, { payload }) => {
      state.user = payload.user;
    },
    /** Payload: `{reason}`, one of null, 'expired', 'disabled' and 'deleted'. */
    sessionEnded: (state, { payload }) => {
      state.signOutReason = payload.reason;
    },
    signOutReasonCleared: state => {
      state.signOutReason = null;
    },
    userUpdated: (state, { payload: changes }) => {
      Object.assign(state.user, changes);
    },
  },
  extraReducers: builder => {
    builder.addMatcher(
      isAnyOf(
        api.endpoints.getMe.matchFulfilled,
        api.endpoints.updateMe.matchFulfilled,
      ),
      (state, { payload: user }) => {
        if (user.id === state.user?.id) {
          state.user = user;
        }
      },
    );
  },
});

export const {
  sessionStarted,
  sessionEnded,
  signOutReasonCleared,
  userUpdated,
} = sessionSlice.actions;

export const selectUser = state => state.session.user;
export const selectIsAdmin = state => state.session.user?.role === 'admin';
export const selectSignOutReason = state => state.session.signOutReason;
