import {range} from 'es-toolkit';
import {
  convertFromCelsius,
  convertToCelsius,
  formatTemperature,
} from '../../src/domain/temperature';

it.each([
  [20, 'C', '20.0 °C'],
  [20, 'F', '68.0 °F'],
  [-60, 'F', '-76.0 °F'],
  [21.67, 'C', '21.7 °C'],
  [-17.8, 'F', '0.0 °F'],
] as const)('formats %d °C in unit %s as %s', (celsius, unit, expected) => {
  expect(formatTemperature(celsius, unit)).toBe(expected);
});

it('converts to Celsius with two decimals', () => {
  expect(convertToCelsius(71, 'F')).toBe(21.67);
});

it('reads back every Fahrenheit value with one decimal unchanged', () => {
  const changedValues = range(-760, 1401)
    .map(tenths => tenths / 10)
    .filter(
      value => convertFromCelsius(convertToCelsius(value, 'F'), 'F') !== value,
    );

  expect(changedValues).toEqual([]);
});
