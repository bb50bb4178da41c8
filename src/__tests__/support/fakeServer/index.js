import { AxiosError } from 'axios';
import { createDesign, createRate, createUser } from '../factories';
import { ADMIN_ROUTES } from './adminRoutes';
import { authenticate, AUTH_ROUTES } from './authRoutes';
import { CATALOGUE_ROUTES } from './catalogueRoutes';
import { findSchemaViolation, matchRoute } from './checkResponse';
import { ConnectionError, HttpError } from './errors';
import { ORDERING_ROUTES } from './orderingRoutes';
import { ORDER_STATUS_ROUTES } from './orderStatusRoutes';

export { ConnectionError, HttpError };

const DEFAULT_ROUTES = {
  ...ADMIN_ROUTES,
  ...AUTH_ROUTES,
  ...CATALOGUE_ROUTES,
  ...ORDERING_ROUTES,
  ...ORDER_STATUS_ROUTES,
};

const cloneJson = value => value && JSON.parse(JSON.stringify(value));
const removeParameterNames = route => route.replace(/{\w+}/g, '*');

/**
 * An in-memory API behind an axios adapter. Tests change its data directly
 * (`server.buyer.active = false`) and add or replace routes with
 * `server.on('GET /designs/*', (request, next) => body)`, where `request` is
 * `{body, params, pathValues, headers, user}` and `next()` runs the route that
 * was replaced. `on` returns a function that undoes it.
 */
export const createFakeServer = (data = {}) => {
  const handlers = new Map(
    Object.entries(DEFAULT_ROUTES).map(([route, handle]) => [
      route,
      request => handle(request, server),
    ]),
  );

  const respond = async (route, request) => {
    try {
      const handle = handlers.get(removeParameterNames(route));
      if (!handle) {
        throw new HttpError(404, 'not_found');
      }
      const isPublic = /\/auth\/(?!logout)/.test(route);
      const user = isPublic ? null : authenticate(request, server);
      return { data: await handle({ ...request, user }) };
    } catch (error) {
      if (error instanceof HttpError) {
        return error.response;
      }
      if (!(error instanceof ConnectionError)) {
        server.failures.push(error.stack);
      }
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);
    }
  };

  const server = {
    buyer: createUser(),
    otherBuyer: createUser({
      email: 'ravi@example.com',
      businessName: 'Kaveri Gold House',
      contactName: 'Ravi Iyer',
    }),
    admin: createUser({ role: 'admin', email: 'admin@example.com' }),
    supplier: {
      name: 'Soni Gold',
      phone: '',
      currency: 'INR',
      defaultMakingType: 'perGram',
    },
    rates: [createRate()],
    collections: [],
    designs: [createDesign()],
    cartLines: [],
    wishlistItems: [],
    orders: [],
    notifications: [],
    /** Raising it expires every access token issued so far. */
    tokenGeneration: 1,
    requests: [],
    /** Handler bugs and schema violations; any entry fails the test. */
    failures: [],
    ...data,

    on(route, handle) {
      const key = removeParameterNames(route);
      const previous = handlers.get(key);
      handlers.set(key, request => handle(request, () => previous(request)));
      return () => handlers.set(key, previous);
    },

    getRequests: route =>
      server.requests.filter(
        request => request.route === removeParameterNames(route),
      ),

    getRequestBodies: route =>
      server.getRequests(route).map(request => request.body),

    async adapter(config) {
      const { route, values, successStatus } = matchRoute(
        config.method.toUpperCase(),
        config.url,
      );
      const request = {
        route: removeParameterNames(route),
        pathValues: values.map(decodeURIComponent),
        params: config.params ?? {},
        headers: config.headers,
        body:
          typeof config.data === 'string'
            ? JSON.parse(config.data)
            : config.data,
      };
      server.requests.push(request);
      const { status = successStatus, data: body } = await respond(
        route,
        request,
      );
      const response = { status, data: cloneJson(body) ?? '', config };
      const violation = findSchemaViolation(route, response);
      if (violation) {
        server.failures.push(violation);
      }
      if (status >= 400) {
        throw new AxiosError('Request failed', null, config, null, response);
      }
      return response;
    },
  };
  return server;
};
