import { formatClock, formatSpokenCountdown } from '@/shared/format/duration';
import { formatNumber } from '@/shared/format/number';

export const strings = {
  errors: {
    unreachable: 'Can’t reach the server. Check your connection and try again.',
    serverError: 'The server had a problem. Try again in a moment.',
    unauthorized: 'Your sign-in has expired. Sign in again, then try once more.',
    forbidden: 'This account doesn’t have Premium.',
    unexpected: 'Something went wrong on this device. Try again.',
  },
  noServer: {
    title: 'Not available in this build',
    message:
      'This copy of Marzano was built without a sync server, so it has no accounts or sync. Everything else works, and you can move your data with a backup.',
  },
  unreadable: {
    title: 'Can’t read your sign-in',
    message: 'This device’s secure storage didn’t respond. You haven’t been signed out.',
  },
  email: {
    title: 'Sign in',
    message: 'We’ll email you a 6-digit code.\nNew here? It also creates your account.',
    label: 'Email',
    placeholder: 'you@example.com',
    hint: 'Used only to sign you in. No newsletters.',
    invalid: 'Enter an email address like you@example.com',
    submit: 'Send code',
    submitting: 'Sending…',
  },
  code: {
    title: 'Check your email',
    message: 'Enter the 6-digit code we sent to',
    label: 'Sign-in code',
    hint: 'The code works for 10 minutes.',
    verifying: 'Checking…',
    wrong: 'That code is wrong or has expired.',
    retry: 'Try again',
    resend: 'Send a new code',
    resendIn: (waitSec: number) => `Send a new code in ${formatClock(waitSec)}`,
    resent: 'New code sent',
    changeEmail: 'Use a different email',
    signedIn: (email: string) => `Signed in as ${email}`,
  },
  lockout: {
    wrongCodes: 'Too many wrong codes',
    requests: 'Too many codes requested',
    message: (waitSec: number) =>
      `You can ask for a new code in ${formatSpokenCountdown(waitSec)}.`,
  },
  account: {
    title: 'Account',
    signedIn: 'Signed in',
    expired: 'Sign-in expired',
    expiredMessage: 'Sign in again to keep Premium and sync working on this device.',
    signIn: 'Sign in',
    sync: 'Sync',
    deleteSection: 'Delete',
    deleteFooter: 'Neither removes the sessions on this device.',
    signedOutTitle: 'You’re not signed in',
    signedOutMessage: 'An account is needed only to sync devices or restore Premium.',
  },
  signOut: {
    label: 'Sign out',
    title: 'Sign out?',
    message:
      'Your sessions stay on this device. Sync and this account’s Premium stop until you sign in again, and sync will then ask for its passphrase.',
    pendingTitle: (count: number) =>
      count === 1 ? '1 change hasn’t synced' : `${formatNumber(count)} changes haven’t synced`,
    pendingMessage:
      'Nothing is lost from this device, but your other devices won’t catch up until you sign in and enter your passphrase again.',
    pendingConfirm: 'Sign out anyway',
    done: 'Signed out',
  },
  deleteCloudCopy: {
    label: 'Delete cloud copy',
    subtitle: 'Erases synced data and keeps the account',
    title: 'Delete the cloud copy?',
    message:
      'The encrypted copy on the server is erased for good and sync stops. Each device keeps what it already has.',
    done: 'Cloud copy deleted',
  },
  deleteAccount: {
    label: 'Delete account',
    subtitle: 'Erases your email and the cloud copy',
    title: 'Delete your account?',
    message:
      'Your email, the cloud copy and any Premium tied to this account are erased for good. Your devices keep their sessions.',
    done: 'Account deleted',
  },
} as const;
