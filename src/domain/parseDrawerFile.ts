import {isPlainObject, memoize} from 'es-toolkit';
import {z} from 'zod';
import {InputError} from '../utils/InputError';
import {FieldError, NewerVersionError} from './drawerFileErrors';
import {timestampField} from './fields';
import {assertDrawerIntegrity} from './integrity';
import {
  backNoteSchema,
  createPostcardSchema,
  occasionSchema,
  SCHEMA_VERSION,
  settingsSchema,
  type DrawerFile,
} from './schemas';

export const MAX_RESTORE_BYTES = 32 * 1024 * 1024;

const NOT_A_BACKUP_MESSAGE = 'This file is not a Deckle backup.';

// Records are validated one at a time: a whole-file parse collects every issue,
// which takes seconds when thousands of records are invalid.
const recordListField = z.custom<unknown[]>(Array.isArray, 'a list');

const envelopeSchema = z.object({
  schemaVersion: z.literal(SCHEMA_VERSION, `the number ${SCHEMA_VERSION}`),
  exportedAt: timestampField,
  settings: z.object(settingsSchema.shape, 'a group of settings'),
  postcards: recordListField,
  occasions: recordListField,
  backNotes: recordListField,
});

const compileRecordSchemas = memoize((maxYear: number) => ({
  postcard: z.compile(createPostcardSchema(maxYear)),
  occasion: z.compile(occasionSchema),
  backNote: z.compile(backNoteSchema),
}));

const parseJson = (text: string): unknown => {
  // trim also removes a BOM.
  const json = text.trim();
  if (json === '') {
    throw new InputError('This file is empty.');
  }
  try {
    return JSON.parse(json);
  } catch {
    throw new InputError(
      json.startsWith('{')
        ? 'This file is incomplete or damaged.'
        : NOT_A_BACKUP_MESSAGE,
    );
  }
};

const createValidationError = (
  schema: z.ZodType,
  value: unknown,
  subject: string,
): InputError => {
  const issue = schema.safeParse(value, {reportInput: true}).error?.issues[0];
  return issue?.path.length
    ? new FieldError({
        subject,
        field: issue.path.join('.'),
        value: issue.input,
        expected: issue.message,
      })
    : new InputError(`${subject} has no fields.`);
};

const parseRecords = <Item>(
  schema: z.ZodType<Item>,
  values: unknown[],
  recordName: string,
): Item[] =>
  values.map((value, index) => {
    const result = schema.safeParse(value);
    if (!result.success) {
      throw createValidationError(schema, value, `${recordName} ${index + 1}`);
    }
    return result.data;
  });

/**
 * Throws InputError for the first problem in text. maxYear limits keptSinceYear;
 * it is omitted for the saved drawer, which a wrong clock must not invalidate.
 */
export const parseDrawerFile = (text: string, maxYear = 9999): DrawerFile => {
  const json = parseJson(text);
  if (!isPlainObject(json)) {
    throw new InputError(NOT_A_BACKUP_MESSAGE);
  }
  if (json.schemaVersion === undefined) {
    throw new InputError(`${NOT_A_BACKUP_MESSAGE} It has no schemaVersion.`);
  }
  if (
    typeof json.schemaVersion === 'number' &&
    json.schemaVersion > SCHEMA_VERSION
  ) {
    throw new NewerVersionError();
  }
  const {data: envelope} = envelopeSchema.safeParse(json);
  if (!envelope) {
    throw createValidationError(envelopeSchema, json, 'The file');
  }

  const schemas = compileRecordSchemas(maxYear);
  const file = {
    ...envelope,
    postcards: parseRecords(schemas.postcard, envelope.postcards, 'Postcard'),
    occasions: parseRecords(schemas.occasion, envelope.occasions, 'Occasion'),
    backNotes: parseRecords(schemas.backNote, envelope.backNotes, 'Back note'),
  };
  assertDrawerIntegrity(file);
  return file;
};
