import {
  formatInteger,
  formatOneDecimal,
  parseDecimal,
  roundHalfUp,
} from '../../src/utils/numbers';

describe('parseDecimal', () => {
  it.each([
    ['12.5', 12.5],
    ['12,5', 12.5],
    [' 12 ', 12],
    ['12.', 12],
    [',5', 0.5],
    ['+3', 3],
    ['-3', -3],
    ['−3', -3],
  ])('reads "%s" as %d', (text, expected) => {
    expect(parseDecimal(text)).toBe(expected);
  });

  it.each(['', ' ', '-', '.', '12abc', '1.2.3', '1e3', '0x10', 'Infinity'])(
    'returns NaN for "%s"',
    text => {
      expect(parseDecimal(text)).toBeNaN();
    },
  );
});

describe('roundHalfUp', () => {
  it.each([
    [141 / 20, 1, 7.1],
    [1.005, 2, 1.01],
    [7.04, 1, 7],
    [-7.05, 1, -7.1],
  ])(
    'rounds %d to %d decimal places as %d',
    (value, decimalPlaces, expected) => {
      expect(roundHalfUp(value, decimalPlaces)).toBe(expected);
    },
  );

  it('never returns negative zero', () => {
    expect(roundHalfUp(-0.04, 1)).toBe(0);
  });
});

describe('formatOneDecimal', () => {
  it.each([
    [9, '9.0'],
    [7.05, '7.1'],
    [-0.04, '0.0'],
  ])('formats %d as %s', (value, expected) => {
    expect(formatOneDecimal(value)).toBe(expected);
  });
});

describe('formatInteger', () => {
  it.each([
    [999, '999'],
    [2000, '2,000'],
    [1234567, '1,234,567'],
  ])('formats %d as %s', (value, expected) => {
    expect(formatInteger(value)).toBe(expected);
  });
});

it.each(['1,000', '1.000'])('parses the ambiguous %s as NaN', text => {
  expect(parseDecimal(text)).toBeNaN();
});
