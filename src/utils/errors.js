export const OFFLINE_MESSAGE = "You're offline";

/** The error of a request that was not sent because the phone is offline. */
export const OFFLINE_ERROR = {
  status: null,
  code: 'offline',
  message: 'The device has no network connection.',
};

const DEFAULT_MESSAGE = 'Something went wrong. Please\u00a0try\u00a0again.';

const MESSAGES_BY_CODE = {
  offline: OFFLINE_MESSAGE,
  timeout: 'The server is taking too long to answer. Please try again.',
  network_error: 'Could not reach the server. Check your connection.',
  account_disabled: 'Account disabled',
  forbidden: 'Your account is not allowed to do this.',
  not_found: 'This is no longer available.',
  rate_limited: 'Too many attempts. Please try again in 15 minutes.',
};

/** Returns the user's text for `error`; `messagesByCode` overrides the defaults. */
export const getErrorMessage = (error, messagesByCode = {}) =>
  messagesByCode[error?.code] ??
  MESSAGES_BY_CODE[error?.code] ??
  DEFAULT_MESSAGE;

export const isOfflineError = error => error?.code === OFFLINE_ERROR.code;

/** Tells whether the request failed without any response from the server. */
export const isConnectionError = error => error?.status === null;

/** Tells whether the same request may succeed later. */
export const isTransientError = error =>
  isConnectionError(error) || error?.status >= 500 || error?.status === 429;

/**
 * Passes the server's field messages to react-hook-form's `setError`, and
 * returns whether there were any.
 */
export const applyFieldErrors = (error, setError) => {
  const fieldErrors = Object.entries(error?.fields ?? {});
  fieldErrors.forEach(([path, message], index) => {
    const [fieldName] = path.split('.');
    setError(
      fieldName,
      { type: 'server', message },
      { shouldFocus: index === 0 },
    );
  });
  return fieldErrors.length > 0;
};
