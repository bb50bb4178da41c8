import { Modal, Platform, StyleSheet, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

/**
 * Covers the whole window while mounted, above any earlier layer. Android's
 * back button and VoiceOver's escape gesture call `onRequestClose`.
 *
 * On iOS a `Modal` is a presented view controller, and nothing else (a dialog,
 * another sheet, the photo picker) can be presented while it is open or
 * closing. A window-level view has no such limit. Elsewhere modals stack.
 */
const OverlayLayer = ({ accessibilityLabel, onRequestClose, children }) =>
  Platform.OS === 'ios' ? (
    <FullWindowOverlay>
      {/* FullWindowOverlay appends each native child whatever its index, so
          it gets exactly one, which view flattening must not remove. */}
      <View
        collapsable={false}
        onAccessibilityEscape={onRequestClose}
        style={styles.content}
      >
        {children}
      </View>
    </FullWindowOverlay>
  ) : (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={accessibilityLabel}
      onRequestClose={onRequestClose}
    >
      {children}
    </Modal>
  );

const styles = StyleSheet.create({
  content: { flex: 1 },
});

export default OverlayLayer;
