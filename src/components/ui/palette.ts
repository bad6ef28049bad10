import type { PresetColour } from '../../store/model/cableColours';

const LIGHT_COLORS = {
  background: '#F3F5F7',
  surface: '#FFFFFF',
  border: '#DCE1E7',
  /** The outline of an input, with a contrast of 3 against both backgrounds. */
  controlBorder: '#76828F',
  text: '#14191F',
  secondaryText: '#566270',
  accent: '#0B5CD5',
  onAccent: '#FFFFFF',
  accentSurface: '#E4EEFD',
  copper: '#9A4A12',
  copperSurface: '#FBEBDD',
  fibre: '#066A73',
  fibreSurface: '#DAF4F5',
  error: '#B42318',
  errorSurface: '#FDE9E7',
  warning: '#8A5A00',
  warningSurface: '#FDF2D6',
  neutral: '#566270',
  neutralSurface: '#E7EBF0',
  selectedSegment: '#FFFFFF',
  canvasBackground: '#E7EBF0',
  scrim: 'rgba(7, 9, 12, 0.55)',
};

export type ThemeColors = typeof LIGHT_COLORS;
export type ColorName = keyof ThemeColors;
/** A foreground colour that has a matching `<tone>Surface` background. */
export type Tone = 'accent' | 'copper' | 'fibre' | 'error' | 'warning' | 'neutral';

const DARK_COLORS: ThemeColors = {
  background: '#0E1216',
  surface: '#181E25',
  border: '#2B343F',
  controlBorder: '#66727F',
  text: '#EDF1F5',
  secondaryText: '#9BA8B6',
  accent: '#74ABFF',
  onAccent: '#08182F',
  accentSurface: '#16294A',
  copper: '#F0A868',
  copperSurface: '#38240F',
  fibre: '#5AD6DF',
  fibreSurface: '#0C3135',
  error: '#FF9489',
  errorSurface: '#3F1714',
  warning: '#F2C55C',
  warningSurface: '#372A0A',
  neutral: '#9BA8B6',
  neutralSurface: '#232B35',
  selectedSegment: '#4A5666',
  canvasBackground: '#07090C',
  scrim: 'rgba(0, 0, 0, 0.7)',
};

export const THEME_COLORS = { light: LIGHT_COLORS, dark: DARK_COLORS };

/** Racks are dark in both themes. */
export const RACK_COLORS = {
  frame: '#39424E',
  emptyRU: '#12161B',
  divider: '#232930',
  text: '#EDF1F5',
  secondaryText: '#C3CCD6',
  textOnCable: '#07090C',
  reserved: '#F2C55C',
  selection: '#FFFFFF',
  circuit: '#A8CBFF',
  copper: { faceplate: '#2B2C30', outline: '#E09A5B' },
  fibre: { faceplate: '#12393F', outline: '#5AD6DF' },
  equipment: { faceplate: '#414B58', outline: '#AAB5C2' },
};

export const CABLE_COLORS: Record<PresetColour, string> = {
  blue: '#3B82F6',
  yellow: '#FACC15',
  green: '#22C55E',
  red: '#EF4444',
  orange: '#F97316',
  grey: '#9CA3AF',
  white: '#F8FAFC',
  black: '#0A0A0B',
  violet: '#A06BF5',
  aqua: '#2DD4D4',
  pink: '#F472B6',
  brown: '#8B5A2B',
};
