import { HttpError } from './errors';

const getActiveDesigns = server =>
  server.designs.filter(design => design.active);

export const CATALOGUE_ROUTES = {
  'GET /supplier': (request, server) => server.supplier,
  'GET /rates': (request, server) => server.rates,
  'GET /collections': (request, server) => server.collections,
  'GET /designs': (request, server) => ({
    items: getActiveDesigns(server),
    nextCursor: null,
  }),
  'GET /designs/*': ({ pathValues: [designId] }, server) => {
    const design = getActiveDesigns(server).find(({ id }) => id === designId);
    if (!design) {
      throw new HttpError(404, 'not_found');
    }
    return design;
  },
  'POST /designs/lookup': ({ body }, server) =>
    body.codes.map(code => ({
      code,
      design:
        getActiveDesigns(server).find(
          ({ designNo }) => designNo === code.trim().toUpperCase(),
        ) ?? null,
    })),
};
