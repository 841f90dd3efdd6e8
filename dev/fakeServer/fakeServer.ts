import type { Clock, RandomSource } from '@/shared/services/system';

import { Accounts, type FakeAccount } from './accounts';
import {
  HttpError,
  NO_CONTENT,
  parseBody,
  parseInput,
  type FakeRequest,
  type FakeResponse,
} from './http';
import {
  MAX_BATCH_RECORDS,
  MAX_BODY_BYTES,
  RecordStore,
  validateBatch,
  type RecordLimits,
} from './recordStore';
import * as schemas from './requestSchemas';
import { SignInChallenges } from './signInChallenges';

export interface FakeServerOptions extends Partial<RecordLimits> {
  clock: Clock;
  random: RandomSource;
  /** Receives the line that the development server prints for each sign-in code. */
  log?(message: string): void;
}

export interface FakeServer {
  /** The server's state, for tests to prepare and inspect. */
  accounts: Accounts;
  handleRequest(request: FakeRequest): FakeResponse;
}

/** The routes of server/, in memory. The contract suite keeps the two equivalent. */
export function createFakeServer({
  clock,
  random,
  log,
  pageSize = MAX_BATCH_RECORDS,
  maxAccountRecords = 500_000,
}: FakeServerOptions): FakeServer {
  const accounts = new Accounts(clock, random);
  const challenges = new SignInChallenges(clock, random);

  function authenticatePremium({ token }: FakeRequest): FakeAccount {
    const account = accounts.authenticateToken(token);
    if (!account.entitlement.premium) throw new HttpError('premium_required');
    return account;
  }

  const handlersByRoute: Record<string, (request: FakeRequest) => FakeResponse> = {
    'GET /health': () => ({ status: 200, body: { status: 'ok' } }),

    'POST /auth/code'(request) {
      const { email } = parseBody(schemas.codeRequestSchema, request);
      const code = challenges.createCode(email);
      log?.(`Sign-in code for ${email}: ${code}`);
      return NO_CONTENT;
    },

    'POST /auth/verify'(request) {
      const { email, code } = parseBody(schemas.verifyRequestSchema, request);
      challenges.redeemCode(email, code);
      return { status: 200, body: accounts.issueToken(email) };
    },

    'POST /auth/logout'({ token }) {
      accounts.authenticateToken(token);
      accounts.revokeToken(token);
      return NO_CONTENT;
    },

    'GET /account'({ token }) {
      const { email, entitlement } = accounts.authenticateToken(token);
      return { status: 200, body: { email, entitlement } };
    },

    'DELETE /account'({ token }) {
      accounts.deleteAccount(accounts.authenticateToken(token));
      return NO_CONTENT;
    },

    'GET /sync/key'(request) {
      const { recordStore } = authenticatePremium(request);
      if (!recordStore) throw new HttpError('not_found');
      return { status: 200, body: recordStore.key };
    },

    'PUT /sync/key'(request) {
      const account = authenticatePremium(request);
      const key = parseBody(schemas.keySchema, request);
      account.recordStore ??= new RecordStore(key, { pageSize, maxAccountRecords });
      if (JSON.stringify(account.recordStore.key) !== JSON.stringify(key)) {
        throw new HttpError('key_exists');
      }
      return { status: 201, body: key };
    },

    'POST /sync/push'(request) {
      const account = authenticatePremium(request);
      const { keyId } = parseInput(schemas.pushQuerySchema, request.query);
      const records = schemas.parseBatch(request);
      validateBatch(records);
      getRecordStore(account, keyId).storeRecords(records);
      return NO_CONTENT;
    },

    'GET /sync/pull'(request) {
      const account = authenticatePremium(request);
      const { keyId, since } = parseInput(schemas.pullQuerySchema, request.query);
      const page = getRecordStore(account, keyId).readPage(Number(since ?? 0));
      return { status: 200, body: { ...page, serverTime: new Date(clock.now()).toISOString() } };
    },

    'DELETE /sync'({ token, query }) {
      const account = accounts.authenticateToken(token);
      const { keyId } = parseInput(schemas.resetQuerySchema, query);
      if (!keyId || keyId === account.recordStore?.key.keyId) account.recordStore = null;
      return NO_CONTENT;
    },
  };

  function handleRequest(request: FakeRequest): FakeResponse {
    try {
      const handleRoute = handlersByRoute[request.route];
      if (!handleRoute) throw new HttpError('not_found');
      if ((request.body?.length ?? 0) > MAX_BODY_BYTES) throw new HttpError('payload_too_large');
      return handleRoute(request);
    } catch (error) {
      if (error instanceof HttpError) return error.response;
      throw error;
    }
  }

  return { accounts, handleRequest };
}

function getRecordStore({ recordStore }: FakeAccount, keyId: string): RecordStore {
  if (recordStore?.key.keyId !== keyId) throw new HttpError('key_mismatch');
  return recordStore;
}
