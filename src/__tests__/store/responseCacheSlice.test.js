import times from 'lodash/times';
import { selectCartLines } from '../../features/cart/cartSelectors';
import { addToCart } from '../../features/cart/cartThunks';
import {
  MAX_CACHE_CHARACTER_COUNT,
  MAX_CACHE_ENTRY_COUNT,
  responseStored,
  selectResponseCache,
} from '../../store/responseCacheSlice';
import { createTestPhone } from '../support';

const LARGE_DATA = 'x'.repeat(MAX_CACHE_CHARACTER_COUNT * 0.4);

const storeResponse = (store, key, data, isPinned = false) => {
  jest.advanceTimersByTime(1);
  store.dispatch(responseStored({ key, endpointName: 'test', data, isPinned }));
};

const getKeys = store =>
  Object.keys(selectResponseCache(store.getState())).sort();

test('the oldest response is evicted past the size limit', async () => {
  const { store } = await createTestPhone();

  ['a', 'b', 'c'].forEach(key => storeResponse(store, key, LARGE_DATA));

  expect(getKeys(store)).toEqual(['b', 'c']);
});

test('a pinned response outlasts newer ones', async () => {
  const { store } = await createTestPhone();
  storeResponse(store, 'a', LARGE_DATA, true);

  ['b', 'c'].forEach(key => storeResponse(store, key, LARGE_DATA));

  expect(getKeys(store)).toEqual(['a', 'c']);
});

test('eviction leaves the cart and its queued edits alone', async () => {
  const { server, store } = await createTestPhone();
  store.dispatch(
    addToCart([{ design: server.designs[0], size: '14', qty: 2 }]),
  );

  times(MAX_CACHE_ENTRY_COUNT + 1, index =>
    storeResponse(store, `key${index}`, {}),
  );

  expect(getKeys(store)).toHaveLength(MAX_CACHE_ENTRY_COUNT);
  expect(selectCartLines(store.getState())).toHaveLength(1);
});
