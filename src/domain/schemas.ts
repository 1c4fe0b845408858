import {z} from 'zod';
import * as enums from './enums';
import * as fields from './fields';
import {createEnumField, makeOptional} from './fields';

export const SCHEMA_VERSION = 1;

const commonShape = {
  favourite: fields.booleanField,
  createdAt: fields.timestampField,
  updatedAt: fields.timestampField,
};

const entryShape = {
  id: fields.idField,
  postcardId: fields.idField,
  at: fields.dateTimeField,
};

export const createPostcardSchema = (maxYear: number) =>
  z.object({
    id: fields.uuidField,
    catalogueNo: fields.catalogueNoField,
    name: fields.nameField,
    paperStock: createEnumField(enums.PAPER_STOCKS),
    format: createEnumField(enums.FORMATS),
    status: createEnumField(enums.STATUSES),
    keptSinceYear: fields.createYearField(maxYear),
    colour: fields.colourField,
    illustration: makeOptional(createEnumField(enums.ILLUSTRATIONS)),
    noteCount: fields.noteCountField,
    finish: createEnumField(enums.FINISHES),
    note: fields.postcardNoteField,
    ...commonShape,
  });

export const occasionSchema = z.object({
  ...entryShape,
  location: makeOptional(fields.locationField),
  temperatureC: makeOptional(fields.temperatureField),
  keepMatch: fields.ratingField,
  backMatch: fields.ratingField,
  state: createEnumField(enums.OCCASION_STATES),
  noteCount: fields.noteCountField,
  finish: createEnumField(enums.FINISHES),
  mood: createEnumField(enums.MOODS),
  note: fields.entryNoteField,
  ...commonShape,
});

export const backNoteSchema = z.object({
  ...entryShape,
  type: createEnumField(enums.BACK_NOTE_TYPES),
  colour: fields.colourField,
  condition: createEnumField(enums.CONDITIONS),
  widthCm: fields.widthField,
  folds: fields.foldsField,
  interest: fields.ratingField,
  note: fields.entryNoteField,
  ...commonShape,
});

const drawerSortSchema = z.object(
  {
    key: createEnumField(enums.SORT_KEYS),
    direction: createEnumField(enums.SORT_DIRECTIONS),
  },
  'a key and a direction',
);

export const settingsSchema = z.object({
  reminderOn: fields.booleanField,
  reminderTime: fields.timeField,
  tempUnit: createEnumField(enums.TEMPERATURE_UNITS),
  isDemo: fields.booleanField,
  nextCatalogueNo: fields.catalogueNoField,
  colorScheme: makeOptional(createEnumField(enums.COLOR_SCHEMES)),
  drawerSort: makeOptional(drawerSortSchema),
  drawerLayout: makeOptional(createEnumField(enums.DRAWER_LAYOUTS)),
  lastExportAt: makeOptional(fields.timestampField),
});

export type Postcard = z.output<ReturnType<typeof createPostcardSchema>>;
export type Occasion = z.output<typeof occasionSchema>;
export type BackNote = z.output<typeof backNoteSchema>;
export type Settings = z.output<typeof settingsSchema>;
export type DrawerSort = z.output<typeof drawerSortSchema>;

/** A dated record that links to a postcard. */
export type Entry = Occasion | BackNote;

type GeneratedKey = 'id' | 'catalogueNo' | 'createdAt' | 'updatedAt';
export type PostcardInput = Omit<Postcard, GeneratedKey>;
export type OccasionInput = Omit<Occasion, GeneratedKey>;
export type BackNoteInput = Omit<BackNote, GeneratedKey>;

export interface RecordSet {
  postcards: Postcard[];
  occasions: Occasion[];
  backNotes: BackNote[];
}

export interface Drawer extends RecordSet {
  settings: Settings;
}

export interface DrawerFile extends Drawer {
  schemaVersion: typeof SCHEMA_VERSION;
  exportedAt: string;
}
