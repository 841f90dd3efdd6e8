export const strings = {
  untaggedTitle: 'Focus',
  completed: 'Completed',
  abandoned: 'Abandoned',
  manual: 'Manual',
  minutes: (actualMin: number, plannedMin: number): string => `${actualMin} of ${plannedMin} min`,
} as const;
