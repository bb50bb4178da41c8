import times from 'lodash/times';
import {
  selectSignOutReason,
  selectUser,
} from '../../features/session/sessionSlice';
import { endSession } from '../../features/session/sessionThunks';
import { connectivityChanged } from '../../features/sync/syncStatusSlice';
import {
  createTestPhone,
  dropRequests,
  dropResponses,
  failRequests,
  holdResponses,
} from '../support';

const sendRequest = (store, config = { url: '/rates' }) =>
  store.dispatch((dispatch, getState, { httpClient }) =>
    httpClient.request(config),
  );

test('five parallel calls that get 401 share one refresh', async () => {
  const { server, store } = await createTestPhone();
  server.tokenGeneration += 1;

  const responses = await Promise.all(times(5, () => sendRequest(store)));

  expect(responses).toEqual(times(5, () => server.rates));
  expect(server.getRequests('POST /auth/refresh')).toHaveLength(1);
  expect(server.getRequests('GET /rates')).toHaveLength(10);
});

test('refreshed tokens are stored in the keychain', async () => {
  const { server, store, platform } = await createTestPhone();
  server.tokenGeneration = 2;

  await sendRequest(store);

  const { accessToken } = await platform.tokenStorage.loadTokens();
  expect(accessToken).toBe(`access/${server.buyer.id}/2`);
});

test('a lost refresh response keeps the session', async () => {
  const { server, store } = await createTestPhone();
  server.tokenGeneration += 1;
  const endFault = dropResponses(server, 'POST /auth/refresh');
  await expect(sendRequest(store)).rejects.toMatchObject({
    code: 'network_error',
  });

  endFault();

  await expect(sendRequest(store)).resolves.toEqual(server.rates);
});

test('a refused refresh signs out', async () => {
  const { server, store } = await createTestPhone();
  server.tokenGeneration += 1;
  failRequests(server, 'POST /auth/refresh', {
    status: 401,
    code: 'unauthorized',
  });

  await expect(sendRequest(store)).rejects.toMatchObject({ status: 401 });

  expect(selectUser(store.getState())).toBeNull();
  expect(selectSignOutReason(store.getState())).toBe('expired');
});

test('a disabled account is signed out with its reason', async () => {
  const { server, store } = await createTestPhone();
  server.buyer.active = false;

  await expect(sendRequest(store)).rejects.toMatchObject({ status: 403 });

  expect(selectSignOutReason(store.getState())).toBe('disabled');
});

test('a failed read is sent once more', async () => {
  const { server, store } = await createTestPhone();
  dropRequests(server, 'GET /rates');

  await expect(sendRequest(store)).rejects.toMatchObject({ status: null });

  expect(server.getRequests('GET /rates')).toHaveLength(2);
});

test('a failed write is not sent again', async () => {
  const { server, store } = await createTestPhone();
  dropRequests(server, 'POST /orders');

  await expect(
    sendRequest(store, { method: 'POST', url: '/orders' }),
  ).rejects.toMatchObject({ status: null });

  expect(server.getRequests('POST /orders')).toHaveLength(1);
});

test('nothing is sent while offline', async () => {
  const { server, store } = await createTestPhone();
  store.dispatch(connectivityChanged(false));

  await expect(sendRequest(store)).rejects.toMatchObject({ code: 'offline' });

  expect(server.getRequests('GET /rates')).toHaveLength(0);
});

test('a response that arrives after sign-out is discarded', async () => {
  const { server, store } = await createTestPhone();
  const releaseResponses = holdResponses(server, 'GET /rates');
  const response = sendRequest(store);
  await store.dispatch(endSession());

  releaseResponses();

  await expect(response).rejects.toMatchObject({ code: 'session_ended' });
});
