import {
  createTemperatureInput,
  temperatureInputField,
  toggleTemperatureSign,
  toggleTemperatureUnit,
} from '../../../src/domain/forms/temperatureInput';

describe('temperatureInputField', () => {
  it.each([
    ['20', 'C', 20],
    ['0', 'C', 0],
    ['-3,5', 'C', -3.5],
    ['71', 'F', 21.67],
    ['-76', 'F', -60],
    ['140', 'F', 60],
    [' ', 'C', undefined],
  ])('reads "%s" °%s as %p', (text, unit, expected) => {
    expect(temperatureInputField.parse({text, unit})).toBe(expected);
  });

  it.each([
    ['-60.1', 'C', 'a temperature from -60 to 60 °C'],
    ['-', 'C', 'a temperature from -60 to 60 °C'],
    ['140.1', 'F', 'a temperature from -76 to 140 °F'],
    ['warm', 'F', 'a temperature from -76 to 140 °F'],
  ])('rejects "%s" °%s with the range in that unit', (text, unit, message) => {
    expect(
      temperatureInputField.safeParse({text, unit}).error?.issues,
    ).toMatchObject([{message}]);
  });
});

describe('toggleTemperatureUnit', () => {
  it('converts a stored value', () => {
    expect(toggleTemperatureUnit(createTemperatureInput(20, 'C'))).toEqual({
      text: '68',
      unit: 'F',
      storedCelsius: 20,
    });
  });

  it('keeps a typed number', () => {
    expect(toggleTemperatureUnit({text: '20', unit: 'F'})).toEqual({
      text: '20',
      unit: 'C',
    });
  });
});

describe('toggleTemperatureSign', () => {
  it.each([
    ['5', '-5'],
    ['-5', '5'],
    ['', '-'],
  ])('changes "%s" to "%s"', (text, expected) => {
    expect(toggleTemperatureSign({text, unit: 'C'}).text).toBe(expected);
  });

  it('overrides the stored value', () => {
    const input = toggleTemperatureSign(createTemperatureInput(5, 'C'));

    expect(temperatureInputField.parse(input)).toBe(-5);
  });
});
