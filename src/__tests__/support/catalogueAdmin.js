import { createCollection, createDesign, createRate } from './factories';
import { createFakeServer } from './fakeServer';
import { press, renderApp } from './renderApp';

export const getImageUrl = number =>
  `/media/${String(number).padStart(32, '0')}.jpg`;

const findById = (items, id) => items.find(item => item.id === id);

const addCatalogueWrites = server => {
  const append = (items, item) => items[items.push(item) - 1];
  server.on('GET /designs/*', ({ pathValues: [id] }) =>
    findById(server.designs, id),
  );
  server.on('POST /designs', ({ body }) =>
    append(server.designs, createDesign(body)),
  );
  server.on('PATCH /designs/*', ({ pathValues: [id], body }) =>
    Object.assign(findById(server.designs, id), body),
  );
  server.on('POST /collections', ({ body }) =>
    append(server.collections, createCollection(body)),
  );
  server.on('PATCH /collections/*', ({ pathValues: [id], body }) =>
    Object.assign(findById(server.collections, id), body),
  );
  server.on('PUT /collection-order', ({ body }) => {
    server.collections = body.collectionIds.map(id =>
      findById(server.collections, id),
    );
    return server.collections;
  });
  server.on('POST /media', () => ({
    urls: [getImageUrl(server.getRequests('POST /media').length)],
  }));
  server.on('PUT /rates/*', ({ pathValues: [purity], body }) => {
    server.rates = server.rates.filter(rate => rate.purity !== purity);
    return append(server.rates, createRate({ purity, ...body }));
  });
  server.on('GET /rate-changes', () => server.rateChanges ?? []);
  server.on('PATCH /supplier', ({ body }) =>
    Object.assign(server.supplier, body),
  );
};

/** Launches the app as the admin and follows the hub's link `linkTitle`. */
export const openAdminScreen = async (linkTitle, serverData) => {
  const server = createFakeServer(serverData);
  addCatalogueWrites(server);
  const app = await renderApp({ server, user: server.admin });
  await press(new RegExp(`^${linkTitle}`));
  return app;
};
