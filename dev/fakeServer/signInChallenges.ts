import type { Clock, RandomSource } from '@/shared/services/system';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/shared/time';

import { HttpError } from './http';

const CODE_LIFETIME_MS = 10 * MINUTE_MS;
const MAX_CODES_PER_HOUR = 10;
const MAX_CONSECUTIVE_FAILURES = 5;
const MAX_FAILURES_PER_DAY = 20;
const SHORT_LOCKOUT_MS = 15 * MINUTE_MS;

interface Challenge {
  code: { value: string; expiresAt: number } | null;
  consecutiveFailureCount: number;
  lockedUntil: number;
  sendTimes: number[];
  failureTimes: number[];
}

/** The one-time codes, lockouts and send limits of each email address. */
export class SignInChallenges {
  private readonly challengesByEmail = new Map<string, Challenge>();

  constructor(
    private readonly clock: Clock,
    private readonly random: RandomSource,
  ) {}

  createCode(email: string): string {
    const now = this.clock.now();
    const challenge = this.getUnlockedChallenge(email);
    challenge.sendTimes = challenge.sendTimes.filter((time) => time > now - HOUR_MS);
    if (challenge.sendTimes.length >= MAX_CODES_PER_HOUR) {
      const retryAfterMs = Math.min(...challenge.sendTimes) + HOUR_MS - now;
      throw new HttpError('rate_limited', 'Too many codes were requested', retryAfterMs);
    }
    challenge.sendTimes.push(now);
    const value = Array.from(this.random.createBytes(6), (byte) => byte % 10).join('');
    challenge.code = { value, expiresAt: now + CODE_LIFETIME_MS };
    return value;
  }

  /** Throws unless `code` is the pending code of `email`. */
  redeemCode(email: string, code: string): void {
    const now = this.clock.now();
    const challenge = this.getUnlockedChallenge(email);
    if (challenge.code?.value === code && now < challenge.code.expiresAt) {
      resetChallenge(challenge, 0);
      return;
    }
    challenge.failureTimes = [...challenge.failureTimes.filter((time) => time > now - DAY_MS), now];
    challenge.consecutiveFailureCount += 1;
    if (challenge.failureTimes.length >= MAX_FAILURES_PER_DAY) {
      resetChallenge(challenge, now + DAY_MS);
    } else if (challenge.consecutiveFailureCount >= MAX_CONSECUTIVE_FAILURES) {
      resetChallenge(challenge, now + SHORT_LOCKOUT_MS);
    }
    throw new HttpError('invalid_code');
  }

  private getUnlockedChallenge(email: string): Challenge {
    const challenge = this.challengesByEmail.get(email) ?? {
      code: null,
      consecutiveFailureCount: 0,
      lockedUntil: 0,
      sendTimes: [],
      failureTimes: [],
    };
    this.challengesByEmail.set(email, challenge);
    const lockoutMs = challenge.lockedUntil - this.clock.now();
    if (lockoutMs > 0) throw new HttpError('sign_in_locked', `${email} is locked`, lockoutMs);
    return challenge;
  }
}

function resetChallenge(challenge: Challenge, lockedUntil: number): void {
  challenge.code = null;
  challenge.consecutiveFailureCount = 0;
  challenge.lockedUntil = lockedUntil;
}
