import {z} from 'zod';
import {formatInteger} from '../utils/numbers';
import {ensureUtcOffset, MIN_YEAR} from './dates';
import {
  describeTemperatureRange,
  MAX_TEMPERATURE_C,
  MIN_TEMPERATURE_C,
} from './temperature';

// Each error message is a noun phrase that names the allowed values. Forms
// show it after "Enter", and restore after "It must be".

export const MAX_NAME_LENGTH = 80;
export const MAX_NOTE_LENGTH = 2000;
export const MAX_NOTE_COUNT = 999;
export const MAX_FOLDS = 20;
export const MIN_RATING = 1;
export const MAX_RATING = 10;
const MAX_LOCATION_LENGTH = 120;
const MAX_CATALOGUE_NO = 999_999_999;

const createIntegerField = (min: number, max: number) =>
  z
    .int(`a whole number from ${min} to ${formatInteger(max)}`)
    .min(min)
    .max(max);

const createTextField = (noun: string, maxLength: number) =>
  z
    .string(`${noun} of up to ${formatInteger(maxLength)} characters`)
    .max(maxLength);

export const createEnumField = <const Values extends readonly string[]>(
  values: Values,
) => z.enum(values, `one of ${values.join(', ')}`);

/** Reads null as an absent value. */
export const makeOptional = <Field extends z.ZodType>(field: Field) =>
  field
    .nullable()
    .transform(value => value ?? undefined)
    .optional();

export const createYearField = (maxYear: number) =>
  z.int(`a year from ${MIN_YEAR} to ${maxYear}`).min(MIN_YEAR).max(maxYear);

export const uuidField = z.guid('a UUID');
export const idField = z.string('text that is not empty').min(1);
export const booleanField = z.boolean('true or false');
export const catalogueNoField = createIntegerField(1, MAX_CATALOGUE_NO);
export const noteCountField = createIntegerField(0, MAX_NOTE_COUNT);
export const foldsField = createIntegerField(0, MAX_FOLDS);
export const ratingField = createIntegerField(MIN_RATING, MAX_RATING);
export const postcardNoteField = createTextField('a note', MAX_NOTE_LENGTH);
export const entryNoteField = z.string('text');
export const locationField = createTextField('a place', MAX_LOCATION_LENGTH);

export const nameField = z
  .string(`a name of 1 to ${MAX_NAME_LENGTH} characters`)
  .trim()
  .min(1)
  .max(MAX_NAME_LENGTH);

export const colourField = z
  .string('a colour code such as #3F6C8C')
  .regex(/^#[0-9a-fA-F]{6}$/);

export const temperatureField = z
  .number(describeTemperatureRange('C'))
  .min(MIN_TEMPERATURE_C)
  .max(MAX_TEMPERATURE_C);

export const widthField = z
  .number('a width from 0.1 to 100 cm, with at most one decimal')
  .min(0.1)
  .max(100)
  .multipleOf(0.1);

export const timeField = z.iso.time({
  precision: -1,
  error: 'a time such as 08:00',
});

export const timestampField = z.iso.datetime({
  offset: true,
  local: true,
  error: 'a date and time such as 2026-07-14T18:30:00+01:00',
});

export const dateTimeField = timestampField
  // A time zone conversion must leave the year with four digits.
  .refine(at => at >= '1001' && at < '9999')
  .transform(ensureUtcOffset);
