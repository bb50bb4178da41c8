import FastImage from '@d11/react-native-fast-image';

export const imageCache = {
  preloadImages: uris => FastImage.preload(uris.map(uri => ({ uri }))),
  clearImages: () =>
    Promise.all([FastImage.clearMemoryCache(), FastImage.clearDiskCache()]),
};
