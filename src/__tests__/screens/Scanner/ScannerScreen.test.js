import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import {
  advanceTime,
  createDesign,
  createFakePlatform,
  createFakeServer,
  press,
  renderApp,
  setIsOnline,
} from '../../support';
import { getScannerProps, holdCodesInView } from '../../support/scanner';

const SCAN_BUTTON = /^Scan/;

const openScanner = async options => {
  const app = await renderApp(options);
  await press(SCAN_BUTTON);
  return app;
};

const changeAppState = async state => {
  await act(async () =>
    AppState.addEventListener.mock.calls.forEach(
      ([type, listener]) => type === 'change' && listener(state),
    ),
  );
  await advanceTime();
};

const openDeniedScanner = () => {
  const platform = createFakePlatform();
  platform.camera.requestPermission.mockResolvedValue('denied');
  return openScanner({ platform });
};

beforeEach(() => AppState.addEventListener.mockClear());

test('a code read 20 times in a second navigates once', async () => {
  const { server } = await openScanner();

  await holdCodesInView([' r-101 ']);

  expect(screen.getByText('Classic Court Band')).toBeOnTheScreen();
  expect(server.getRequests('POST /designs/lookup')).toMatchObject([
    { body: { codes: ['R-101'], ignoreSeparators: false } },
  ]);
  await press('Back');
  expect(screen.getByText('Scan a code')).toBeOnTheScreen();
});

test('the same code scans again after going back', async () => {
  await openScanner();
  await holdCodesInView(['R-101']);
  await press('Back');

  await holdCodesInView(['R-101']);

  expect(screen.getByText('Classic Court Band')).toBeOnTheScreen();
});

test('two tags in one frame open only the first design', async () => {
  const designs = [
    createDesign(),
    createDesign({ designNo: 'R-102', name: 'Tara Solitaire' }),
  ];
  await openScanner({ server: createFakeServer({ designs }) });

  await holdCodesInView(['R-101', 'R-102']);

  expect(screen.getByText('Classic Court Band')).toBeOnTheScreen();
});

test.each(['R-190', `https://example.com/${'a'.repeat(300)}`])(
  'an unknown code shows "Code not in catalogue"',
  async code => {
    await openScanner();

    await holdCodesInView([code]);

    expect(screen.getByText(/^Code not in catalogue/)).toBeOnTheScreen();
  },
);

test('offline, a design that the phone holds opens', async () => {
  await openScanner();
  await setIsOnline(false);

  await holdCodesInView(['R-101']);

  expect(screen.getByText('Classic Court Band')).toBeOnTheScreen();
});

test('offline, the scan of any other design can be retried', async () => {
  const server = createFakeServer();
  await openScanner({ server });
  server.designs.push(createDesign({ designNo: 'R-102', name: 'Tara' }));
  await setIsOnline(false);
  await holdCodesInView(['R-102']);
  await setIsOnline(true);

  await press('Retry');

  expect(screen.getByText('Tara')).toBeOnTheScreen();
});

test('the camera and the torch stop when the screen loses focus', async () => {
  await openScanner();
  await press('Turn torch on');
  expect(getScannerProps()).toMatchObject({ isActive: true, isTorchOn: true });

  await holdCodesInView(['R-101']);

  expect(getScannerProps()).toMatchObject({
    isActive: false,
    isTorchOn: false,
  });
});

test('the camera stops while the app is in the background', async () => {
  await openScanner();

  await changeAppState('background');

  expect(getScannerProps().isActive).toBe(false);
});

describe('with the camera denied', () => {
  test('it links to Settings, and starts on returning with access', async () => {
    const { platform } = await openDeniedScanner();

    await press('Open Settings');
    await changeAppState('background');
    await changeAppState('active');

    expect(platform.openSettings).toHaveBeenCalledTimes(1);
    expect(platform.camera.requestPermission).toHaveBeenCalledTimes(1);
    expect(getScannerProps().isActive).toBe(true);
  });

  test('a typed number opens its design', async () => {
    await openDeniedScanner();

    await press('Type number');
    fireEvent.changeText(screen.getByLabelText('Design number'), 'r-101');
    await press('Find design');

    expect(screen.getByText('Classic Court Band')).toBeOnTheScreen();
  });
});
