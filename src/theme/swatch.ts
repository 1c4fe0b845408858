import {colord, extend} from 'colord';
import mixPlugin from 'colord/plugins/mix';
import {memoize} from 'es-toolkit';
import {LIGHT_COLORS} from './colors';

extend([mixPlugin]);

// A swatch depicts a physical card, so it is the same in both themes.
export const SWATCH_BORDER_COLOR = '#FFFDF8';
const HIGHLIGHT = '#FFF6E2';
const SHADOW = '#1D130B';

const mixColors = (background: string, foreground: string, ratio: number) =>
  colord(background).mix(foreground, ratio, 'rgb').toHex();

export const getSwatchTones = memoize((colour: string) => ({
  highlight: HIGHLIGHT,
  tint: mixColors(HIGHLIGHT, colour, 0.34),
  light: mixColors(HIGHLIGHT, colour, 0.66),
  base: colour,
  shade: mixColors(SHADOW, colour, 0.68),
}));

export type SwatchTone = keyof ReturnType<typeof getSwatchTones>;

export const getContrastColor = (colour: string): string =>
  colord(colour).isDark() ? LIGHT_COLORS.onPrimary : LIGHT_COLORS.text;
