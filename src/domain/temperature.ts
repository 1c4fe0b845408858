import {formatOneDecimal, roundHalfUp} from '../utils/numbers';
import type {TemperatureUnit} from './enums';

export const MIN_TEMPERATURE_C = -60;
export const MAX_TEMPERATURE_C = 60;

export const convertFromCelsius = (
  celsius: number,
  unit: TemperatureUnit,
): number => roundHalfUp(unit === 'F' ? (celsius * 9) / 5 + 32 : celsius, 1);

// With one decimal, 71 °F would be read back as 71.1 °F.
export const convertToCelsius = (
  value: number,
  unit: TemperatureUnit,
): number => roundHalfUp(unit === 'F' ? ((value - 32) * 5) / 9 : value, 2);

export const formatUnit = (unit: TemperatureUnit): string => `°${unit}`;

export const formatTemperature = (
  celsius: number,
  unit: TemperatureUnit,
): string =>
  `${formatOneDecimal(convertFromCelsius(celsius, unit))} ${formatUnit(unit)}`;

export const describeTemperatureRange = (unit: TemperatureUnit): string =>
  `a temperature from ${convertFromCelsius(MIN_TEMPERATURE_C, unit)} ` +
  `to ${convertFromCelsius(MAX_TEMPERATURE_C, unit)} ${formatUnit(unit)}`;
