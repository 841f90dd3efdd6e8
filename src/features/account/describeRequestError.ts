import { ApiError } from '@/shared/api/apiError';

import { strings } from './strings';

/** Tells the user why a request failed and what to do next. */
export function describeRequestError(error: Error): string {
  if (!(error instanceof ApiError)) return strings.errors.unexpected;
  switch (error.kind) {
    case 'unreachable':
    case 'unauthorized':
    case 'forbidden':
      return strings.errors[error.kind];
    default:
      return strings.errors.serverError;
  }
}
