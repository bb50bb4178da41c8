import FastImage from '@d11/react-native-fast-image';
import { render, screen } from '@testing-library/react-native';
import { Dimensions, Image } from 'react-native';
import ImageViewer from 'react-native-image-zoom-viewer';
import PagerView from 'react-native-pager-view';
import CachedImage from '../../platform/CachedImage';
import { imageCache } from '../../platform/imageCache';
import Pager from '../../platform/Pager';
import ZoomViewer from '../../platform/ZoomViewer';

jest.mock('@d11/react-native-fast-image', () =>
  Object.assign(() => null, {
    preload: jest.fn(),
    clearMemoryCache: jest.fn(),
    clearDiskCache: jest.fn(),
  }),
);
jest.mock('react-native-image-zoom-viewer', () => () => null);
jest.mock('react-native-pager-view', () => () => null);

const uri = 'https://api.example.com/media/ring.jpg';

const getProps = component => screen.UNSAFE_getByType(component).props;

test('CachedImage is announced only when it has a label', () => {
  render(<CachedImage uri={uri} accessibilityLabel="Ring" />);
  expect(getProps(FastImage)).toMatchObject({
    source: { uri },
    accessible: true,
  });

  render(<CachedImage uri={uri} />);
  expect(getProps(FastImage).accessible).toBe(false);
});

test('imageCache preloads each uri', () => {
  imageCache.preloadImages([uri]);

  expect(FastImage.preload).toHaveBeenCalledWith([{ uri }]);
});

test('imageCache clears memory and disk', async () => {
  await imageCache.clearImages();

  expect(FastImage.clearMemoryCache).toHaveBeenCalled();
  expect(FastImage.clearDiskCache).toHaveBeenCalled();
});

test('Pager reports the index of the selected page', () => {
  const onPageChange = jest.fn();
  render(<Pager initialPage={1} onPageChange={onPageChange} />);

  getProps(PagerView).onPageSelected({ nativeEvent: { position: 2 } });

  expect(getProps(PagerView).initialPage).toBe(1);
  expect(onPageChange).toHaveBeenCalledWith(2);
});

test('ZoomViewer needs no download to open and offers no saving', () => {
  const { width, height } = Dimensions.get('window');
  const onClose = jest.fn();

  render(<ZoomViewer uris={[uri]} index={0} onClose={onClose} />);

  expect(getProps(ImageViewer)).toMatchObject({
    imageUrls: [{ url: uri, width, height }],
    saveToLocalByLongPress: false,
    onCancel: onClose,
  });
});

test('ZoomViewer draws the full-resolution image over the cached one', () => {
  render(<ZoomViewer uris={[uri]} index={0} />);

  render(getProps(ImageViewer).renderImage({ source: { uri } }));

  expect(getProps(FastImage).source).toEqual({ uri });
  expect(getProps(Image)).toMatchObject({
    source: { uri },
    resizeMethod: 'scale',
  });
});
