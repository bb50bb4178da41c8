import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import noop from 'lodash/noop';
import { selectCartLines } from '../../../features/cart/cartSelectors';
import { addToCart, prepareCart } from '../../../features/cart/cartThunks';
import {
  selectSignOutReason,
  selectUser,
} from '../../../features/session/sessionSlice';
import {
  endSession,
  restoreSession,
  signIn,
  signOut,
} from '../../../features/session/sessionThunks';
import { createStore, STORAGE_NAME } from '../../../store/createStore';
import { saveState } from '../../../store/persistence';
import {
  API_URL,
  createTestPhone,
  dropRequests,
  holdResponses,
  PASSWORD,
} from '../../support';
import storedRecords from '../../store/formatVersion1.json';

const addRing = ({ server, store }) =>
  store.dispatch(
    addToCart([{ design: server.designs[0], size: '14', qty: 2 }]),
  );

const signInOtherBuyer = ({ server, store }) =>
  store.dispatch(
    signIn({ email: server.otherBuyer.email, password: PASSWORD }),
  );

const relaunch = async platform => {
  const store = createStore({ platform, apiUrl: API_URL });
  await store.dispatch(restoreSession());
  await jest.advanceTimersByTimeAsync(0);
  return store;
};

test('a relaunch restores the account and its unsynced edits', async () => {
  const phone = await createTestPhone();
  addRing(phone);
  await phone.store.dispatch(saveState());

  const store = await relaunch(phone.platform);

  expect(selectCartLines(store.getState())).toMatchObject([
    { size: '14', qty: 2 },
  ]);
});

test('records of format version 1 open whole', async () => {
  const { platform } = await createTestPhone();
  await createAsyncStorage(STORAGE_NAME).setMany(
    Object.fromEntries(
      Object.entries(storedRecords).map(([key, value]) => [
        key,
        JSON.stringify(value),
      ]),
    ),
  );

  const state = (await relaunch(platform)).getState();

  expect(selectCartLines(state)).toMatchObject([
    { size: '12', qty: 1, lineAmount: 26000 },
    { size: '14', qty: 2, remark: 'Matte finish', lineAmount: 52000 },
  ]);
  expect(state.checkout).toMatchObject({
    note: 'Before Diwali',
    outcome: 'unknown',
  });
});

test('records of an unknown format version are refused and kept', async () => {
  const { platform } = await createTestPhone();
  const storage = createAsyncStorage(STORAGE_NAME);
  await storage.setItem('manifest', '{"formatVersion":99}');

  await expect(relaunch(platform)).rejects.toThrow('formatVersion is 99');

  expect(await storage.getAllKeys()).toContain('manifest');
});

test('tokens that survived a reinstall are not a session', async () => {
  const { platform } = await createTestPhone();
  await createAsyncStorage(STORAGE_NAME).clear();

  const store = await relaunch(platform);

  expect(selectUser(store.getState())).toBeNull();
  expect(await platform.tokenStorage.loadTokens()).toBeNull();
});

test('sign-out wipes records, tokens and files even when the server is unreachable', async () => {
  const phone = await createTestPhone();
  addRing(phone);
  dropRequests(phone.server, 'POST /auth/logout');

  await phone.store.dispatch(signOut());

  expect(await createAsyncStorage(STORAGE_NAME).getAllKeys()).toEqual([]);
  expect(await phone.platform.tokenStorage.loadTokens()).toBeNull();
  expect(phone.platform.files.deleteGeneratedFiles).toHaveBeenCalled();
});

test("the next account does not replay the previous account's edits", async () => {
  const phone = await createTestPhone();
  addRing(phone);
  await phone.store.dispatch(signOut());
  await signInOtherBuyer(phone);

  await phone.store.dispatch(prepareCart());

  expect(phone.server.cartLines).toEqual([]);
});

test("the next account does not receive the previous account's late response", async () => {
  const phone = await createTestPhone();
  const releaseResponses = holdResponses(phone.server, 'PATCH /cart');
  addRing(phone);
  phone.store.dispatch(prepareCart()).catch(noop);
  await jest.advanceTimersByTimeAsync(0);
  await phone.store.dispatch(signOut());
  await signInOtherBuyer(phone);

  releaseResponses();
  await jest.advanceTimersByTimeAsync(0);

  expect(selectCartLines(phone.store.getState())).toEqual([]);
});

test('a relaunch still knows that the account was disabled', async () => {
  const phone = await createTestPhone();
  await phone.store.dispatch(endSession('disabled'));

  const store = await relaunch(phone.platform);

  expect(selectSignOutReason(store.getState())).toBe('disabled');
});
