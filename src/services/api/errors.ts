import type { ErrorBody, ErrorCode } from '../../types/api';

/** Our server answered with its own error body. */
export class ApiError extends Error {
  readonly status: number;
  readonly code: ErrorCode;
  readonly body: ErrorBody;

  constructor(status: number, body: ErrorBody) {
    super(body.message);
    this.status = status;
    this.code = body.code;
    this.body = body;
  }
}

/** Our server did not answer: no network, a timeout, or a proxy's reply. */
export class ConnectionError extends Error {}

export function hasErrorCode(
  error: unknown,
  code: ErrorCode,
): error is ApiError {
  return error instanceof ApiError && error.code === code;
}

const REJECTION_STATUSES = [400, 403, 404, 409, 413, 415, 422];

/** Whether sending the same request again would be refused again. */
export function isRejection(error: unknown): error is ApiError {
  return error instanceof ApiError && REJECTION_STATUSES.includes(error.status);
}

/** A `catch` handler for requests whose resource may be gone already. */
export function ignoreNotFound(error: unknown) {
  if (!(error instanceof ApiError) || error.status !== 404) {
    throw error;
  }
}
