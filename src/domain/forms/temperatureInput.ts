import {z} from 'zod';
import {parseDecimal} from '../../utils/numbers';
import type {TemperatureUnit} from '../enums';
import {temperatureField} from '../fields';
import {
  convertFromCelsius,
  convertToCelsius,
  describeTemperatureRange,
} from '../temperature';

interface TemperatureInput {
  text: string;
  unit: TemperatureUnit;
  /** The exact stored value, present until text is edited. */
  storedCelsius?: number;
}

export const createTemperatureInput = (
  celsius: number | undefined,
  unit: TemperatureUnit,
): TemperatureInput =>
  celsius === undefined
    ? {text: '', unit}
    : {
        text: String(convertFromCelsius(celsius, unit)),
        unit,
        storedCelsius: celsius,
      };

/** Converts a stored value. A typed number is kept and read in the other unit. */
export const toggleTemperatureUnit = ({
  text,
  unit,
  storedCelsius,
}: TemperatureInput): TemperatureInput => {
  const otherUnit = unit === 'C' ? 'F' : 'C';
  return storedCelsius === undefined
    ? {text, unit: otherUnit}
    : createTemperatureInput(storedCelsius, otherUnit);
};

export const toggleTemperatureSign = ({
  text,
  unit,
}: TemperatureInput): TemperatureInput => ({
  text: /^[-−]/.test(text) ? text.slice(1) : `-${text}`,
  unit,
});

export const temperatureInputField = z
  .custom<TemperatureInput>()
  .transform(({text, unit, storedCelsius}, context) => {
    if (text.trim() === '') {
      return undefined;
    }
    const celsius = storedCelsius ?? convertToCelsius(parseDecimal(text), unit);
    if (!temperatureField.safeParse(celsius).success) {
      context.addIssue(describeTemperatureRange(unit));
    }
    return celsius;
  });
