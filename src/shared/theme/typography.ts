import type { TextStyle } from 'react-native';

export const fontFamily = {
  regular: 'PlusJakartaSans_400Regular',
  medium: 'PlusJakartaSans_500Medium',
  semibold: 'PlusJakartaSans_600SemiBold',
  bold: 'PlusJakartaSans_700Bold',
  clock: 'Manrope_200ExtraLight',
} as const;

export const typography = {
  display: { fontFamily: fontFamily.bold, fontSize: 36, lineHeight: 44, letterSpacing: -0.8 },
  largeTitle: { fontFamily: fontFamily.bold, fontSize: 30, lineHeight: 38, letterSpacing: -0.6 },
  title: { fontFamily: fontFamily.bold, fontSize: 22, lineHeight: 28, letterSpacing: -0.3 },
  headline: { fontFamily: fontFamily.bold, fontSize: 17, lineHeight: 24 },
  lead: { fontFamily: fontFamily.regular, fontSize: 17, lineHeight: 25 },
  body: { fontFamily: fontFamily.regular, fontSize: 15, lineHeight: 21 },
  footnote: { fontFamily: fontFamily.regular, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: fontFamily.medium, fontSize: 12, lineHeight: 16 },
  overline: {
    fontFamily: fontFamily.semibold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.5,
    textTransform: 'uppercase',
  },
} as const satisfies Record<string, TextStyle>;
