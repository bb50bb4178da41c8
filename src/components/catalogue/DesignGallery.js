import Maximize2 from 'lucide-react-native/icons/maximize-2';
import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants';
import { useMediaUrl } from '../../hooks/useMediaUrl';
import { usePlatform } from '../../hooks/usePlatform';
import { IconButton, Text, Thumbnail, Touchable } from '../common';
import PageDots from './PageDots';
import ZoomOverlay from './ZoomOverlay';

/** The swipeable images of `design`; a press opens the current one for zooming. */
const DesignGallery = ({ design, height }) => {
  const { CachedImage, Pager } = usePlatform();
  const getMediaUrl = useMediaUrl();
  const pagerRef = useRef(null);
  const [index, setIndex] = useState(0);
  const [isZoomVisible, setIsZoomVisible] = useState(false);
  const { imageUrls, thumbnailUrl } = design;

  if (imageUrls.length === 0) {
    return (
      <View>
        <Thumbnail style={{ height: height / 2 }} />
        <Text variant="caption" style={styles.caption}>
          No photo yet
        </Text>
      </View>
    );
  }

  const closeZoom = lastIndex => {
    setIsZoomVisible(false);
    pagerRef.current.setPage(lastIndex);
  };

  return (
    <View style={{ height }}>
      <Pager ref={pagerRef} style={styles.fill} onPageChange={setIndex}>
        {imageUrls.map((url, pageIndex) => (
          <Touchable
            key={url}
            accessibilityLabel={`Photo ${pageIndex + 1} of ${imageUrls.length}`}
            accessibilityHint="Opens it full screen"
            onPress={() => setIsZoomVisible(true)}
          >
            {/* The cached thumbnail shows while the full image loads, and offline. */}
            <Thumbnail
              url={pageIndex === 0 ? thumbnailUrl : null}
              resizeMode="contain"
              style={styles.fill}
            />
            {Math.abs(pageIndex - index) <= 1 && (
              <CachedImage
                uri={getMediaUrl(url)}
                resizeMode="contain"
                style={StyleSheet.absoluteFill}
              />
            )}
          </Touchable>
        ))}
      </Pager>
      {imageUrls.length > 1 && (
        <PageDots
          count={imageUrls.length}
          index={index}
          style={styles.caption}
        />
      )}
      <IconButton
        variant="floating"
        icon={Maximize2}
        size={18}
        accessibilityLabel="Zoom"
        onPress={() => setIsZoomVisible(true)}
        style={styles.zoomButton}
      />
      {isZoomVisible && (
        <ZoomOverlay design={design} initialIndex={index} onClose={closeZoom} />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
  caption: { position: 'absolute', bottom: spacing.lg, alignSelf: 'center' },
  zoomButton: {
    position: 'absolute',
    right: spacing.gutter,
    bottom: spacing.md,
  },
});

export default DesignGallery;
