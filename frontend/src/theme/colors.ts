const LIGHT_COLORS = {
  background: '#FBF9F5',
  surface: '#FFFFFF',
  surfaceMuted: '#F2EEE7',
  outline: '#E6E0D6',
  text: '#29251F',
  textSecondary: '#6B645C',
  primary: '#1E6B57',
  onPrimary: '#FFFFFF',
  primaryContainer: '#E6F1EC',
  streak: '#8A5200',
  streakContainer: '#FCF0DA',
  error: '#B3261E',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;
export type ColorScheme = 'light' | 'dark';

const DARK_COLORS: Colors = {
  background: '#181613',
  surface: '#26231F',
  surfaceMuted: '#322E29',
  outline: '#3A362F',
  text: '#F4F0E9',
  textSecondary: '#ABA398',
  primary: '#7CCBB0',
  onPrimary: '#10201B',
  primaryContainer: '#1F352E',
  streak: '#F2BC66',
  streakContainer: '#3A2D17',
  error: '#FF9A8F',
};

export const COLORS: Record<ColorScheme, Colors> = {
  light: LIGHT_COLORS,
  dark: DARK_COLORS,
};

/** Drawn covers look the same in both colour schemes. */
export const COVER_COLORS = [
  '#A8522B',
  '#34507A',
  '#1E6B57',
  '#5B3F6B',
  '#8C3A44',
  '#2F6470',
  '#75601F',
  '#3F4650',
];
export const COVER_TEXT_COLOR = '#FFF8EC';
export const COVER_SPINE_COLOR = 'rgba(0, 0, 0, 0.2)';
export const SWITCH_THUMB_COLOR = '#FFFFFF';
