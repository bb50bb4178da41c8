import { createSlice, original } from '@reduxjs/toolkit';
import { defaultSerializeQueryArgs } from '@reduxjs/toolkit/query';
import orderBy from 'lodash/orderBy';

export const MAX_CACHE_ENTRY_COUNT = 400;
export const MAX_CACHE_CHARACTER_COUNT = 1500000;

export const getCacheKey = (endpointName, queryArgs) =>
  defaultSerializeQueryArgs({ endpointName, queryArgs });

const evictOldestEntries = entriesByKey => {
  let characterCount = 0;
  const keptEntries = orderBy(
    Object.entries(entriesByKey),
    [([, entry]) => entry.isPinned, ([, entry]) => entry.storedAt],
    ['desc', 'desc'],
  )
    .slice(0, MAX_CACHE_ENTRY_COUNT)
    .filter(([, entry]) => {
      characterCount += entry.characterCount;
      return characterCount <= MAX_CACHE_CHARACTER_COUNT;
    });
  return Object.fromEntries(keptEntries);
};

/**
 * The responses that screens show before the network answers, and offline.
 * Pinned entries are the last to be evicted.
 */
export const responseCacheSlice = createSlice({
  name: 'responseCache',
  initialState: {},
  reducers: {
    responseStored: {
      prepare: ({ key, endpointName, data, isPinned }) => ({
        payload: {
          key,
          endpointName,
          data,
          isPinned,
          storedAt: Date.now(),
          characterCount: JSON.stringify(data).length,
        },
      }),
      reducer: (state, { payload: { key, ...entry } }) =>
        evictOldestEntries({ ...original(state), [key]: entry }),
    },
    responseEvicted: (state, { payload: key }) => {
      delete state[key];
    },
  },
});

export const { responseStored, responseEvicted } = responseCacheSlice.actions;

export const selectResponseCache = state => state.responseCache;

export const selectCachedResponse = (state, key) =>
  state.responseCache[key]?.data;
