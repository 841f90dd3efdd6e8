import { formatCount, formatNumber } from '@/shared/format/number';

import { MIN_PASSPHRASE_LENGTH } from './encryption/passphrase';

function formatChanges(count: number): string {
  return formatCount(count, 'change');
}

export const strings = {
  title: 'Sync',
  actions: {
    signIn: 'Sign in',
    retry: 'Try again',
    checkAgain: 'Check again',
    seePremium: 'See Premium',
    confirmAccount: 'Upload to this account',
    turnOff: 'Not now',
  },
  retrying: 'Trying again…',
  checking: 'Checking again…',
  stopped: {
    reset: 'Sync was reset on another device',
    updateRequired: 'Update Marzano to keep syncing',
    open: 'Open',
  },
  signInExpired: 'Your sign-in has expired',
  labels: {
    off: 'Off',
    lapsed: 'Paused',
    signInAgain: 'Sign in again',
    setup: 'Finish setup',
    passphrase: 'Passphrase needed',
    syncing: 'Syncing…',
    pending: (count: number) => `${formatNumber(count)} pending`,
    upToDate: 'Up to date',
    offline: 'Offline',
    problem: 'Needs attention',
    updateRequired: 'Update needed',
  },
  intro: {
    title: 'Sync is off',
    message: 'New sessions stay on this device.',
    timer: {
      title: 'One timer everywhere',
      subtitle: 'Start on your phone, pause on your tablet',
    },
    history: {
      title: 'The same history',
      subtitle: 'Sessions, tags and goal, even offline',
    },
    privacy: {
      title: 'Only you can read it',
      subtitle: 'Encrypted with your own passphrase',
    },
    signIn: 'Sign in to sync',
    turnOn: 'Turn on sync',
  },
  status: {
    connecting: { title: 'Connecting…', message: 'Checking your account for changes.' },
    downloading: {
      title: 'Downloading your history',
      message: 'You can keep using the timer meanwhile.',
    },
    uploading: {
      title: 'Uploading your history',
      message: 'You can keep using the timer meanwhile.',
    },
    pending: {
      title: 'Syncing…',
      message: (count: number) =>
        count > 0 ? `Sending ${formatChanges(count)}.` : 'Sending your latest changes.',
    },
    upToDate: {
      title: 'Up to date',
      message: 'To add a device, sign in there and enter the same passphrase.',
    },
    offline: {
      title: 'Offline',
      message: (count: number) =>
        count > 0
          ? `${formatChanges(count)} saved on this device will sync when you’re back online.`
          : 'Can’t reach the server. Sync continues when you’re back online.',
    },
    failed: {
      title: 'Sync hit a problem',
      message: 'Your changes are safe on this device. Marzano keeps trying by itself.',
    },
    rejected: {
      title: 'Some changes didn’t sync',
      message: 'The server refused them. They’re safe on this device, and the rest is in sync.',
    },
    accountFull: {
      title: 'Your cloud copy is full',
      message: 'New sessions are saved on this device only. Edits to synced ones still go through.',
    },
    signInAgain: {
      title: 'Sign in again',
      message:
        'Your sign-in has expired or the account was deleted, so sync is paused. Your changes are safe on this device.',
    },
    lapsed: {
      title: 'Sync is paused',
      message: 'Sync needs Premium. Your cloud copy is kept, and sync continues when you renew.',
    },
    confirmAccount: {
      title: 'Sync with a different account?',
      message:
        'This device last synced with another account. If you continue, the sessions and tags on this device are added to the account you’re signed in to now.',
    },
    updateRequired: {
      title: 'Update Marzano',
      message: 'Another device syncs with a newer version. Update the app here to continue.',
    },
  },
  progress: {
    downloaded: (count: number) => `${formatCount(count, 'item')} downloaded`,
    uploaded: (count: number, total: number) =>
      `${formatNumber(count)} of ${formatCount(total, 'item')} uploaded`,
  },
  details: {
    syncOn: 'Sync this device',
    pending: 'Pending changes',
    lastSynced: 'Last synced',
    justNow: 'Just now',
    never: 'Not yet',
    today: 'Today',
    skipped: 'Skipped items',
    skippedHint:
      'Damaged or altered in the cloud. Nothing here was changed. Reset sync to upload fresh copies.',
    rejected: 'Refused by the server',
    account: 'Account',
    footer:
      'Encrypted end to end. The server sees your email and the type and time of each change, never its content.',
  },
  passphrase: {
    label: 'Passphrase',
    show: 'Show passphrase',
    hide: 'Hide passphrase',
  },
  createPassphrase: {
    title: 'Create a passphrase',
    message: 'It encrypts your data before it leaves this device. You’ll enter it on each device.',
    resetTitle: 'Sync was reset',
    resetMessage:
      'The cloud copy was erased from another device. Create a new passphrase to upload what this one has.',
    hint: `At least ${MIN_PASSPHRASE_LENGTH} characters. A few random words work well.`,
    tooShort: `Use at least ${MIN_PASSPHRASE_LENGTH} characters`,
    repeatLabel: 'Repeat passphrase',
    mismatch: 'The two passphrases don’t match',
    firstWarning: {
      title: 'We can’t recover it',
      message: 'If you lose the passphrase, nobody can unlock your cloud copy, not even us.',
    },
    submit: 'Continue',
    secondWarning: {
      title: 'Have you saved it?',
      message:
        'Without this passphrase, your cloud copy is lost for good. Keep it in a password manager or write it down.',
      confirmLabel: 'I’ve saved it',
      cancelLabel: 'Go back',
    },
    keyExists: 'Another device has just created a passphrase. Enter that one.',
  },
  enterPassphrase: {
    title: 'Enter your passphrase',
    message: 'Use the one you created when you turned on sync on your first device.',
    resetTitle: 'Sync was reset',
    resetMessage:
      'Another device set a new passphrase. Enter it to continue. Everything on this device is kept.',
    required: 'Enter your passphrase',
    wrong: 'That passphrase doesn’t match. Check capitals and spaces.',
    submit: 'Unlock',
    submitting: 'Unlocking…',
    forgot: 'Forgot your passphrase?',
  },
  reset: {
    label: 'Reset sync',
    subtitle: 'Start over with a new passphrase',
    title: 'Reset sync?',
    message:
      'The cloud copy is erased for good, and anything that exists only there is lost. Each device keeps what it has and uploads it under your new passphrase.',
    done: 'Cloud copy erased',
  },
} as const;
