import type {z} from 'zod';
import {COLOUR_PRESETS} from '../colours';
import {foldsField, widthField} from '../fields';
import {backNoteSchema, type BackNoteInput} from '../schemas';
import {DEFAULT_RATING, GENERATED_FIELDS, getEntryDefaults} from './entryForm';
import {colourTextField, createNumberTextField} from './textFields';

export const backNoteFormSchema = backNoteSchema.omit(GENERATED_FIELDS).extend({
  colour: colourTextField,
  widthCm: createNumberTextField(widthField),
  folds: createNumberTextField(foldsField),
});

export type BackNoteFormValues = z.input<typeof backNoteFormSchema>;

export const getBackNoteFormDefaults = (
  postcardId?: string,
  date?: string,
): BackNoteFormValues => ({
  ...getEntryDefaults(postcardId, date),
  type: 'message',
  colour: COLOUR_PRESETS['Ink blue'],
  condition: 'good',
  widthCm: '',
  folds: '0',
  interest: DEFAULT_RATING,
});

export const getBackNoteFormValues = (
  backNote: BackNoteInput,
): BackNoteFormValues => ({
  ...backNote,
  widthCm: String(backNote.widthCm),
  folds: String(backNote.folds),
});
