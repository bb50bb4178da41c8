import { screen } from '@testing-library/react-native';
import times from 'lodash/times';
import {
  createCollection,
  createDesign,
  createFakeServer,
  HttpError,
  press,
  renderApp,
  setIsOnline,
} from '../../support';

const getShownDesignNos = () =>
  screen.queryAllByText(/^[A-Z]-\d+$/).map(text => text.props.children);

const servePages = (server, [firstDesign, secondDesign]) =>
  server.on('GET /designs', ({ params }) =>
    params.cursor
      ? { items: [secondDesign], nextCursor: null }
      : { items: [firstDesign], nextCursor: 'page-2' },
  );

const createDesigns = count =>
  times(count, index =>
    createDesign({
      designNo: `R-10${index + 1}`,
      thumbnailUrl: `/media/${index + 1}.webp`,
    }),
  );

test('sends the collection, the filters and the sort to the server', async () => {
  const collection = createCollection();
  const { server } = await renderApp({
    server: createFakeServer({ collections: [collection] }),
  });
  await press(/^Everyday Gold/);

  await press('Category');
  await press('Ring', 'radio');
  await press('Purity');
  await press('22K', 'radio');
  await press('Sort: Newest');
  await press('Lightest first', 'radio');

  expect(server.getRequests('GET /designs').at(-1).params).toMatchObject({
    collectionId: collection.id,
    category: 'ring',
    purity: '22K',
    sort: 'weightAsc',
  });
});

test('filters that match nothing can be cleared', async () => {
  const { server } = await renderApp();
  server.on('GET /designs', ({ params }, next) =>
    params.purity ? { items: [], nextCursor: null } : next(),
  );
  await press('All designs');
  await press('Purity');
  await press('925', 'radio');
  expect(screen.getByText('No designs match')).toBeVisible();

  await press('Clear filters');

  expect(getShownDesignNos()).toEqual(['R-101']);
});

test('prefetches the next page and its thumbnails', async () => {
  const { server, platform } = await renderApp();
  servePages(server, createDesigns(2));

  await press('All designs');

  expect(getShownDesignNos()).toEqual(['R-101', 'R-102']);
  expect(platform.imageCache.preloadImages).toHaveBeenLastCalledWith([
    'https://api.example.com/media/2.webp',
  ]);
});

test('a failed next page keeps the first and offers Retry', async () => {
  const { server } = await renderApp();
  servePages(server, createDesigns(2));
  const restoreRoute = server.on('GET /designs', ({ params }, next) => {
    if (params.cursor) {
      throw new HttpError(503, 'unavailable');
    }
    return next();
  });
  await press('All designs');
  expect(screen.getByText('Could not load more designs.')).toBeVisible();

  restoreRoute();
  await press('Retry');

  expect(getShownDesignNos()).toEqual(['R-101', 'R-102']);
});

test('offline, filters and sorts the designs stored on the phone', async () => {
  const designs = [
    createDesign({ designNo: 'R-101', netWeight: 3 }),
    createDesign({ designNo: 'R-102', netWeight: 4 }),
    createDesign({ designNo: 'C-601', category: 'chain' }),
  ];
  await renderApp({ server: createFakeServer({ designs }) });
  await setIsOnline(false);
  await press('All designs');

  await press('Category');
  await press('Ring', 'radio');
  await press('Sort: Newest');
  await press('Heaviest first', 'radio');

  expect(screen.getByText('2 designs saved on this phone')).toBeVisible();
  expect(getShownDesignNos()).toEqual(['R-102', 'R-101']);
});
