import {z} from 'zod';
import type {TemperatureUnit} from '../enums';
import {locationField, noteCountField} from '../fields';
import {POSTCARD_DEFAULTS} from '../records';
import {occasionSchema, type OccasionInput, type Postcard} from '../schemas';
import {DEFAULT_RATING, GENERATED_FIELDS, getEntryDefaults} from './entryForm';
import {
  createTemperatureInput,
  temperatureInputField,
} from './temperatureInput';
import {createNumberTextField} from './textFields';

export const occasionFormSchema = occasionSchema.omit(GENERATED_FIELDS).extend({
  location: z
    .string()
    .trim()
    .pipe(locationField)
    .transform(location => location || undefined),
  temperatureC: temperatureInputField,
  noteCount: createNumberTextField(noteCountField),
});

export type OccasionFormValues = z.input<typeof occasionFormSchema>;

export const getOccasionDefaults = (
  postcard?: Postcard,
  date?: string,
): OccasionInput => {
  const {finish, noteCount} = postcard ?? POSTCARD_DEFAULTS;
  return {
    ...getEntryDefaults(postcard?.id, date),
    keepMatch: DEFAULT_RATING,
    backMatch: DEFAULT_RATING,
    state: 'kept',
    mood: 'calm',
    finish,
    noteCount,
  };
};

export const getOccasionFormValues = (
  occasion: OccasionInput,
  unit: TemperatureUnit,
): OccasionFormValues => ({
  ...occasion,
  location: occasion.location ?? '',
  temperatureC: createTemperatureInput(occasion.temperatureC, unit),
  noteCount: String(occasion.noteCount),
});
