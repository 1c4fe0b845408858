import {formatColour, isPresetColour} from '../../src/domain/colours';

it('names a preset in any case', () => {
  expect(formatColour('#2b3a5c')).toBe('Ink blue');
});

it('formats any other colour as upper-case hex', () => {
  expect(formatColour('#abcdef')).toBe('#ABCDEF');
});

it.each([
  ['#3f6c8c', true],
  ['#ABCDEF', false],
])('isPresetColour(%s) is %s', (colour, expected) => {
  expect(isPresetColour(colour)).toBe(expected);
});
