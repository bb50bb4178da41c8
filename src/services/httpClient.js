import axios from 'axios';
import { isTransientError, OFFLINE_ERROR } from '../utils/errors';

const REQUEST_TIMEOUT_MS = 15000;
export const UPLOAD_TIMEOUT_MS = 120000;

const SESSION_ENDED_ERROR = {
  status: null,
  code: 'session_ended',
  message: 'The session ended before the response arrived.',
};

const toApiError = ({ response, code, message }) => {
  if (!response) {
    const isTimeout = code === axios.AxiosError.ETIMEDOUT;
    return {
      status: null,
      code: isTimeout ? 'timeout' : 'network_error',
      message,
    };
  }
  // A proxy's error page has no `code`.
  const body = response.data?.code
    ? response.data
    : { code: 'http_error', message };
  return { ...body, status: response.status };
};

/**
 * Creates the API client. `request(config)` takes an axios config and resolves
 * to the response body, or rejects with `{status, code, message, fields?}`,
 * where `status` is null when no response arrived.
 *
 * `onSessionRejected(error)` is called when the server refuses the session.
 */
export const createHttpClient = ({
  apiUrl,
  tokenStorage,
  isOnline,
  onSessionRejected,
}) => {
  const axiosInstance = axios.create({
    baseURL: apiUrl,
    timeout: REQUEST_TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
  });
  let currentSession = null;

  const send = async (session, config) => {
    if (session !== currentSession) {
      throw SESSION_ENDED_ERROR;
    }
    if (!isOnline()) {
      throw OFFLINE_ERROR;
    }
    const headers = { ...config.headers };
    if (session) {
      headers.Authorization = `Bearer ${session.tokens.accessToken}`;
    }
    const { data, error } = await axiosInstance({
      ...config,
      headers,
      signal: config.signal ?? session?.abortController.signal,
    }).catch(axiosError => ({ error: toApiError(axiosError) }));
    // One account's response must never reach the next account's store.
    if (session !== currentSession) {
      throw SESSION_ENDED_ERROR;
    }
    if (error) {
      throw error;
    }
    return data;
  };

  const refreshTokens = async session => {
    const { accessToken, refreshToken } = await send(session, {
      method: 'POST',
      url: '/auth/refresh',
      data: { refreshToken: session.tokens.refreshToken },
    });
    // The server retires the previous refresh token once this one is used, so
    // it has to be stored first.
    await tokenStorage.saveTokens({ accessToken, refreshToken });
    session.tokens = { accessToken, refreshToken };
  };

  const sendWithRefresh = async (session, config) => {
    const sentTokens = session?.tokens;
    try {
      return await send(session, config);
    } catch (error) {
      if (!session || error.status !== 401) {
        throw error;
      }
    }
    if (session.tokens === sentTokens) {
      session.refreshPromise ??= refreshTokens(session).finally(() => {
        session.refreshPromise = null;
      });
      await session.refreshPromise;
    }
    return send(session, config);
  };

  const sendWithRetry = async (session, config) => {
    const isRead = (config.method ?? 'GET') === 'GET';
    try {
      return await sendWithRefresh(session, config);
    } catch (error) {
      if (!isRead || !isTransientError(error)) {
        throw error;
      }
      return sendWithRefresh(session, config);
    }
  };

  return {
    async request(config) {
      const session = currentSession;
      try {
        return await sendWithRetry(session, config);
      } catch (error) {
        const isRejection =
          error.status === 401 || error.code === 'account_disabled';
        if (isRejection && session && session === currentSession) {
          onSessionRejected(error);
        }
        throw error;
      }
    },

    openSession(tokens) {
      currentSession = {
        tokens,
        refreshPromise: null,
        abortController: new AbortController(),
      };
    },

    closeSession() {
      currentSession?.abortController.abort();
      currentSession = null;
    },
  };
};
