import { screen } from '@testing-library/react-native';
import uuid from 'react-native-uuid';
import { createFakeServer, openTab, press, renderApp } from '../../support';

const createDevice = (deviceName, isCurrent = false) => ({
  id: uuid.v4(),
  deviceName,
  isCurrent,
  createdAt: '2026-01-05T10:00:00Z',
  lastSeenAt: '2026-01-05T10:00:00Z',
});

const renderDevices = async () => {
  const server = createFakeServer();
  let devices = [
    createDevice('Pixel 8', true),
    createDevice('Counter tablet'),
    createDevice('Old iPhone'),
  ];
  server.on('GET /me/sessions', () => devices);
  server.on('DELETE /me/sessions', () => {
    devices = devices.filter(device => device.isCurrent);
  });
  server.on('DELETE /me/sessions/*', ({ pathValues: [id] }) => {
    devices = devices.filter(device => device.id !== id);
  });
  await renderApp({ server });
  await openTab('Profile');
  await press(/Signed-in devices/);
};

test('signs out one device and keeps the others', async () => {
  await renderDevices();

  await press('Sign out Old iPhone');
  await press('Sign out device');

  expect(screen.queryByText('Old iPhone')).toBeNull();
  expect(screen.getByText('Counter tablet')).toBeOnTheScreen();
});

test('signs out all the other devices', async () => {
  await renderDevices();

  await press('Sign out all other devices');
  await press('Sign out devices');

  expect(screen.getByText('Pixel 8')).toBeOnTheScreen();
  expect(screen.getByText(/not signed in anywhere else/)).toBeOnTheScreen();
});
