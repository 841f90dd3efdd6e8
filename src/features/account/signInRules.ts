import { isApiError } from '@/shared/api/apiError';
import { SECOND_MS } from '@/shared/time';

export const CODE_LENGTH = 6;
export const RESEND_DELAY_MS = 30 * SECOND_MS;

export function normalizeEmail(email: string): string {
  return email.trim().toLowerCase();
}

/** Only the format is checked here; the server decides which addresses it can send to. */
export function hasEmailFormat(email: string): boolean {
  return /^[^\s@]+@[^\s@]+\.[^\s@.]+$/.test(normalizeEmail(email));
}

/** Keeps the digits of typed or pasted text, such as "Your code: 123 456". */
export function extractCode(text: string): string {
  return text.replace(/\D/g, '').slice(0, CODE_LENGTH);
}

export interface Lockout {
  /** `wrongCodes` also invalidates the pending code; after `requests` it can still be entered. */
  cause: 'wrongCodes' | 'requests';
  endsAt: number;
}

/** The lockout that a 429 response at `now` announces, or `null` for any other error. */
export function parseLockout(error: unknown, now: number): Lockout | null {
  if (!isApiError(error, 'rateLimited')) return null;
  const { code, retryAfterSec } = error.details;
  return {
    cause: code === 'sign_in_locked' ? 'wrongCodes' : 'requests',
    endsAt: now + (retryAfterSec ? retryAfterSec * SECOND_MS : RESEND_DELAY_MS),
  };
}
