import { useContext, useEffect, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants';
import { OverlayActionsContext, ToastContext } from './overlayContexts';
import Toast from './Toast';

/**
 * Marks where a toast may appear, and takes no space. Put it between a screen's
 * content and its footer, so that the toast covers neither the footer nor the
 * tab bar. The outlet that became active last shows the toast, `bottomInset`
 * points higher.
 */
const ToastOutlet = ({ isActive, routeName, bottomInset = 0 }) => {
  const outletId = useId();
  const { registerOutlet, dismissToast } = useContext(OverlayActionsContext);
  const { toast, activeOutletId } = useContext(ToastContext);

  useEffect(
    () => (isActive ? registerOutlet(outletId) : undefined),
    [isActive, outletId, registerOutlet],
  );

  const isTargetReached =
    isActive && routeName !== undefined && toast?.targetRouteName === routeName;
  useEffect(() => {
    if (isTargetReached) {
      dismissToast();
    }
  }, [dismissToast, isTargetReached]);

  return (
    toast &&
    activeOutletId === outletId && (
      <View style={styles.anchor}>
        <Toast
          {...toast}
          onDismiss={dismissToast}
          style={{ bottom: bottomInset + spacing.md }}
        />
      </View>
    )
  );
};

const ANCHOR_HEIGHT = 200;

const styles = StyleSheet.create({
  // The anchor overlaps the content instead of having no height, because
  // screen readers skip a child that lies outside its parent's bounds.
  anchor: {
    height: ANCHOR_HEIGHT,
    marginTop: -ANCHOR_HEIGHT,
    pointerEvents: 'box-none',
  },
});

export default ToastOutlet;
