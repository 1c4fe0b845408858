export const COLOUR_PRESETS = {
  'Sea blue': '#3F6C8C',
  Teal: '#3E8585',
  Sage: '#5C7F6B',
  Ochre: '#C1952F',
  Apricot: '#D9853B',
  Brick: '#B5533C',
  Rose: '#C47B7B',
  Plum: '#7D5675',
  'Ink blue': '#2B3A5C',
  Sepia: '#8A6A4A',
  Cream: '#E9DDC3',
  Grey: '#8C8C88',
  Black: '#2A2622',
};

export type ColourName = keyof typeof COLOUR_PRESETS;

const PRESET_NAMES_BY_HEX = new Map(
  Object.entries(COLOUR_PRESETS).map(([name, hex]) => [hex, name]),
);

export const isPresetColour = (colour: string): boolean =>
  PRESET_NAMES_BY_HEX.has(colour.toUpperCase());

/** Returns the preset's name, or the hex code of any other colour. */
export const formatColour = (colour: string): string =>
  PRESET_NAMES_BY_HEX.get(colour.toUpperCase()) ?? colour.toUpperCase();

/** Adds a missing `#` and expands `#RGB`. The result is not validated. */
export const normalizeHexColour = (text: string): string => {
  const digits = text.trim().replace(/^#/, '').toUpperCase();
  return `#${digits.length === 3 ? digits.replace(/./g, '$&$&') : digits}`;
};
