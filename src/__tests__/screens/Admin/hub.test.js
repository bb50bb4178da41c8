import { screen } from '@testing-library/react-native';
import {
  createCollection,
  createFakeServer,
  dropRequests,
  press,
  renderApp,
} from '../../support';
import { createServerWithOrder } from '../../support/orderFixtures';

const renderHub = server => renderApp({ server, user: server.admin });

test('the checklist links only the steps that are not done', async () => {
  await renderHub(createFakeServer({ designs: [] }));

  expect(screen.getByText('2 of 4 steps done')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /Add a design/ })).toBeEnabled();
  expect(screen.queryByRole('button', { name: /metal rates/ })).toBeNull();
});

test('the checklist disappears once every step is done', async () => {
  await renderHub(createFakeServer({ collections: [createCollection()] }));

  expect(screen.queryByText(/steps done/)).toBeNull();
  expect(screen.getByText('You are up to date')).toBeOnTheScreen();
});

test('a waiting order replaces an unfinished checklist', async () => {
  await renderHub(createServerWithOrder().server);

  expect(screen.queryByText(/steps done/)).toBeNull();
  expect(screen.getByRole('button', { name: /^Confirm KL/ })).toBeEnabled();
});

test('a count opens the orders of its status', async () => {
  const { server } = await renderHub(createServerWithOrder().server);

  await press(/To start/);

  expect(server.getRequests('GET /orders').at(-1).params.status).toBe(
    'Confirmed',
  );
});

test('a purity without a rate is named', async () => {
  const server = createFakeServer();
  server.on('GET /overview', (request, next) => ({
    ...next(),
    unpricedPurities: ['18K', '925'],
  }));

  await renderHub(server);

  expect(screen.getByText(/No rate is set for 18K, 925/)).toBeOnTheScreen();
});

test('a count at the limit is shown as a lower bound', async () => {
  const server = createFakeServer();
  server.on('GET /overview', (request, next) => ({
    ...next(),
    designCount: 10000,
  }));

  await renderHub(server);

  expect(screen.getByText('10,000+ active')).toBeOnTheScreen();
});

test('Retry loads the Hub after a failure', async () => {
  const { server } = createServerWithOrder();
  const restoreRoute = dropRequests(server, 'GET /overview');
  await renderHub(server);

  restoreRoute();
  await press('Retry');

  expect(screen.getByText('Waiting for action')).toBeOnTheScreen();
});
