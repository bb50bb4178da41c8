import { ConnectionError, HttpError } from './fakeServer';

/** Answers `route` with an error response. Returns a function that ends the fault. */
export const failRequests = (
  server,
  route,
  { status = 503, code = 'service_unavailable', fields } = {},
) =>
  server.on(route, () => {
    throw new HttpError(status, code, fields);
  });

/** The requests to `route` never arrive. Returns a function that ends the fault. */
export const dropRequests = (server, route) =>
  server.on(route, () => {
    throw new ConnectionError();
  });

/** The server handles `route`, but its responses are lost. Returns a function that ends the fault. */
export const dropResponses = (server, route) =>
  server.on(route, async (request, next) => {
    await next();
    throw new ConnectionError();
  });

/** The server handles `route` at once, and answers when the returned function is called. */
export const holdResponses = (server, route) => {
  const resolvers = [];
  const restoreRoute = server.on(route, async (request, next) => {
    const body = JSON.stringify(await next());
    await new Promise(resolve => resolvers.push(resolve));
    return JSON.parse(body);
  });
  return () => {
    restoreRoute();
    resolvers.forEach(resolve => resolve());
  };
};
