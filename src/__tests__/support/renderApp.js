import {
  act,
  fireEvent,
  render,
  screen,
  userEvent,
} from '@testing-library/react-native';
import App from '../../App';
import { setIsConnected } from './fakeNetInfo';
import { API_URL, createTestPhone } from './testPhone';

/** Lets `durationMs` of the app's time pass, with the requests that it starts. */
export const advanceTime = (durationMs = 1000) =>
  act(() => jest.advanceTimersByTimeAsync(durationMs));

export const setIsOnline = async isOnline => {
  await act(async () => setIsConnected(isOnline));
  await advanceTime();
};

/** Presses the button or tab named `name`, and lets the app settle. */
export const press = async (name, role = 'button') => {
  await userEvent.press(screen.getByRole(role, { name }));
  await advanceTime();
};

export const openTab = title => press(new RegExp(`^${title}`), 'tab');

export const fillFields = async textsByLabel => {
  Object.entries(textsByLabel).forEach(([label, text]) =>
    fireEvent.changeText(screen.getByLabelText(label), text),
  );
  await advanceTime();
};

/**
 * Launches the whole app against a fake server, signed in as `user` (by default
 * the server's buyer; null for signed out). `restartApp` keeps the phone's storage.
 */
export const renderApp = async options => {
  const { server, platform } = await createTestPhone(options);
  const launchApp = async () => {
    render(<App platform={platform} apiUrl={API_URL} />);
    await advanceTime(0);
    await advanceTime();
  };
  await launchApp();
  const restartApp = async () => {
    screen.unmount();
    await launchApp();
  };
  return { server, platform, restartApp };
};
