import { clearAllMockStorages } from '@react-native-async-storage/async-storage/jest';
import axios from 'axios';
import { signIn } from '../../features/session/sessionThunks';
import { saveState } from '../../store/persistence';
import { createStore } from '../../store/createStore';
import { PASSWORD } from './factories';
import { setIsConnected } from './fakeNetInfo';
import { createFakePlatform } from './fakePlatform';
import { createFakeServer } from './fakeServer';

export const API_URL = 'https://api.example.com';

let currentServer = null;

beforeEach(() => {
  // Debounces and cache expiry would otherwise outlive the test.
  jest.useFakeTimers();
  clearAllMockStorages();
  setIsConnected(true);
});

afterEach(() => {
  const failures = currentServer?.failures ?? [];
  currentServer = null;
  jest.clearAllTimers();
  expect(failures).toEqual([]);
});

/** Returns the store of a phone on which `user` has signed in; null signs nobody in. */
export const createTestPhone = async ({
  server = createFakeServer(),
  platform = createFakePlatform(),
  user = server.buyer,
} = {}) => {
  currentServer = server;
  axios.defaults.adapter = server.adapter;
  const store = createStore({ platform, apiUrl: API_URL });
  if (user) {
    await store.dispatch(signIn({ email: user.email, password: PASSWORD }));
    await store.dispatch(saveState());
  }
  return { server, platform, store };
};
