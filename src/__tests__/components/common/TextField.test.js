import { act, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { AccessibilityInfo, Animated } from 'react-native';
import {
  BottomSheet,
  OverlayProvider,
  TextField,
} from '../../../components/common';

afterEach(() => jest.restoreAllMocks());

test('autoFocus is left to the native input outside a sheet', () => {
  render(<TextField label="Rate" autoFocus />);

  expect(screen.getByLabelText('Rate')).toHaveProp('autoFocus', true);
});

test('autoFocus in a sheet waits for the opening animation', () => {
  const animation = { start: jest.fn(), stop: jest.fn() };
  jest.spyOn(Animated, 'timing').mockReturnValue(animation);
  const inputRef = createRef();
  render(
    <BottomSheet isVisible title="Type the number">
      <TextField ref={inputRef} label="Design number" autoFocus />
    </BottomSheet>,
    { wrapper: OverlayProvider },
  );
  expect(screen.getByLabelText('Design number')).toHaveProp('autoFocus', false);
  expect(inputRef.current.focus).not.toHaveBeenCalled();

  act(() => animation.start.mock.lastCall[0]({ finished: true }));

  expect(inputRef.current.focus).toHaveBeenCalledTimes(1);
});

test('a number pad gets a Done key', () => {
  render(<TextField label="Markup" inputMode="decimal" />);

  expect(screen.getByLabelText('Markup')).toHaveProp('returnKeyType', 'done');
});

test('VoiceOver announces an error when it appears', () => {
  render(<TextField label="Rate" />);

  screen.rerender(<TextField label="Rate" error="Enter a rate" />);

  expect(
    AccessibilityInfo.announceForAccessibilityWithOptions.mock.calls,
  ).toEqual([['Enter a rate', { queue: true }]]);
});
