import fc from 'fast-check';
import * as enums from '../../src/domain/enums';
import type {
  BackNote,
  Drawer,
  Occasion,
  Postcard,
  Settings,
} from '../../src/domain/schemas';

const makeOptional = <Value>(arbitrary: fc.Arbitrary<Value>) =>
  fc.option(arbitrary, {nil: undefined});

// A keyboard can leave a lone surrogate when it deletes half of an emoji.
const codePoint = fc.oneof(
  fc.string({unit: 'binary', minLength: 1, maxLength: 1}),
  fc.constantFrom('a', ' ', '"', '\\', '%', '\n', '\0', '\uFEFF', '\uD83D'),
);

const createText = (maxLength: number) =>
  fc.string({unit: codePoint, maxLength, size: 'medium'});

const timestamp = fc
  .date({
    min: new Date('1850-01-01'),
    max: new Date('2027-12-31'),
    noInvalidDate: true,
  })
  .map(date => date.toISOString());

const at = fc
  .tuple(
    timestamp,
    fc.constantFrom('-12:00', '-08:00', '+00:00', '+05:45', '+14:00'),
  )
  .map(([dateTime, offset]) => dateTime.slice(0, 19) + offset);

const colour = fc.stringMatching(/^#[0-9a-fA-F]{6}$/);
const rating = fc.integer({min: 1, max: 10});
const noteCount = fc.nat(999);
const finish = fc.constantFrom(...enums.FINISHES);

const commonFields = {
  id: fc.uuid(),
  note: createText(2000),
  favourite: fc.boolean(),
  createdAt: timestamp,
  updatedAt: timestamp,
};

const postcard = fc.record<Postcard>({
  ...commonFields,
  catalogueNo: fc.integer({min: 1, max: 20_000}),
  name: createText(80)
    .map(name => name.trim())
    .filter(name => name !== ''),
  paperStock: fc.constantFrom(...enums.PAPER_STOCKS),
  format: fc.constantFrom(...enums.FORMATS),
  status: fc.constantFrom(...enums.STATUSES),
  keptSinceYear: fc.integer({min: 1850, max: 2027}),
  colour,
  illustration: makeOptional(fc.constantFrom(...enums.ILLUSTRATIONS)),
  noteCount,
  finish,
});

const createOccasion = (postcardId: fc.Arbitrary<string>) =>
  fc.record<Occasion>({
    ...commonFields,
    postcardId,
    at,
    location: makeOptional(createText(120)),
    temperatureC: makeOptional(
      fc.integer({min: -6000, max: 6000}).map(hundredths => hundredths / 100),
    ),
    keepMatch: rating,
    backMatch: rating,
    state: fc.constantFrom(...enums.OCCASION_STATES),
    noteCount,
    finish,
    mood: fc.constantFrom(...enums.MOODS),
  });

const createBackNote = (postcardId: fc.Arbitrary<string>) =>
  fc.record<BackNote>({
    ...commonFields,
    postcardId,
    at,
    type: fc.constantFrom(...enums.BACK_NOTE_TYPES),
    colour,
    condition: fc.constantFrom(...enums.CONDITIONS),
    widthCm: fc.integer({min: 1, max: 1000}).map(tenths => tenths / 10),
    folds: fc.nat(20),
    interest: rating,
  });

const settings = fc.record<Settings>({
  reminderOn: fc.boolean(),
  reminderTime: timestamp.map(dateTime => dateTime.slice(11, 16)),
  tempUnit: fc.constantFrom(...enums.TEMPERATURE_UNITS),
  isDemo: fc.boolean(),
  nextCatalogueNo: fc.integer({min: 20_001, max: 30_000}),
  colorScheme: makeOptional(fc.constantFrom(...enums.COLOR_SCHEMES)),
  drawerSort: makeOptional(
    fc.record({
      key: fc.constantFrom(...enums.SORT_KEYS),
      direction: fc.constantFrom(...enums.SORT_DIRECTIONS),
    }),
  ),
  drawerLayout: makeOptional(fc.constantFrom(...enums.DRAWER_LAYOUTS)),
  lastExportAt: makeOptional(timestamp),
});

const createEntries = <Item>(
  postcards: Postcard[],
  createEntry: (postcardId: fc.Arbitrary<string>) => fc.Arbitrary<Item>,
): fc.Arbitrary<Item[]> =>
  postcards.length === 0
    ? fc.constant([])
    : fc.array(createEntry(fc.constantFrom(...postcards.map(({id}) => id))));

export const drawerArbitrary = fc
  .uniqueArray(postcard, {
    comparator: (left, right) =>
      left.id === right.id || left.catalogueNo === right.catalogueNo,
  })
  .chain(postcards =>
    fc.record<Drawer>({
      settings,
      postcards: fc.constant(postcards),
      occasions: createEntries(postcards, createOccasion),
      backNotes: createEntries(postcards, createBackNote),
    }),
  );
