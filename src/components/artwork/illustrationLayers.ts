import type {Illustration} from '../../domain/enums';
import type {SwatchTone} from '../../theme/swatch';

/** Layers from back to front, in a 150 × 100 view box. */
export const ILLUSTRATION_LAYERS: Record<
  Illustration,
  {tone: SwatchTone; path: string}[]
> = {
  sea: [
    {tone: 'tint', path: 'M0 0H150V100H0Z'},
    {tone: 'highlight', path: 'M81 52a17 17 0 1 0 34 0a17 17 0 1 0 -34 0Z'},
    {tone: 'light', path: 'M0 58H150V100H0Z'},
    {tone: 'base', path: 'M0 72Q19 64 38 72T75 72T113 72T150 72V100H0Z'},
    {
      tone: 'shade',
      path: 'M0 86Q19 94 38 86T75 86T113 86T150 86V100H0ZM46 30V57H30ZM49 37V57H60ZM29 60H62L56 66H35Z',
    },
  ],
  mountains: [
    {tone: 'tint', path: 'M0 0H150V100H0Z'},
    {tone: 'highlight', path: 'M100 32a10 10 0 1 0 20 0a10 10 0 1 0 -20 0Z'},
    {tone: 'light', path: 'M0 74L38 36L64 62L88 44L150 86V100H0Z'},
    {tone: 'base', path: 'M10 100L66 42L124 100Z'},
    {tone: 'shade', path: 'M66 42L124 100H78L70 70L76 62Z'},
  ],
  countryside: [
    {tone: 'tint', path: 'M0 0H150V100H0Z'},
    {tone: 'highlight', path: 'M34 38a12 12 0 1 0 24 0a12 12 0 1 0 -24 0Z'},
    {tone: 'light', path: 'M0 66Q40 46 84 62T150 52V100H0Z'},
    {tone: 'base', path: 'M0 68Q50 88 96 70T150 70V100H0Z'},
    {
      tone: 'shade',
      path: 'M0 90Q60 74 150 92V100H0ZM104 72Q96 56 104 38Q112 56 104 72ZM116 70Q110 58 116 46Q122 58 116 70Z',
    },
  ],
  town: [
    {tone: 'tint', path: 'M0 0H150V100H0Z'},
    {tone: 'highlight', path: 'M30 34a10 10 0 1 0 20 0a10 10 0 1 0 -20 0Z'},
    {tone: 'light', path: 'M0 64H18V54H36V66H104V50H122V60H150V100H0Z'},
    {
      tone: 'base',
      path: 'M14 100V70L27 60L40 70V76H48V64L58 56L68 64V72H76V44L84 22L92 44V74H104V68L118 58L132 68V100Z',
    },
    {tone: 'shade', path: 'M0 88H150V100H0Z'},
  ],
  flowers: [
    {tone: 'tint', path: 'M0 0H150V100H0Z'},
    {tone: 'highlight', path: 'M48 42a27 27 0 1 0 54 0a27 27 0 1 0 -54 0Z'},
    {tone: 'light', path: 'M0 78Q75 64 150 80V100H0Z'},
    {
      tone: 'shade',
      path: 'M74 44h2V100h-2ZM44 58h2V100h-2ZM104 56h2V100h-2ZM75 96Q76 70 94 62Q92 84 75 96ZM45 100Q44 78 27 72Q29 90 45 100ZM105 100Q106 78 124 70Q122 90 105 100ZM75 86Q74 66 59 58Q59 76 75 86Z',
    },
    {
      tone: 'base',
      path: 'M65 27l6 5l4 -7l4 7l6 -5q2 20 -10 20q-12 0 -10 -20ZM35 41l6 5l4 -7l4 7l6 -5q2 20 -10 20q-12 0 -10 -20ZM95 38l6 5l4 -7l4 7l6 -5q2 20 -10 20q-12 0 -10 -20Z',
    },
  ],
  animal: [
    {tone: 'tint', path: 'M0 0H150V100H0Z'},
    {tone: 'highlight', path: 'M53 46a29 29 0 1 0 58 0a29 29 0 1 0 -58 0Z'},
    {
      tone: 'light',
      path: 'M0 88Q40 76 80 88T150 84V100H0ZM112 70Q114 54 130 52Q128 66 112 70ZM34 76Q22 74 16 60Q32 62 34 76Z',
    },
    {
      tone: 'base',
      path: 'M38 44L60 50Q72 48 78 37Q86 27 96 36L105 40L97 44Q98 66 76 66Q58 66 38 44Z',
    },
    {
      tone: 'shade',
      path: 'M0 80Q70 69 150 66V69Q70 73 0 85ZM58 53Q72 48 85 49Q78 64 58 53ZM74 65h1.5v8H74ZM80 65h1.5v7H80ZM88.5 39a1.5 1.5 0 1 0 3 0a1.5 1.5 0 1 0 -3 0Z',
    },
  ],
  portrait: [
    {tone: 'light', path: 'M0 0H150V100H0Z'},
    {tone: 'tint', path: 'M33 52a42 42 0 1 0 84 0a42 42 0 1 0 -84 0Z'},
    {tone: 'highlight', path: 'M42 52a33 33 0 1 0 66 0a33 33 0 1 0 -66 0Z'},
    {tone: 'base', path: 'M38 100Q38 74 68 70V60H82V70Q112 74 112 100Z'},
    {tone: 'base', path: 'M61 50a14 14 0 1 0 28 0a14 14 0 1 0 -28 0Z'},
    {
      tone: 'shade',
      path: 'M52 43Q58 38 63 38Q62 24 75 24Q88 24 87 38Q92 38 98 43Q75 48 52 43ZM66 72L75 76L84 72V82L75 78L66 82Z',
    },
  ],
  plain: [{tone: 'base', path: 'M0 0H150V100H0Z'}],
};
