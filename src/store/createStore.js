import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { configureStore } from '@reduxjs/toolkit';
import { endSession } from '../features/session/sessionThunks';
import { selectIsOnline } from '../features/sync/syncStatusSlice';
import { createHttpClient } from '../services/httpClient';
import { createTaskQueue } from '../utils/createTaskQueue';
import { createAccountStorage } from './accountStorage';
import { api } from './api';
import { persistStore } from './persistence';
import { rootReducer } from './rootReducer';

export const STORAGE_NAME = 'karatline';

export const createStore = ({ platform, apiUrl }) => {
  const httpClient = createHttpClient({
    apiUrl,
    tokenStorage: platform.tokenStorage,
    isOnline: () => selectIsOnline(store.getState()),
    onSessionRejected: error =>
      store.dispatch(
        endSession(error.code === 'account_disabled' ? 'disabled' : 'expired'),
      ),
  });
  const extraArgument = {
    platform,
    httpClient,
    accountStorage: createAccountStorage(createAsyncStorage(STORAGE_NAME)),
    // Requests for one resource run one at a time, so responses arrive in order.
    taskQueues: {
      session: createTaskQueue(),
      cart: createTaskQueue(),
      wishlist: createTaskQueue(),
    },
  };
  const store = configureStore({
    reducer: rootReducer,
    devTools: __DEV__,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument },
        // Both checks walk the whole state on every action, and uploads carry files.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(api.middleware),
  });
  persistStore(store);
  return store;
};
