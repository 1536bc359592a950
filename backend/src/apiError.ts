import type { ErrorCode } from './schemas/error';

const STATUS_BY_CODE: Record<ErrorCode, number> = {
  invalidRequest: 400,
  invalidImage: 400,
  invalidCode: 401,
  codeExpired: 401,
  invalidToken: 401,
  notFound: 404,
  versionConflict: 409,
  designDeleted: 409,
  payloadTooLarge: 413,
  unsupportedMediaType: 415,
  designLimitReached: 422,
  idempotencyKeyReused: 422,
  rateLimited: 429,
  internalError: 500,
  mailFailed: 502,
  databaseBusy: 503,
};

interface ApiErrorOptions {
  field?: string;
  headers?: Record<string, string>;
  /** Properties that the response body has besides code, message and field. */
  details?: Record<string, unknown>;
}

/** A failure that the error handler sends to the client. */
export class ApiError extends Error {
  readonly code: ErrorCode;
  readonly status: number;
  readonly options: ApiErrorOptions;

  constructor(code: ErrorCode, message: string, options: ApiErrorOptions = {}) {
    super(message);
    this.code = code;
    this.status = STATUS_BY_CODE[code];
    this.options = options;
  }
}
