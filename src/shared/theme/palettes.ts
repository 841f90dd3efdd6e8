import type { ThemeName } from './themeName';

/** Dark, middle and highlight stops. */
export type Gradient = readonly [string, string, string];

export interface Palette {
  background: string;
  card: string;
  inputBackground: string;
  text: string;
  textSecondary: string;
  focusAccent: string;
  breakAccent: string;
  onAccent: string;
  error: string;
  dialGradient: Gradient;
}

export const PALETTES: Record<ThemeName, Palette> = {
  light: {
    background: '#F4F4F5',
    card: '#FFFFFF',
    inputBackground: '#EAEAEE',
    text: '#18181B',
    textSecondary: '#52525B',
    focusAccent: '#C2351D',
    breakAccent: '#047055',
    onAccent: '#FFFFFF',
    error: '#B91C1C',
    dialGradient: ['#2A0E14', '#C2351D', '#F59E4B'],
  },
  dark: {
    background: '#09090B',
    card: '#1C1C22',
    inputBackground: '#2A2A32',
    text: '#F4F4F5',
    textSecondary: '#A1A1AA',
    focusAccent: '#FF7F61',
    breakAccent: '#34D399',
    onAccent: '#1A0905',
    error: '#F87171',
    dialGradient: ['#170A10', '#A82C1C', '#D9782D'],
  },
  sepia: {
    background: '#F3EADB',
    card: '#FBF5EA',
    inputBackground: '#E9DEC9',
    text: '#33281C',
    textSecondary: '#65543F',
    focusAccent: '#9C3F16',
    breakAccent: '#456526',
    onAccent: '#FFFFFF',
    error: '#A61B1B',
    dialGradient: ['#2B1A0E', '#9C3F16', '#D9A04B'],
  },
  midnight: {
    background: '#080B16',
    card: '#141A2E',
    inputBackground: '#1F2845',
    text: '#EEF2FF',
    textSecondary: '#9AA6C8',
    focusAccent: '#86AEFF',
    breakAccent: '#8CCDB5',
    onAccent: '#080B16',
    error: '#F98C8C',
    dialGradient: ['#0A0F28', '#2F4FC4', '#8B5CF6'],
  },
  forest: {
    background: '#0B1511',
    card: '#15241D',
    inputBackground: '#20352A',
    text: '#ECF5EF',
    textSecondary: '#9DB5A7',
    focusAccent: '#7FD1A0',
    breakAccent: '#E8C170',
    onAccent: '#0B1511',
    error: '#F98C8C',
    dialGradient: ['#07170F', '#1B7049', '#8FAE48'],
  },
};
