export const strings = {
  soundChannel: 'Timer alerts',
  silentChannel: 'Silent timer alerts',
  countdownChannel: 'Lock-screen countdown',
  actions: { startBreak: 'Start break', startFocus: 'Start focus', extend: '+5 min' },
} as const;
