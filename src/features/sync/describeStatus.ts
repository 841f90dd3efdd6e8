import type { Tone } from '@/shared/theme';

import { strings } from './strings';
import type { SyncStatus } from './syncStatus';

/** The statuses that have a screen of their own instead of the status card. */
const SETUP_KINDS = ['loading', 'signedOut', 'off', 'createPassphrase', 'enterPassphrase'] as const;

export type CardStatus = SyncStatus & {
  kind: Exclude<SyncStatus['kind'], (typeof SETUP_KINDS)[number]>;
};

export function isCardStatus(status: SyncStatus): status is CardStatus {
  return SETUP_KINDS.every((kind) => kind !== status.kind);
}

export type StatusAction = keyof typeof strings.actions;

export interface StatusDescription {
  title: string;
  message: string;
  tone: Tone;
  /** What the user can do next, the main action first. */
  actions: StatusAction[];
}

export function describeStatus(status: CardStatus, pendingCount: number): StatusDescription {
  const text = strings.status;
  switch (status.kind) {
    case 'upToDate':
      return { ...text.upToDate, tone: 'break', actions: [] };
    case 'connecting':
    case 'downloading':
    case 'uploading':
      return { ...text[status.kind], tone: 'focus', actions: [] };
    case 'pending': {
      const message = text.pending.message(pendingCount);
      return { title: text.pending.title, message, tone: 'focus', actions: [] };
    }
    case 'offline': {
      const message = text.offline.message(pendingCount);
      return { title: text.offline.title, message, tone: 'neutral', actions: ['retry'] };
    }
    case 'failed':
      return { ...text.failed, tone: 'error', actions: ['retry'] };
    case 'rejected': {
      const reason = status.isAccountFull ? text.accountFull : text.rejected;
      return { ...reason, tone: 'error', actions: ['retry'] };
    }
    case 'signInAgain':
      return { ...text.signInAgain, tone: 'focus', actions: ['signIn'] };
    case 'lapsed':
      return { ...text.lapsed, tone: 'neutral', actions: ['seePremium', 'checkAgain'] };
    case 'confirmAccount':
      return { ...text.confirmAccount, tone: 'focus', actions: ['confirmAccount', 'turnOff'] };
    case 'updateRequired':
      return { ...text.updateRequired, tone: 'focus', actions: ['checkAgain'] };
  }
}

/** A word or two for the value of a row. Empty while the status is unknown. */
export function getStatusLabel(status: SyncStatus, pendingCount: number): string {
  const { labels } = strings;
  const pendingLabel = pendingCount > 0 ? labels.pending(pendingCount) : null;
  const labelsByKind: Record<SyncStatus['kind'], string> = {
    loading: '',
    signedOut: labels.off,
    off: labels.off,
    lapsed: labels.lapsed,
    signInAgain: labels.signInAgain,
    confirmAccount: labels.setup,
    createPassphrase: labels.passphrase,
    enterPassphrase: labels.passphrase,
    connecting: labels.syncing,
    downloading: labels.syncing,
    uploading: labels.syncing,
    pending: pendingLabel ?? labels.syncing,
    offline: pendingLabel ?? labels.offline,
    failed: labels.problem,
    rejected: labels.problem,
    upToDate: labels.upToDate,
    updateRequired: labels.updateRequired,
  };
  return labelsByKind[status.kind];
}
