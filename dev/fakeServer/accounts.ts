import type { AccountResponse, VerifyResponse } from '@/shared/api/types';
import type { Clock, RandomSource } from '@/shared/services/system';
import { DAY_MS } from '@/shared/time';

import { HttpError } from './http';
import type { RecordStore } from './recordStore';

const TOKEN_LIFETIME_MS = 180 * DAY_MS;

export interface FakeAccount extends AccountResponse {
  id: string;
  /** `null` until a sync key is created, and after a reset. */
  recordStore: RecordStore | null;
}

export class Accounts {
  private readonly accountsByEmail = new Map<string, FakeAccount>();
  private readonly grantsByToken = new Map<string, { account: FakeAccount; expiresAt: number }>();

  constructor(
    private readonly clock: Clock,
    private readonly random: RandomSource,
  ) {}

  /** A new account is premium, as on the development server. Tests may change the result. */
  getOrCreateAccount(email: string): FakeAccount {
    const account = this.accountsByEmail.get(email) ?? {
      id: this.random.createUuid(),
      email,
      entitlement: { premium: true, productId: 'development', expiresAt: null },
      recordStore: null,
    };
    this.accountsByEmail.set(email, account);
    return account;
  }

  deleteAccount({ email }: FakeAccount): void {
    this.accountsByEmail.delete(email);
  }

  issueToken(email: string): VerifyResponse {
    const account = this.getOrCreateAccount(email);
    const token = this.random.createUuid();
    this.grantsByToken.set(token, { account, expiresAt: this.clock.now() + TOKEN_LIFETIME_MS });
    return { token, accountId: account.id };
  }

  revokeToken(token: string): void {
    this.grantsByToken.delete(token);
  }

  authenticateToken(token: string): FakeAccount {
    const grant = this.grantsByToken.get(token);
    const isValid =
      grant &&
      this.clock.now() < grant.expiresAt &&
      this.accountsByEmail.get(grant.account.email) === grant.account;
    if (!isValid) throw new HttpError('invalid_token');
    return grant.account;
  }
}
