import { screen, within } from '@testing-library/react-native';
import {
  createCollection,
  createDesign,
  createFakeServer,
  createRate,
  failRequests,
  openTab,
  press,
  renderApp,
  setIsOnline,
} from '../../support';

const createServer = data =>
  createFakeServer({ collections: [createCollection()], ...data });

test('shows new arrivals and the collections that have designs', async () => {
  const server = createServer({
    collections: [
      createCollection({ designCount: 12 }),
      createCollection({ name: 'Temple Gold', designCount: 0 }),
    ],
  });

  await renderApp({ server });

  expect(screen.getByText('Classic Court Band')).toBeVisible();
  expect(screen.getByLabelText('Everyday Gold, 12 designs')).toBeVisible();
  expect(screen.queryByText('Temple Gold')).toBeNull();
});

test('shows the rates with the day of the latest change', async () => {
  jest.setSystemTime(new Date(2027, 0, 10, 12));
  const server = createServer({
    rates: [
      createRate({ updatedAt: new Date(2027, 0, 8, 12).toISOString() }),
      createRate({ purity: '925', ratePerGram: 92.5 }),
    ],
  });

  await renderApp({ server });

  const strip = within(screen.getByTestId('rates-strip'));
  expect(strip.getByText('8 Jan')).toBeVisible();
  expect(strip.getByText('₹6,000')).toBeVisible();
  expect(strip.getByText('₹92.50')).toBeVisible();
});

test('showroom mode hides the rates, and the amounts of a design', async () => {
  await renderApp({ server: createServer() });
  await openTab('Profile');
  await press(/Showroom mode/, 'switch');

  await openTab('Home');
  expect(screen.queryByText(/₹/)).toBeNull();

  await press(/^R-101,/);
  expect(screen.getByText('Gross weight')).toBeVisible();
  expect(screen.queryByText(/₹|Making/)).toBeNull();
});

test('Home names showroom mode and leads to its switch', async () => {
  await renderApp({ server: createServer() });
  await openTab('Profile');
  await press(/Showroom mode/, 'switch');
  await openTab('Home');

  await press('Showroom mode is on');

  expect(screen.getByRole('switch', { name: /Showroom mode/ })).toBeVisible();
});

test('an empty catalogue is being prepared, until a design is added', async () => {
  const { server } = await renderApp({
    server: createFakeServer({ designs: [] }),
  });
  expect(screen.getByText('Catalogue is being prepared')).toBeVisible();

  server.designs.push(createDesign());
  await press('Check again');

  expect(screen.getByText('Classic Court Band')).toBeVisible();
});

test('a failed first load offers Retry', async () => {
  const server = createServer();
  const restoreRoute = failRequests(server, 'GET /collections');
  await renderApp({ server });

  restoreRoute();
  await press('Retry');

  expect(screen.getByText('Everyday Gold')).toBeVisible();
});

test('a failed refresh keeps the stored content under its error', async () => {
  const { server, restartApp } = await renderApp({ server: createServer() });
  failRequests(server, 'GET /collections');

  await restartApp();

  expect(screen.getByRole('button', { name: 'Retry' })).toBeVisible();
  expect(screen.getByText('Everyday Gold')).toBeVisible();
});

test('shows the stored content after a restart offline', async () => {
  const { restartApp } = await renderApp({ server: createServer() });
  await setIsOnline(false);

  await restartApp();

  expect(screen.getByText('Everyday Gold')).toBeVisible();
  expect(screen.getByText('Classic Court Band')).toBeVisible();
  expect(screen.getByText('₹6,000')).toBeVisible();
});
