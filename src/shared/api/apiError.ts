import type { AxiosError } from 'axios';

import type { ErrorCode, ErrorResponse } from './types';

const KIND_BY_STATUS = {
  401: 'unauthorized',
  403: 'forbidden',
  404: 'notFound',
  409: 'conflict',
  413: 'tooLarge',
  422: 'invalidRequest',
  429: 'rateLimited',
} as const;

type KnownStatus = keyof typeof KIND_BY_STATUS;

/**
 * `unreachable`: no response, including a timeout.
 * `serverError`: a 5xx status, or a response that is not the API's, such as a proxy's error page.
 */
export type ApiErrorKind = 'unreachable' | 'serverError' | (typeof KIND_BY_STATUS)[KnownStatus];

interface ApiErrorDetails {
  code?: ErrorCode;
  /** The `Retry-After` header of a `rateLimited` error. */
  retryAfterSec?: number;
  /** The record that caused a push to be rejected. */
  recordId?: string;
}

/** The rejection of every `ApiClient` method. It holds no token and no request body. */
export class ApiError extends Error {
  override readonly name = 'ApiError';

  constructor(
    readonly kind: ApiErrorKind,
    message: string,
    readonly details: ApiErrorDetails = {},
  ) {
    super(message);
  }
}

export function isApiError(error: unknown, kind: ApiErrorKind): error is ApiError {
  return error instanceof ApiError && error.kind === kind;
}

const RECORD_ID_PATTERN = /^Record ([0-9a-f-]{36}):/;

export function convertAxiosError(error: AxiosError<Partial<ErrorResponse> | null>): ApiError {
  const { response } = error;
  if (!response) return new ApiError('unreachable', error.message);
  const { code, detail } = response.data ?? {};
  // A proxy's 403 or 404 must not be read as a lapse or as a missing key.
  if (!code || !detail) return new ApiError('serverError', error.message);
  return new ApiError(KIND_BY_STATUS[response.status as KnownStatus] ?? 'serverError', detail, {
    code,
    retryAfterSec: Number(response.headers['retry-after']) || undefined,
    recordId: RECORD_ID_PATTERN.exec(detail)?.[1],
  });
}
