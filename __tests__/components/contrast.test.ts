import {colord, extend} from 'colord';
import a11yPlugin from 'colord/plugins/a11y';
import mixPlugin from 'colord/plugins/mix';
import {COLOUR_PRESETS} from '../../src/domain/colours';
import {
  DARK_COLORS,
  getTint,
  LIGHT_COLORS,
  type ColorToken,
} from '../../src/theme/colors';
import {getContrastColor} from '../../src/theme/swatch';

extend([a11yPlugin, mixPlugin]);

const TEXT_SURFACE_PAIRS: [ColorToken, ColorToken][] = [
  ['text', 'background'],
  ['text', 'surface'],
  ['text', 'surfaceVariant'],
  ['textSecondary', 'background'],
  ['textSecondary', 'surface'],
  ['textSecondary', 'surfaceVariant'],
  ['link', 'background'],
  ['link', 'surface'],
  ['link', 'surfaceVariant'],
  ['red', 'background'],
  ['red', 'surface'],
  ['onPrimary', 'primary'],
  ['background', 'text'],
  ['surface', 'red'],
];

const TAG_TOKENS: ColorToken[] = [
  'textSecondary',
  'green',
  'blue',
  'purple',
  'red',
];

/** contrast ignores alpha, so the tint is first composited over its surface. */
const compositeTint = (color: string, surface: string) =>
  colord(surface).mix(color, colord(getTint(color)).alpha(), 'rgb');

describe.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('the %s theme has 4.5:1 contrast', (_, colors) => {
  it.each(TEXT_SURFACE_PAIRS)('for %s on %s', (textToken, surfaceToken) => {
    expect(
      colord(colors[textToken]).contrast(colors[surfaceToken]),
    ).toBeGreaterThanOrEqual(4.5);
  });

  describe.each(['background', 'surface'] as const)(
    'on a tint over %s',
    surfaceToken => {
      it.each(TAG_TOKENS)('for %s', token => {
        expect(
          compositeTint(colors[token], colors[surfaceToken]).contrast(
            colors[token],
          ),
        ).toBeGreaterThanOrEqual(4.5);
      });
    },
  );
});

it.each(Object.entries(COLOUR_PRESETS))(
  'the check icon has 3:1 contrast on %s',
  (_, colour) => {
    expect(
      colord(colour).contrast(getContrastColor(colour)),
    ).toBeGreaterThanOrEqual(3);
  },
);
