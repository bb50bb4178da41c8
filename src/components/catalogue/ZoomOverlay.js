import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radii, spacing } from '../../constants';
import { useMediaUrl } from '../../hooks/useMediaUrl';
import { usePlatform } from '../../hooks/usePlatform';
import { IconButton, OverlayLayer, Text } from '../common';

/** The images of `design` full screen, with pinch to zoom. Calls `onClose(lastIndex)`. */
const ZoomOverlay = ({ design, initialIndex, onClose }) => {
  const { ZoomViewer } = usePlatform();
  const getMediaUrl = useMediaUrl();
  const insets = useSafeAreaInsets();
  const [index, setIndex] = useState(initialIndex);
  // The viewer is mounted again for each image chosen by a button, which also
  // resets its zoom.
  const [viewerKey, setViewerKey] = useState(0);
  const uris = design.imageUrls.map(url => getMediaUrl(url));

  const closeOverlay = () => onClose(index);
  const showImage = newIndex => {
    setIndex(newIndex);
    setViewerKey(viewerKey + 1);
  };

  return (
    <OverlayLayer
      accessibilityLabel={`Photos of ${design.designNo}`}
      onRequestClose={closeOverlay}
    >
      <View style={styles.overlay}>
        <ZoomViewer
          key={viewerKey}
          uris={uris}
          index={index}
          onIndexChange={setIndex}
          onClose={closeOverlay}
        />
        <IconButton
          variant="floating"
          icon={X}
          accessibilityLabel="Close"
          onPress={closeOverlay}
          style={[styles.close, { top: insets.top + spacing.sm }]}
        />
        {uris.length > 1 && (
          <View style={[styles.paging, { bottom: insets.bottom + spacing.lg }]}>
            <IconButton
              variant="bar"
              icon={ChevronLeft}
              accessibilityLabel="Previous photo"
              disabled={index === 0}
              onPress={() => showImage(index - 1)}
            />
            <Text variant="smallMedium" color={colors.textOnBar}>
              {`${index + 1} of ${uris.length}`}
            </Text>
            <IconButton
              variant="bar"
              icon={ChevronRight}
              accessibilityLabel="Next photo"
              disabled={index === uris.length - 1}
              onPress={() => showImage(index + 1)}
            />
          </View>
        )}
      </View>
    </OverlayLayer>
  );
};

const styles = StyleSheet.create({
  overlay: { flex: 1, backgroundColor: colors.imageBackdrop },
  close: { position: 'absolute', right: spacing.gutter },
  paging: {
    position: 'absolute',
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    borderRadius: radii.round,
    backgroundColor: colors.bar,
  },
});

export default ZoomOverlay;
