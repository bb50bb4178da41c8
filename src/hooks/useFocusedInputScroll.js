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

  const onLayout = useCallback(event => {
    const viewportHeight = event.nativeEvent.layout.height;
    const input = TextInput.State.currentlyFocusedInput?.();
    const scrollView = ref.current?.getNativeScrollRef();
    if (!input || !scrollView) {
      return;
    }
    // The keyboard shrinks every mounted screen; measureLayout calls back only
    // for an input inside this one. `top` excludes the scroll offset, so the
    // result is the same if the system has already scrolled.
    input.measureLayout(scrollView, (_left, top, _width, height) => {
      const minOffset = top + height + spacing.xl - viewportHeight;
      // In an input taller than the viewport, the system follows the caret.
      if (height < viewportHeight && minOffset > offsetRef.current) {
        scrollView.scrollTo({ y: Math.min(minOffset, top) });
      }
    });
  }, []);

  return { ref, onScroll, onLayout, scrollEventThrottle: 32 };
};
