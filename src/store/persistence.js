import pick from 'lodash/pick';
import { shallowEqual } from 'react-redux';
import {
  selectHasStorageFailed,
  storageStatusChanged,
} from '../features/sync/syncStatusSlice';

// Changing the shape of one of these slices needs a new STORAGE_FORMAT_VERSION
// and a migration.
const PERSISTED_SLICE_NAMES = [
  'session',
  'cart',
  'wishlist',
  'editQueue',
  'checkout',
  'preferences',
  'responseCache',
];

const selectPersistedState = state => pick(state, PERSISTED_SLICE_NAMES);

/** Resolves once the current state is on disk, and rejects if the write fails. */
export const saveState =
  () =>
  (dispatch, getState, { accountStorage }) =>
    accountStorage.saveState(
      getState().session.user.id,
      selectPersistedState(getState()),
    );

/**
 * Saves the signed-in account's state after every change to it. The actions of
 * one synchronous run are one write, so a killed app keeps all or none of them.
 */
export const persistStore = store => {
  let previousState = null;

  const reportStatus = hasStorageFailed => {
    if (hasStorageFailed !== selectHasStorageFailed(store.getState())) {
      store.dispatch(storageStatusChanged(hasStorageFailed));
    }
  };

  const saveChanges = () => {
    const state = selectPersistedState(store.getState());
    if (!state.session.user || shallowEqual(state, previousState)) {
      return;
    }
    previousState = state;
    store.dispatch(saveState()).then(
      () => reportStatus(false),
      () => reportStatus(true),
    );
  };

  store.subscribe(() => Promise.resolve().then(saveChanges));
};
