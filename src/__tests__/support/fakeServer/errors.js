/** Thrown by a handler to answer with an error response. */
export class HttpError extends Error {
  constructor(status, code, fields) {
    super(code);
    this.response = { status, data: { code, message: code, fields } };
  }
}

/** Thrown by a handler to fail the request without a response. */
export class ConnectionError extends Error {}
