import { screen } from '@testing-library/react-native';
import {
  PASSWORD,
  createFakeServer,
  failRequests,
  fillFields,
  press,
  renderApp,
  setIsOnline,
} from '../../support';

const submitSignIn = async (email, password = PASSWORD) => {
  await fillFields({ 'Account ID (e-mail)': email, Password: password });
  await press('Sign in');
};

describe('Sign-in', () => {
  test('sends the trimmed e-mail with the device name and opens Home', async () => {
    const { server } = await renderApp({ user: null });

    await submitSignIn(` ${server.buyer.email} `);

    expect(server.getRequests('POST /auth/login')[0].body).toEqual({
      email: server.buyer.email,
      password: PASSWORD,
      deviceName: 'Test phone',
    });
    expect(screen.getByRole('tab', { name: 'Home' })).toBeOnTheScreen();
  });

  test('names each missing field without a request', async () => {
    const { server } = await renderApp({ user: null });

    await press('Sign in');

    expect(screen.getByText('Enter your e-mail address')).toBeOnTheScreen();
    expect(screen.getByText('Enter your password')).toBeOnTheScreen();
    expect(server.requests).toEqual([]);
  });

  test.each([
    [
      401,
      'invalid_credentials',
      'Account not recognised; contact your supplier',
    ],
    [403, 'account_disabled', 'Account disabled'],
    [429, 'rate_limited', /Too many attempts/],
  ])('explains %i %s and keeps the e-mail', async (status, code, expected) => {
    const { server } = await renderApp({ user: null });
    failRequests(server, 'POST /auth/login', { status, code });

    await submitSignIn(server.buyer.email);

    expect(screen.getByText(expected)).toBeOnTheScreen();
    expect(screen.getByDisplayValue(server.buyer.email)).toBeOnTheScreen();
  });

  test('says when the phone is offline', async () => {
    const { server } = await renderApp({ user: null });
    await setIsOnline(false);

    await submitSignIn(server.buyer.email);

    expect(screen.getByText("You're offline")).toBeOnTheScreen();
  });

  test('says why a disabled buyer was signed out', async () => {
    const { server, restartApp } = await renderApp();

    server.buyer.active = false;
    await restartApp();

    expect(screen.getByText('Account disabled')).toBeOnTheScreen();
  });
});

test('Forgot password asks for a link for the e-mail already typed', async () => {
  const { server } = await renderApp({ user: null });
  server.on('POST /auth/forgot', () => undefined);
  await fillFields({ 'Account ID (e-mail)': 'asha@example.com' });

  await press('Forgot password');
  await press('Send reset link');

  expect(server.getRequests('POST /auth/forgot')[0].body).toEqual({
    email: 'asha@example.com',
  });
  expect(screen.getByText('Check your e-mail')).toBeOnTheScreen();
});

describe('a temporary password', () => {
  const renderWithTemporaryPassword = () => {
    const server = createFakeServer();
    server.buyer.mustChangePassword = true;
    server.on('POST /me/password', ({ user }) => {
      user.mustChangePassword = false;
    });
    return renderApp({ server });
  };

  const submitPassword = async (password, confirmation) => {
    await fillFields({
      'New password': password,
      'Repeat new password': confirmation,
    });
    await press('Save and continue');
  };

  test('is not replaced while the repetition differs', async () => {
    await renderWithTemporaryPassword();

    await submitPassword('my own password', 'my own pasword');

    expect(screen.getByText(/not the same/)).toBeOnTheScreen();
    expect(screen.queryByRole('tab')).toBeNull();
  });

  test('leads to Home once replaced', async () => {
    await renderWithTemporaryPassword();

    await submitPassword('my own password', 'my own password');

    expect(screen.getByRole('tab', { name: 'Home' })).toBeOnTheScreen();
  });
});
