export const strings = {
  phaseNames: { focus: 'Focus', break: 'Break', longBreak: 'Long break' },
  endsAt: (time: string): string => `Ends at ${time}`,
  nextPhaseAt: (phaseName: string, time: string): string => `${phaseName} starts at ${time}`,
  paused: (phaseName: string): string => `${phaseName} paused`,
  remaining: (clock: string): string => `${clock} left`,
  complete: (phaseName: string): string => `${phaseName} complete`,
  nextPhaseSpan: (phaseName: string, startTime: string, endTime: string): string =>
    `${phaseName} from ${startTime} to ${endTime}`,
  readyAfter: { focus: 'Tap to start your break', break: 'Tap to start your next focus' },
} as const;
