import {Platform, type TextStyle} from 'react-native';

// PostScript names, which match the file names and so serve both platforms.
const SERIF = 'Literata-SemiBold';
const SERIF_ITALIC = 'Literata-Italic';
const SANS = 'IBMPlexSans-Regular';
const SANS_BOLD = 'IBMPlexSans-SemiBold';
const MONO = 'IBMPlexMono-Medium';

const SERIF_LINE_HEIGHT_RATIO = 1.485;

// iOS selects the face by fontStyle. Android would look for an _italic font file.
const QUOTE = {
  fontFamily: SERIF_ITALIC,
  fontStyle: Platform.OS === 'ios' ? 'italic' : 'normal',
} as const;

// iOS draws a line too high when lineHeight is below the font's own, so large
// text keeps that height and a negative margin removes the excess.
const createLargeSerif = (fontSize: number, height: number) => {
  const lineHeight = Math.ceil(fontSize * SERIF_LINE_HEIGHT_RATIO);
  return {
    fontFamily: SERIF,
    fontSize,
    lineHeight,
    marginVertical: (height - lineHeight) / 2,
  };
};

const LABEL = {
  fontFamily: MONO,
  letterSpacing: 0.7,
  textTransform: 'uppercase',
} as const;

export const TYPOGRAPHY = {
  year: createLargeSerif(44, 54),
  display: createLargeSerif(32, 38),
  number: createLargeSerif(30, 36),
  headline: {fontFamily: SERIF, fontSize: 26, lineHeight: 33},
  header: createLargeSerif(22, 28),
  title: {fontFamily: SERIF, fontSize: 19, lineHeight: 25},
  subtitle: {fontFamily: SERIF, fontSize: 17, lineHeight: 23},
  quote: {...QUOTE, fontSize: 17, lineHeight: 26},
  quoteSmall: {...QUOTE, fontSize: 13, lineHeight: 18},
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
