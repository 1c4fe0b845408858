import type {TextStyle} from 'react-native';

// PostScript names, which match the file names and so serve both platforms.
const SERIF = 'Literata-SemiBold';
const SERIF_ITALIC = 'Literata-Italic';
const SANS = 'IBMPlexSans-Regular';
const SANS_BOLD = 'IBMPlexSans-SemiBold';
const MONO = 'IBMPlexMono-Medium';

const LABEL = {
  fontFamily: MONO,
  letterSpacing: 0.7,
  textTransform: 'uppercase',
} as const;

export const TYPOGRAPHY = {
  year: {fontFamily: SERIF, fontSize: 44, lineHeight: 54},
  display: {fontFamily: SERIF, fontSize: 32, lineHeight: 38},
  number: {fontFamily: SERIF, fontSize: 30, lineHeight: 36},
  headline: {fontFamily: SERIF, fontSize: 26, lineHeight: 33},
  header: {fontFamily: SERIF, fontSize: 22, lineHeight: 28},
  title: {fontFamily: SERIF, fontSize: 19, lineHeight: 25},
  subtitle: {fontFamily: SERIF, fontSize: 17, lineHeight: 23},
  quote: {fontFamily: SERIF_ITALIC, fontSize: 17, lineHeight: 26},
  quoteSmall: {fontFamily: SERIF_ITALIC, fontSize: 13, lineHeight: 18},
  // No lineHeight: it misplaces the text of a single-line input on iOS.
  input: {fontFamily: SANS, fontSize: 16},
  body: {fontFamily: SANS, fontSize: 15, lineHeight: 21},
  chip: {fontFamily: SANS, fontSize: 14, lineHeight: 20},
  caption: {fontFamily: SANS, fontSize: 13, lineHeight: 18},
  captionBold: {fontFamily: SANS_BOLD, fontSize: 13, lineHeight: 18},
  button: {fontFamily: SANS_BOLD, fontSize: 15, lineHeight: 21},
  label: {...LABEL, fontSize: 12, lineHeight: 16},
  labelSmall: {...LABEL, fontSize: 11, lineHeight: 14},
  labelMedium: {...LABEL, fontSize: 15, lineHeight: 21},
  labelLarge: {...LABEL, fontSize: 21, lineHeight: 28},
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TYPOGRAPHY;
