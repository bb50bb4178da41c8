import { renderHook } from '@testing-library/react-native';
import { TextInput } from 'react-native';
import { spacing } from '../../constants';
import { useFocusedInputScroll } from '../../hooks/useFocusedInputScroll';

const VIEWPORT_HEIGHT = 300;

/** Returns the `scrollTo` calls. Without `inputFrame` the input is on another screen. */
const resizeViewport = ({ offset = 0, inputFrame }) => {
  const scrollView = { scrollTo: jest.fn() };
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue({
    measureLayout: (ancestor, onSuccess) => {
      if (inputFrame && ancestor === scrollView) {
        onSuccess(0, inputFrame.top, 320, inputFrame.height);
      }
    },
  });
  const { ref, onScroll, onLayout } = renderHook(useFocusedInputScroll).result
    .current;
  ref.current = { getNativeScrollRef: () => scrollView };
  onScroll({ nativeEvent: { contentOffset: { y: offset } } });
  onLayout({ nativeEvent: { layout: { height: VIEWPORT_HEIGHT } } });
  return scrollView.scrollTo.mock.calls;
};

afterEach(() => jest.restoreAllMocks());

test('scrolls a covered input above the keyboard', () => {
  expect(
    resizeViewport({ offset: 100, inputFrame: { top: 500, height: 50 } }),
  ).toEqual([[{ y: 550 + spacing.xl - VIEWPORT_HEIGHT }]]);
});

test.each([
  ['is visible', { offset: 400, inputFrame: { top: 500, height: 50 } }],
  ['is taller than the viewport', { inputFrame: { top: 20, height: 900 } }],
  ['is on another screen', {}],
])('does not scroll when the focused input %s', (_, layout) => {
  expect(resizeViewport(layout)).toEqual([]);
});
