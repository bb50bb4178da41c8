import { useCallback, useRef } from 'react';
import { TextInput } from 'react-native';
import { spacing } from '../constants';

/**
 * Keeps the focused input in view when the keyboard shrinks a scroll view.
 * Spread the result on the scroll view or on `List`.
 */
export const useFocusedInputScroll = () => {
  const ref = useRef(null);
  const offsetRef = useRef(0);

  const onScroll = useCallback(event => {
    offsetRef.current = event.nativeEvent.contentOffset.y;
  }, []);

  const onLayout = useCallback(() => {
    const input = TextInput.State.currentlyFocusedInput?.();
    const scrollView = ref.current?.getNativeScrollRef();
    if (!input || !scrollView) {
      return;
    }
    scrollView.measureInWindow((_x, viewportTop, _width, viewportHeight) => {
      input.measureInWindow((_inputX, inputTop, _inputWidth, inputHeight) => {
        const hiddenHeight =
          inputTop + inputHeight + spacing.xl - (viewportTop + viewportHeight);
        if (hiddenHeight > 0) {
          scrollView.scrollTo({ y: offsetRef.current + hiddenHeight });
        }
      });
    });
  }, []);

  return { ref, onScroll, onLayout, scrollEventThrottle: 32 };
};
