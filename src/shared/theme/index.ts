export { applyOpacity, mixColors } from './color';
export { createStyles } from './createStyles';
export type { Theme, Tone } from './themes';
export { durationMs, iconSize, layout, radius, softSpring, spacing } from './tokens';
export { fontFamily, typography } from './typography';
export { useTheme } from './useTheme';
