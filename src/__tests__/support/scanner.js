import { act, screen } from '@testing-library/react-native';
import { advanceTime } from './renderApp';

const FRAME_INTERVAL_MS = 50;

export const getScannerProps = () =>
  screen.getByTestId('code-scanner', { includeHiddenElements: true }).props;

/** Reports each of `codes` on `frameCount` frames, as a camera does. */
export const holdCodesInView = async (codes, frameCount = 20) => {
  for (let index = 0; index < frameCount; index += 1) {
    await act(async () => codes.forEach(getScannerProps().onCodeScanned));
    await advanceTime(FRAME_INTERVAL_MS);
  }
};
