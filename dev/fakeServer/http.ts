import * as z from 'zod/mini';

import type { ErrorCode } from '@/shared/api/types';

export interface FakeRequest {
  /** The method and the path, such as `GET /sync/pull`. */
  route: string;
  /** Empty when the request has no bearer token. */
  token: string;
  query: Record<string, unknown>;
  /** JSON text. */
  body: string | undefined;
}

export interface FakeResponse {
  status: number;
  headers?: Record<string, string>;
  body?: unknown;
}

export const NO_CONTENT: FakeResponse = { status: 204 };

const STATUS_BY_CODE = {
  invalid_code: 401,
  invalid_token: 401,
  premium_required: 403,
  not_found: 404,
  key_exists: 409,
  key_mismatch: 409,
  payload_too_large: 413,
  quota_exceeded: 413,
  invalid_request: 422,
  sign_in_locked: 429,
  rate_limited: 429,
  internal_error: 500,
} satisfies Partial<Record<ErrorCode, number>>;

export class HttpError extends Error {
  readonly response: FakeResponse;

  constructor(code: keyof typeof STATUS_BY_CODE, detail: string = code, retryAfterMs?: number) {
    super(detail);
    this.response = {
      status: STATUS_BY_CODE[code],
      headers: retryAfterMs ? { 'retry-after': String(Math.ceil(retryAfterMs / 1000)) } : {},
      body: { code, detail },
    };
  }
}

/** Throws the 422 error, with `prefix` before its detail, if `value` does not match `schema`. */
export function parseInput<Output>(
  schema: z.ZodMiniType<Output>,
  value: unknown,
  prefix = '',
): Output {
  const result = schema.safeParse(value);
  if (!result.success) {
    throw new HttpError('invalid_request', prefix + z.prettifyError(result.error));
  }
  return result.data;
}

export function parseBody<Output>(schema: z.ZodMiniType<Output>, request: FakeRequest): Output {
  return parseInput(schema, JSON.parse(request.body ?? 'null'));
}
