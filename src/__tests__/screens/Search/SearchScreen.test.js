import { fireEvent, screen } from '@testing-library/react-native';
import {
  advanceTime,
  createDesign,
  createFakeServer,
  dropRequests,
  press,
  renderApp,
  setIsOnline,
} from '../../support';

const RING = createDesign();
const CHAIN = createDesign({ designNo: 'C-601', name: 'Rope Chain' });

const openSearch = async () => {
  const server = createFakeServer({ designs: [RING, CHAIN] });
  const app = await renderApp({ server });
  await press('Search by design number or name');
  return app;
};

const typeText = async (text, durationMs) => {
  fireEvent.changeText(screen.getByRole('searchbox'), text);
  await advanceTime(durationMs);
  await advanceTime(0);
};

const search = async text => {
  await typeText(text, 200);
  await advanceTime();
};

/** Holds every search; `respond(q, items)` answers one. */
const holdSearches = server => {
  const resolvers = {};
  server.on(
    'GET /designs',
    ({ params }) => new Promise(resolve => (resolvers[params.q] = resolve)),
  );
  return (q, items) => {
    resolvers[q]({ items, nextCursor: null });
    return advanceTime();
  };
};

const getSentQueries = server =>
  server.getRequests('GET /designs').flatMap(({ params }) => params.q ?? []);

test('searches once typing has paused for 200 ms', async () => {
  const { server } = await openSearch();

  await typeText('r', 199);
  await typeText('r-10 ', 199);
  expect(getSentQueries(server)).toEqual([]);

  await advanceTime(1);
  await advanceTime(0);
  expect(getSentQueries(server)).toEqual(['r-10']);
});

test('highlights the match', async () => {
  await openSearch();

  await search('r10');

  expect(screen.getByTestId('search-match')).toHaveTextContent('R-10');
});

test('earlier results stay while the next load', async () => {
  const { server } = await openSearch();
  const respond = holdSearches(server);
  await search('band');
  await respond('band', [RING]);

  await search('chain');

  expect(screen.getByText('R-101')).toBeVisible();
});

test('a stale response never replaces a newer one', async () => {
  const { server } = await openSearch();
  const respond = holdSearches(server);
  await search('band');
  await search('chain');

  await respond('chain', [CHAIN]);
  await respond('band', [RING]);

  expect(screen.getByText('C-601')).toBeVisible();
  expect(screen.queryByText('R-101')).toBeNull();
});

test('says when no design matches', async () => {
  const { server } = await openSearch();
  server.designs = [];

  await search('tiara');

  expect(screen.getByText('No designs match')).toBeVisible();
});

test.each([
  ['offline', () => setIsOnline(false)],
  [
    'when the server cannot be reached',
    server => dropRequests(server, 'GET /designs'),
  ],
])('%s, searches the stored designs and says so', async (name, disconnect) => {
  const { server } = await openSearch();
  await disconnect(server);

  await search('chain');

  expect(screen.getByText(/only the designs saved/)).toBeVisible();
  expect(screen.getByText('C-601')).toBeVisible();
  expect(screen.queryByText('R-101')).toBeNull();
});

test('a search that opened a design is offered again after a restart', async () => {
  const { server, restartApp } = await openSearch();
  await search('band');
  await press(/^R-101,/);
  await restartApp();
  await press('Search by design number or name');

  await press('band');

  expect(getSentQueries(server)).toEqual(['band', 'band']);
});

test('recent searches can be cleared', async () => {
  await openSearch();
  await search('band');
  fireEvent(screen.getByRole('searchbox'), 'submitEditing');
  await press('Clear search');

  await press('Clear recent searches');

  expect(screen.queryByText('band')).toBeNull();
});
