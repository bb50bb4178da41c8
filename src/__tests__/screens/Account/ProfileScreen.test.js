import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import {
  createFakePlatform,
  createFakeServer,
  failRequests,
  fillFields,
  openTab,
  press,
  renderApp,
  setIsOnline,
} from '../../support';

const renderProfile = async options => {
  const app = await renderApp(options);
  await openTab('Profile');
  return app;
};

const createServerWithSupplierPhone = () => {
  const server = createFakeServer();
  server.supplier.phone = '+91 98190 24680';
  return server;
};

const getSwitch = name => screen.getByRole('switch', { name });

describe('Profile', () => {
  test('gives an admin no buyer-only rows', async () => {
    const server = createFakeServer();

    await renderProfile({ server, user: server.admin });

    expect(getSwitch('Order notifications')).toBeChecked();
    expect(screen.queryByText('Showroom mode')).toBeNull();
    expect(screen.queryByText('Recent quotations')).toBeNull();
  });

  test('leads an admin to the supplier details', async () => {
    const server = createFakeServer();
    await renderProfile({ server, user: server.admin });

    await press('Supplier details');

    expect(screen.getByDisplayValue(server.supplier.name)).toBeOnTheScreen();
  });

  test('dials the supplier', async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue();
    await renderProfile({ server: createServerWithSupplierPhone() });

    await press('Call your supplier');

    expect(openUrl).toHaveBeenCalledWith('tel:+919819024680');
  });

  test('hides the supplier in showroom mode', async () => {
    const server = createServerWithSupplierPhone();
    await renderProfile({ server });

    await press('Showroom mode', 'switch');

    expect(screen.queryByText(server.supplier.name)).toBeNull();
  });

  test('saves the notification switch to the account', async () => {
    const { server } = await renderProfile();

    await press('Order notifications', 'switch');

    expect(server.buyer.notificationsEnabled).toBe(false);
    expect(getSwitch('Order notifications')).not.toBeChecked();
  });

  test('reverts the notification switch when it cannot be saved', async () => {
    await renderProfile();
    await setIsOnline(false);

    await press('Order notifications', 'switch');

    expect(getSwitch('Order notifications')).toBeChecked();
  });

  test('leads to Settings when the phone blocks notifications', async () => {
    const platform = createFakePlatform();
    platform.notifier.getPermission.mockResolvedValue('denied');
    await renderProfile({ platform });

    await press('Open Settings');

    expect(platform.openSettings).toHaveBeenCalled();
  });

  test('keeps showroom mode across a restart', async () => {
    const { restartApp } = await renderProfile();

    await press('Showroom mode', 'switch');
    await restartApp();
    await openTab('Profile');

    expect(getSwitch('Showroom mode')).toBeChecked();
  });

  test('stays signed in when sign-out is cancelled', async () => {
    const { server } = await renderProfile();

    await press('Sign out');
    await press('Cancel');

    expect(server.getRequests('POST /auth/logout')).toEqual([]);
    expect(getSwitch('Order notifications')).toBeOnTheScreen();
  });
});

describe('Contact details', () => {
  const editContactPerson = async () => {
    const app = await renderProfile();
    await press('Contact details');
    await fillFields({ 'Contact person': ' Nita Mehta ' });
    return app;
  };

  test('sends only the edited fields and shows them on Profile', async () => {
    const { server } = await editContactPerson();

    await press('Save');

    expect(server.getRequests('PATCH /me').at(-1).body).toEqual({
      contactName: 'Nita Mehta',
    });
    expect(screen.getByText(/^Nita Mehta/)).toBeOnTheScreen();
  });

  test('keeps the edits after a failed save', async () => {
    const { server } = await editContactPerson();
    failRequests(server, 'PATCH /me');

    await press('Save');

    expect(screen.getByText(/Please try again/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue(/Nita Mehta/)).toBeOnTheScreen();
  });

  test('asks before discarding edits', async () => {
    await editContactPerson();

    await press('Back');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});
