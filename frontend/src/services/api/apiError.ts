import { isAxiosError, isCancel } from 'axios';

import type { components } from '@/types/api.generated';

type ErrorBody = components['schemas']['ApiError'];

/** The server's codes, and those of requests that it did not answer. */
export type ApiErrorCode = ErrorBody['code'] | 'unreachable' | 'timeout' | 'canceled';

/** Holds no token, address or request body, so that it is safe to report. */
export class ApiError extends Error {
  override name = 'ApiError';

  constructor(
    readonly code: ApiErrorCode,
    readonly field: string | null = null,
    readonly retryAfterSeconds = 0,
  ) {
    super(field ? `Request failed with ${code} at "${field}"` : `Request failed with ${code}`);
  }
}

export function hasErrorCode(error: unknown, ...codes: readonly ApiErrorCode[]): error is ApiError {
  return error instanceof ApiError && codes.includes(error.code);
}

export function convertAxiosError(error: unknown): unknown {
  if (isCancel(error)) return new ApiError('canceled');
  if (!isAxiosError<Partial<ErrorBody> | null>(error)) return error;
  if (error.code === 'ETIMEDOUT') return new ApiError('timeout');

  // A response without a code comes from a proxy or a captive portal, not from the server.
  const { data, headers } = error.response ?? {};
  return new ApiError(data?.code ?? 'unreachable', data?.field, Number(headers?.['retry-after']) || 0);
}
