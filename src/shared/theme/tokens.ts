export const spacing = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  xxl: 24,
  xxxl: 32,
  huge: 40,
} as const;

export const radius = { control: 12, card: 16, sheet: 28, capsule: 999 } as const;

export const iconSize = { sm: 16, md: 20, lg: 24, xl: 44 } as const;

export const durationMs = { fast: 180, normal: 280, slow: 420 } as const;

export const softSpring = { damping: 24, stiffness: 260, mass: 1 } as const;

export const layout = {
  minTarget: 44,
  rowHeight: 56,
  sheetWidth: 560,
  tabBarWidth: 600,
  oneColumnWidth: 760,
  twoColumnWidth: 1120,
} as const;
