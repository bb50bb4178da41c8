import { Modal, Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

/**
 * Covers the whole window while mounted, above any earlier layer.
 *
 * On iOS a `Modal` is a presented view controller, and nothing else (a dialog,
 * another sheet, the photo picker) can be presented while it is open or
 * closing. A window-level view has no such limit. Elsewhere modals stack, and
 * report Android's back button to `onRequestClose`.
 */
const OverlayLayer = ({ accessibilityLabel, onRequestClose, children }) =>
  Platform.OS === 'ios' ? (
    <FullWindowOverlay>{children}</FullWindowOverlay>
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

export default OverlayLayer;
