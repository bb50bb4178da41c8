import X from 'lucide-react-native/icons/x';
import { useContext, useEffect } from 'react';
import {
  Animated,
  Keyboard,
  KeyboardAvoidingView,
  Pressable,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radii, spacing } from '../../constants';
import { IsSheetOpenContext } from '../../hooks/useAutoFocus';
import { useFocusedInputScroll } from '../../hooks/useFocusedInputScroll';
import { useSheetTransition } from '../../hooks/useSheetTransition';
import IconButton from './IconButton';
import { OverlayActionsContext } from './overlayContexts';
import OverlayLayer from './OverlayLayer';
import Text from './Text';
import ToastOutlet from './ToastOutlet';

/**
 * A sheet whose `children` scroll between its title and its `footer`, above
 * the keyboard. `header` is shown instead of `title`, which then only names
 * the sheet. The close button, the scrim, a drag and Android's back button all
 * call `onClose`. `children` are mounted only while the sheet is on screen.
 * Without `isScrollable` they are a list that scrolls by itself.
 */
const BottomSheet = ({
  isVisible,
  onClose,
  title,
  header,
  footer,
  contentStyle,
  isScrollable = true,
  children,
}) => {
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const inputScrollProps = useFocusedInputScroll();
  const { isMounted, isOpen, progress, dragOffset, panHandlers } =
    useSheetTransition(isVisible, onClose);

  // A keyboard that was opened on the screen below would cover the sheet.
  useEffect(() => {
    if (isVisible && Keyboard.isVisible()) {
      Keyboard.dismiss();
    }
  }, [isVisible]);

  // An earlier toast would cover the sheet's controls.
  const { dismissToast } = useContext(OverlayActionsContext);
  useEffect(() => {
    if (isVisible) {
      dismissToast();
    }
  }, [dismissToast, isVisible]);

  if (!isMounted) {
    return null;
  }

  const slideOffset = progress.interpolate({
    inputRange: [0, 1],
    outputRange: [height, 0],
  });

  return (
    <OverlayLayer accessibilityLabel={title} onRequestClose={onClose}>
      <Animated.View aria-hidden style={[styles.scrim, { opacity: progress }]}>
        <Pressable tabIndex={-1} style={styles.fill} onPress={onClose} />
      </Animated.View>
      <KeyboardAvoidingView
        // Otherwise the `closing` style would reparent the sheet's native view.
        collapsable={false}
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        aria-hidden={!isVisible}
        style={[
          styles.frame,
          !isVisible && styles.closing,
          { paddingTop: insets.top + spacing.md },
        ]}
      >
        <Animated.View
          style={[
            styles.sheet,
            {
              paddingBottom: insets.bottom + spacing.md,
              transform: [
                { translateY: slideOffset },
                { translateY: dragOffset },
              ],
            },
          ]}
        >
          <View {...panHandlers}>
            <View style={styles.handle} />
            <View style={styles.header}>
              <View style={styles.fill}>
                {header ?? (
                  <Text role="heading" variant="title">
                    {title}
                  </Text>
                )}
              </View>
              <IconButton
                icon={X}
                accessibilityLabel="Close"
                onPress={onClose}
              />
            </View>
          </View>
          <IsSheetOpenContext value={isOpen}>
            {isScrollable ? (
              <ScrollView
                {...inputScrollProps}
                keyboardShouldPersistTaps="handled"
                alwaysBounceVertical={false}
                style={styles.scrollView}
                contentContainerStyle={[styles.content, contentStyle]}
              >
                {children}
              </ScrollView>
            ) : (
              children
            )}
          </IsSheetOpenContext>
          <ToastOutlet isActive={isVisible} />
          {footer && <View style={styles.footer}>{footer}</View>}
        </Animated.View>
      </KeyboardAvoidingView>
    </OverlayLayer>
  );
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
  scrim: { ...StyleSheet.absoluteFill, backgroundColor: colors.scrim },
  frame: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  // A second tap on the main button must not repeat its action.
  closing: { pointerEvents: 'none' },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.card,
  },
  handle: {
    alignSelf: 'center',
    width: 44,
    height: 4,
    marginTop: spacing.sm,
    borderRadius: radii.round,
    backgroundColor: colors.fieldBorder,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
    paddingLeft: spacing.gutter,
    paddingRight: spacing.sm,
  },
  scrollView: { flexGrow: 0 },
  content: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.xs },
  footer: {
    gap: spacing.md,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.gutter,
  },
});

export default BottomSheet;
