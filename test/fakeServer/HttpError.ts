/** Thrown by a fake route to answer with the server's error body. */
export class HttpError extends Error {
  constructor(status, code, extraFields = {}) {
    super(code);
    this.response = { status, data: { code, message: code, ...extraFields } };
  }
}
