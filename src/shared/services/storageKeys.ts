/** Every key of the secure store. The store cannot list its keys, so erasure iterates over these. */
export const SECURE_KEYS = {
  deviceId: 'deviceId',
  accountSession: 'accountSession',
  syncKey: 'syncKey',
} as const;

export const FLAG_KEYS = {
  onboardingDone: 'onboardingDone',
  notificationPromptAnswered: 'notificationPromptAnswered',
} as const;
