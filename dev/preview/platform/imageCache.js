import memoize from 'lodash/memoize';

const CACHE_NAME = 'images';

const fetchImage = async uri => {
  const cache = await caches.open(CACHE_NAME);
  if (!(await cache.match(uri))) {
    await cache.add(uri);
  }
  return (await cache.match(uri)).blob();
};

/** Resolves with an object URL. Like the phone's disk cache, it works offline after a restart. */
export const loadImage = memoize(async uri => {
  if (!uri.startsWith('http')) {
    return uri;
  }
  try {
    return URL.createObjectURL(await fetchImage(uri));
  } catch (error) {
    loadImage.cache.delete(uri);
    throw error;
  }
});

export const imageCache = {
  preloadImages: uris => {
    Promise.allSettled(uris.map(uri => loadImage(uri)));
  },
  clearImages: async () => {
    loadImage.cache.clear();
    await caches.delete(CACHE_NAME);
  },
};
