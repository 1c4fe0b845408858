export const LIGHT_COLORS = {
  background: '#F4ECDD',
  surface: '#FFFBF2',
  surfaceVariant: '#EADFCB',
  border: '#E0D3BB',
  /** Outlines and inactive icons; never text. */
  outline: '#94826B',
  text: '#2E2118',
  textSecondary: '#6B5A49',
  primary: '#4A2E1C',
  onPrimary: '#FFF8EC',
  link: '#4A2E1C',
  red: '#A23B2C',
  blue: '#2F5773',
  green: '#44633E',
  purple: '#7A4E6E',
  /** The favourite star; never text. */
  gold: '#A06D0C',
  scrim: '#2E211880',
};

export type Palette = typeof LIGHT_COLORS;
export type ColorToken = keyof Palette;

export const DARK_COLORS: Palette = {
  background: '#1C1611',
  surface: '#282019',
  surfaceVariant: '#372C22',
  border: '#40342A',
  outline: '#85735E',
  text: '#F2E7D5',
  textSecondary: '#BBA991',
  primary: '#94623D',
  onPrimary: '#FFF8EC',
  link: '#E5C39A',
  red: '#EE9483',
  blue: '#92BAD6',
  green: '#A3C298',
  purple: '#CFA3C3',
  gold: '#E2B24F',
  scrim: '#000000A6',
};

export const TRANSPARENT = 'transparent';

/** Returns a #RRGGBB color at 12% opacity. */
export const getTint = (color: string): string => `${color}1F`;
