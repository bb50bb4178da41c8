import { screen } from '@testing-library/react-native';
import {
  createFakePlatform,
  createFakeServer,
  press,
  renderApp,
} from '../support';

const getTabTitles = () =>
  screen.getAllByRole('tab').map(tab => tab.props.accessibilityLabel);

test('a buyer gets the buyer tabs', async () => {
  await renderApp();

  expect(getTabTitles()).toEqual([
    'Home',
    'Wishlist',
    'Cart',
    'Orders',
    'Profile',
  ]);
});

test('an admin gets the admin tabs', async () => {
  const server = createFakeServer();

  await renderApp({ server, user: server.admin });

  expect(getTabTitles()).toEqual([
    'Hub',
    'Orders',
    'Designs',
    'Buyers',
    'Profile',
  ]);
});

test('an unreadable keychain offers a retry and keeps the session', async () => {
  const platform = createFakePlatform();
  platform.tokenStorage.loadTokens.mockRejectedValueOnce(new Error('locked'));
  await renderApp({ platform });

  await press('Retry');

  expect(getTabTitles()).toContain('Home');
});
