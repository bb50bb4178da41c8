import {
  createPushGateway,
  MAX_RETRY_DELAY_MS,
  MIN_RETRY_DELAY_MS,
  POLL_TIMEOUT_SECONDS,
} from '../../services/pollingPushGateway';

const NETWORK_ERROR = { status: null, code: 'network_error' };

/** Starts a gateway whose requests stay pending until the test settles them. */
const startGateway = initialCursor => {
  const storage = { cursor: initialCursor };
  const requests = [];
  const callback = jest.fn();
  const unsubscribe = createPushGateway({
    httpClient: {
      request: config =>
        new Promise((resolve, reject) =>
          requests.push({ ...config, resolve, reject }),
        ),
    },
    cursorStorage: {
      getCursor: () => storage.cursor,
      setCursor: cursor => {
        storage.cursor = cursor;
      },
    },
  }).onMessage(callback);

  const settleRequest = (method, value) => {
    requests.at(-1)[method](value);
    return jest.advanceTimersByTimeAsync(0);
  };
  const respond = feed => settleRequest('resolve', feed);
  const fail = () => settleRequest('reject', NETWORK_ERROR);
  return { storage, requests, callback, unsubscribe, respond, fail };
};

const measureRetryDelay = async fail => {
  await fail();
  const startTime = Date.now();
  await jest.advanceTimersToNextTimerAsync();
  return Date.now() - startTime;
};

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(Math, 'random').mockReturnValue(0);
});

afterEach(() => {
  jest.clearAllTimers();
  jest.restoreAllMocks();
});

test('without a cursor, it skips the history and then waits for news', async () => {
  const { requests, callback, respond } = startGateway();

  await respond({ items: [{ id: 'old' }], cursor: '1' });

  expect(callback).not.toHaveBeenCalled();
  expect(requests.map(request => request.params)).toEqual([
    {},
    { since: '1', timeoutSeconds: POLL_TIMEOUT_SECONDS },
  ]);
});

test('it resumes from the stored cursor and delivers in order', async () => {
  const { storage, requests, callback, respond } = startGateway('4');

  await respond({ items: [{ id: 'a' }, { id: 'b' }], cursor: '6' });

  expect(requests[0].params.since).toBe('4');
  expect(callback.mock.calls).toEqual([[{ id: 'a' }], [{ id: 'b' }]]);
  expect(storage.cursor).toBe('6');
});

test('the retry delay doubles up to its limit, and a success resets it', async () => {
  const { respond, fail } = startGateway('4');
  const delays = [];

  for (let index = 0; index < 6; index++) {
    delays.push(await measureRetryDelay(fail));
  }
  await respond({ items: [], cursor: '4' });

  expect(delays).toEqual([1000, 2000, 4000, 8000, 16000, MAX_RETRY_DELAY_MS]);
  expect(await measureRetryDelay(fail)).toBe(MIN_RETRY_DELAY_MS);
});

test('after unsubscribing, a late response is left for the next start', async () => {
  const { storage, requests, callback, unsubscribe, respond } =
    startGateway('4');

  unsubscribe();
  await respond({ items: [{ id: 'a' }], cursor: '5' });

  expect(requests).toHaveLength(1);
  expect(requests[0].signal.aborted).toBe(true);
  expect(callback).not.toHaveBeenCalled();
  expect(storage.cursor).toBe('4');
});

test('unsubscribing cancels a pending retry', async () => {
  const { requests, unsubscribe, fail } = startGateway('4');
  await fail();

  unsubscribe();
  await jest.advanceTimersByTimeAsync(MAX_RETRY_DELAY_MS);

  expect(requests).toHaveLength(1);
});
