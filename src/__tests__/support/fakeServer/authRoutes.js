import { PASSWORD } from '../factories';
import { HttpError } from './errors';

const getUsers = server => [server.buyer, server.otherBuyer, server.admin];

const requireActiveUser = (user, code) => {
  if (!user) {
    throw new HttpError(401, code);
  }
  if (!user.active) {
    throw new HttpError(403, 'account_disabled');
  }
  return user;
};

const getAccessToken = (user, server) =>
  `access/${user.id}/${server.tokenGeneration}`;

const createSession = (user, server) => ({
  accessToken: getAccessToken(user, server),
  refreshToken: `refresh/${user.id}`,
  user,
});

export const authenticate = ({ headers }, server) =>
  requireActiveUser(
    getUsers(server).find(
      user =>
        headers.Authorization === `Bearer ${getAccessToken(user, server)}`,
    ),
    'unauthorized',
  );

export const AUTH_ROUTES = {
  'POST /auth/login': ({ body }, server) => {
    const user = getUsers(server).find(
      ({ email }) => email === body.email && body.password === PASSWORD,
    );
    return createSession(
      requireActiveUser(user, 'invalid_credentials'),
      server,
    );
  },
  'POST /auth/refresh': ({ body }, server) => {
    const user = getUsers(server).find(
      ({ id }) => body.refreshToken === `refresh/${id}`,
    );
    return createSession(requireActiveUser(user, 'unauthorized'), server);
  },
  'POST /auth/logout': () => undefined,
  'GET /me': ({ user }) => user,
  'PATCH /me': ({ user, body }) => Object.assign(user, body),
};
