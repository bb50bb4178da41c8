import uuid from 'react-native-uuid';

export const POLL_TIMEOUT_SECONDS = 10;
export const MIN_RETRY_DELAY_MS = 1000;
export const MAX_RETRY_DELAY_MS = 30000;

/**
 * @typedef {object} PushGateway
 * @property {() => Promise<string>} register Resolves to this phone's token.
 * @property {() => Promise<string>} requestPermission Resolves to 'granted' or 'denied'.
 * @property {(callback: Function) => Function} onMessage Calls `callback` with
 *   each new notification, until the returned function is called.
 */

// The jitter keeps all phones from returning at once after a server restart.
const calculateRetryDelay = failureCount =>
  Math.min(
    MIN_RETRY_DELAY_MS * 2 ** failureCount * (1 + Math.random() / 2),
    MAX_RETRY_DELAY_MS,
  );

/**
 * Creates the `PushGateway` that long-polls the server's notification feed.
 * `cursorStorage` is `{getCursor(), setCursor(cursor)}`; the next poll waits
 * until `setCursor` has resolved.
 *
 * @returns {PushGateway}
 */
export const createPushGateway = ({ httpClient, cursorStorage, notifier }) => {
  const deliverNewItems = async (callback, signal) => {
    const since = cursorStorage.getCursor();
    const feed = await httpClient.request({
      url: '/notifications',
      params: since ? { since, timeoutSeconds: POLL_TIMEOUT_SECONDS } : {},
      signal,
    });
    if (signal.aborted) {
      return;
    }
    // Without a cursor, the items are the history from before this sign-in.
    if (since) {
      feed.items.forEach(item => callback(item));
    }
    await cursorStorage.setCursor(feed.cursor);
  };

  return {
    register: async () => uuid.v4(),

    requestPermission: () => notifier.requestPermission(),

    onMessage(callback) {
      const abortController = new AbortController();
      const { signal } = abortController;
      let retryTimer;

      const pollFeed = async (failureCount = 0) => {
        try {
          await deliverNewItems(callback, signal);
        } catch {
          if (!signal.aborted) {
            retryTimer = setTimeout(
              () => pollFeed(failureCount + 1),
              calculateRetryDelay(failureCount),
            );
          }
          return;
        }
        if (!signal.aborted) {
          pollFeed();
        }
      };

      pollFeed();
      return () => {
        abortController.abort();
        clearTimeout(retryTimer);
      };
    },
  };
};
