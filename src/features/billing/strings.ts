import type { Plan } from '@/shared/services/billingService';

export const strings = {
  title: 'Marzano Premium',
  subtitle: 'See how you focus best.',
  benefits: {
    insights: { title: 'Heatmap and insights', subtitle: 'Find your best hours' },
    tags: { title: 'Tags', subtitle: 'Know where the time went' },
    history: { title: 'Your whole history', subtitle: 'Beyond the last 30 days' },
    export: { title: 'CSV and PDF export', subtitle: 'Reports ready to send' },
    sync: { title: 'Encrypted sync', subtitle: 'Start here, finish on your tablet' },
    themes: { title: 'Five themes', subtitle: 'From sepia to midnight' },
  },
  plans: 'Plans',
  planNames: { month: 'Monthly', year: 'Yearly' },
  perPeriod: { month: 'per month', year: 'per year' },
  saving: (percent: string): string => `Save ${percent}`,
  buy: ({ priceLabel, period }: Plan): string => `Buy for ${priceLabel} a ${period}`,
  purchasing: 'Waiting for the store…',
  renewal: ({ period }: Plan): string => `Renews every ${period} until you cancel.`,
  restore: 'Restore',
  restorePurchases: 'Restore purchases',
  restoring: 'Restoring…',
  loadingPlans: 'Getting prices…',
  plansFailed: {
    title: 'Can’t reach the store',
    message: 'Check your connection to see prices.',
    action: 'Try again',
  },
  unavailable: {
    title: 'Purchases are unavailable in this build',
    message: 'If your account already has Premium, tap Restore to sign in and unlock it.',
  },
  outcomes: {
    cancelled: 'Purchase cancelled. You haven’t been charged.',
    pending: 'Your purchase is waiting for approval. Premium unlocks as soon as it goes through.',
    failed: 'The purchase didn’t go through. Try again.',
    saveFailed: 'Your purchase went through, but this device couldn’t save it. Tap Restore.',
    restored: 'Premium restored.',
    nothingToRestore: 'We found no active subscription to restore.',
    restoreFailed: 'Couldn’t check your purchases. Check your connection and try again.',
  },
  subscribed: {
    welcomeTitle: 'Welcome to Premium',
    title: 'You have Premium',
    noExpiry: 'Everything is unlocked.',
    until: (date: string): string =>
      `Everything is unlocked. Your current period runs until ${date}.`,
    grace: 'We couldn’t confirm your renewal. Go online to keep Premium.',
    done: 'Done',
  },
  gate: {
    action: 'See Premium',
    lapsed: 'Your Premium has ended. Nothing was deleted, and it all comes back when you renew.',
    heatmap: {
      name: 'Heatmap',
      title: 'Find your best hours',
      message: 'See your focus across every hour of the week.',
    },
    insights: {
      name: 'Insights',
      title: 'Learn what works for you',
      message: 'Follow your weekly trend and get suggestions drawn from your own sessions.',
    },
    tags: {
      name: 'Tags',
      title: 'Know where the time went',
      message: 'Tag sessions by project or subject, then filter your stats by tag.',
    },
    export: {
      name: 'Export',
      title: 'Reports ready to send',
      message: 'Share any date range as a spreadsheet or a PDF report.',
    },
    themes: {
      name: 'Theme',
      title: 'Make it yours',
      message: 'Choose from five themes, from warm sepia to deep midnight.',
    },
    sync: {
      name: 'Sync',
      title: 'Start here, finish there',
      message: 'Keep your timer and history on all your devices, encrypted end to end.',
    },
  },
  privacy: {
    title: 'Privacy',
    summary:
      'Your focus history is yours. Marzano has no ads and no analytics, and never sells data.',
    sections: [
      {
        title: 'On your device',
        body: 'Sessions, notes, tags and settings are stored on this device. Marzano contacts no server until you sign in. On an iPhone or iPad, your own device backup includes this data.',
      },
      {
        title: 'If you sign in',
        body: 'The server stores your email address, to send sign-in codes and identify your account, and whether the account has Premium.',
      },
      {
        title: 'If you turn on sync',
        body: 'Records are encrypted on your device with a key made from your passphrase. The server stores the ciphertext and each record’s id, type and modification time, and whether it was deleted. It never sees your passphrase and cannot read your records.',
      },
      {
        title: 'Files you share',
        body: 'Exports and backups are not encrypted. They go only where you send them.',
      },
      {
        title: 'Deleting your data',
        body: 'Delete all data, in Settings, erases this device. Under Account you can delete the cloud copy, or the whole account, at any time.',
      },
    ],
  },
  terms: {
    title: 'Terms',
    summary: 'The timer is free to use. Premium is an optional subscription.',
    sections: [
      {
        title: 'Subscription',
        body: 'Premium is billed monthly or yearly at the price shown before you buy. It renews automatically until you cancel it in your store account, and stays active to the end of the period you paid for. Refunds follow the store’s rules.',
      },
      {
        title: 'When Premium ends',
        body: 'Nothing is deleted. History shows the last 30 days, the theme returns to Light, and the heatmap, insights, tags, export and sync lock until you renew. Backup and import stay free.',
      },
      {
        title: 'Your passphrase',
        body: 'Only you know your sync passphrase. If you lose it, nobody can recover the cloud copy. The data on your devices is not affected.',
      },
      {
        title: 'Your content',
        body: 'What you record belongs to you. You can back it up or delete it whenever you like.',
      },
      {
        title: 'No guarantee',
        body: 'Marzano is provided as is. Your device can delay or silence notifications, so don’t rely on it for anything where safety is at stake.',
      },
    ],
  },
} as const;
