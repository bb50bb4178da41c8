import { useMemo } from 'react';
import { Image, StyleSheet, View, useWindowDimensions } from 'react-native';
import ImageViewer from 'react-native-image-zoom-viewer';
import CachedImage from './CachedImage';

// The cached image shows at once and offline, but Android decodes it at the
// size of its view. The image above it keeps its full resolution for zooming.
const renderImage = ({ source, style }) => (
  <View style={style}>
    <CachedImage
      uri={source.uri}
      resizeMode="contain"
      style={StyleSheet.absoluteFill}
    />
    <Image
      source={source}
      resizeMode="contain"
      resizeMethod="scale"
      style={StyleSheet.absoluteFill}
    />
  </View>
);

const renderNothing = () => null;

const ZoomViewer = ({ uris, index, onIndexChange, onClose }) => {
  const { width, height } = useWindowDimensions();
  // Without a size, the viewer downloads each image to measure it.
  const imageUrls = useMemo(
    () => uris.map(url => ({ url, width, height })),
    [uris, width, height],
  );
  return (
    <ImageViewer
      imageUrls={imageUrls}
      index={index}
      onChange={onIndexChange}
      onCancel={onClose}
      enableSwipeDown
      saveToLocalByLongPress={false}
      useNativeDriver
      backgroundColor="transparent"
      renderImage={renderImage}
      renderIndicator={renderNothing}
    />
  );
};

export default ZoomViewer;
