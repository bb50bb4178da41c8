import { useEffect, useMemo, useState } from 'react';
import { Animated, Easing, PanResponder } from 'react-native';

const TRANSITION_DURATION_MS = 220;
const DISMISS_DISTANCE = 90;
const DISMISS_VELOCITY = 1;

/**
 * Animates a bottom sheet. Returns `progress` (0 closed, 1 open), `isMounted`
 * (true until the closing animation ends), `isOpen` (true once the opening
 * animation ends), and `dragOffset` with the `panHandlers` that drive it; a
 * long or fast drag calls `onClose`.
 */
export const useSheetTransition = (isVisible, onClose) => {
  const [progress] = useState(() => new Animated.Value(0));
  const [dragOffset] = useState(() => new Animated.Value(0));
  const [isMounted, setIsMounted] = useState(isVisible);
  const [isOpen, setIsOpen] = useState(false);
  if (isVisible && !isMounted) {
    setIsMounted(true);
  }

  useEffect(() => {
    if (!isMounted) {
      return undefined;
    }
    const animation = Animated.timing(progress, {
      toValue: isVisible ? 1 : 0,
      duration: TRANSITION_DURATION_MS,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: true,
    });
    animation.start(({ finished }) => {
      if (finished) {
        setIsOpen(isVisible);
        setIsMounted(isVisible);
      }
    });
    return () => animation.stop();
  }, [isMounted, isVisible, progress]);

  const { panHandlers } = useMemo(() => {
    const resetDragOffset = () =>
      Animated.timing(dragOffset, {
        toValue: 0,
        duration: TRANSITION_DURATION_MS,
        useNativeDriver: true,
      }).start();
    return PanResponder.create({
      // Claimed at the start, as a Modal otherwise keeps the touch for itself.
      onStartShouldSetPanResponder: () => true,
      onPanResponderMove: (_, { dy }) => dragOffset.setValue(Math.max(dy, 0)),
      onPanResponderRelease: (_, { dy, vy }) => {
        resetDragOffset();
        if (dy > DISMISS_DISTANCE || vy > DISMISS_VELOCITY) {
          onClose();
        }
      },
      onPanResponderTerminate: resetDragOffset,
    });
  }, [dragOffset, onClose]);

  return { isMounted, isOpen, progress, dragOffset, panHandlers };
};
