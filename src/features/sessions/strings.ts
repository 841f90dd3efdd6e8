import { MAX_NOTE_LENGTH } from './session';

export const strings = {
  untaggedTitle: 'Focus',
  completed: 'Completed',
  abandoned: 'Abandoned',
  manual: 'Manual',
  minutes: (actualMin: number, plannedMin: number): string => `${actualMin} of ${plannedMin} min`,
  noteTooLong: `Keep the note to ${MAX_NOTE_LENGTH} characters.`,
} as const;
