import { SECURE_KEYS } from '@/shared/services/storageKeys';
import type { KeyValueStore, Unsubscribe } from '@/shared/services/system';
import { createTaskQueue } from '@/shared/taskQueue';

export interface AccountSession {
  accountId: string;
  email: string;
  token: string;
  /** When the server first answered `token` with 401. The user must then sign in again. */
  rejectedAt: number | null;
}

export type SessionListener = (session: AccountSession | null) => unknown;

const listeners = new Set<SessionListener>();
/** Serialises updates, so that `markTokenRejected` cannot undo a concurrent sign-out. */
const enqueueUpdate = createTaskQueue();

/** `null` means signed out. Rejects if the store is unreadable, which is not a sign-out. */
export async function readAccountSession(
  secureStore: KeyValueStore,
): Promise<AccountSession | null> {
  return JSON.parse((await secureStore.getItem(SECURE_KEYS.accountSession)) ?? 'null');
}

/** A change to the session resolves only after the promise that `listener` returns for it. */
export function subscribeToAccountSession(listener: SessionListener): Unsubscribe {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/** Stores `session`, or signs out when it is `null`. */
export async function saveAccountSession(
  secureStore: KeyValueStore,
  session: AccountSession | null,
): Promise<void> {
  await enqueueUpdate(() => writeSession(secureStore, session));
  await notifyListeners(session);
}

/** Records a 401 response to `token`, unless the user has signed out or in again since. */
export async function markTokenRejected(
  secureStore: KeyValueStore,
  token: string,
  now: number,
): Promise<void> {
  const rejectedSession = await enqueueUpdate(async () => {
    const current = await readAccountSession(secureStore);
    if (current?.token !== token || current.rejectedAt !== null) return null;
    const session = { ...current, rejectedAt: now };
    await writeSession(secureStore, session);
    return session;
  });
  if (rejectedSession) await notifyListeners(rejectedSession);
}

function writeSession(secureStore: KeyValueStore, session: AccountSession | null): Promise<void> {
  return session
    ? secureStore.setItem(SECURE_KEYS.accountSession, JSON.stringify(session))
    : secureStore.removeItem(SECURE_KEYS.accountSession);
}

async function notifyListeners(session: AccountSession | null): Promise<void> {
  await Promise.all(Array.from(listeners, (listener) => listener(session)));
}
