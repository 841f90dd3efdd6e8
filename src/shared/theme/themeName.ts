export const THEME_NAMES = ['light', 'dark', 'sepia', 'midnight', 'forest'] as const;

export type ThemeName = (typeof THEME_NAMES)[number];
