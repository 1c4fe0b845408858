import {NewerVersionError} from '../../src/domain/drawerFileErrors';
import {parseDrawerFile} from '../../src/domain/parseDrawerFile';
import {InputError} from '../../src/utils/InputError';
import versionOneFile from '../fixtures/drawer-v1.json';
import {
  buildBackNote,
  buildDrawer,
  buildDrawerJson,
  buildOccasion,
  buildPostcard,
} from '../support/builders';

const parseFile = (overrides: object) =>
  parseDrawerFile(buildDrawerJson({...buildDrawer(), ...overrides}), 2027);

const parsePostcard = (overrides: object) =>
  parseFile({postcards: [{...buildPostcard(), ...overrides}]}).postcards[0];

const parseOccasion = (overrides: object) =>
  parseFile({occasions: [{...buildOccasion(), ...overrides}]}).occasions[0];

const parseBackNote = (overrides: object) =>
  parseFile({backNotes: [{...buildBackNote(), ...overrides}]}).backNotes[0];

const parseSettings = (overrides: object) =>
  parseFile({settings: {...buildDrawer().settings, ...overrides}}).settings;

it('reads every field of the schemaVersion 1 fixture', () => {
  expect(parseDrawerFile(JSON.stringify(versionOneFile), 2027)).toEqual(
    versionOneFile,
  );
});

describe('tolerance', () => {
  it('accepts a BOM', () => {
    expect(
      parseDrawerFile(`\uFEFF${buildDrawerJson()}`).postcards,
    ).toHaveLength(1);
  });

  it('accepts indentation', () => {
    expect(parseDrawerFile(JSON.stringify(versionOneFile, null, '\t'))).toEqual(
      versionOneFile,
    );
  });

  it.each([
    ['illustration', parsePostcard],
    ['location', parseOccasion],
    ['temperatureC', parseOccasion],
    ['colorScheme', parseSettings],
    ['drawerSort', parseSettings],
    ['drawerLayout', parseSettings],
    ['lastExportAt', parseSettings],
  ])('reads null in %s as absent', (field, parseFields) => {
    const fields: Record<string, unknown> = parseFields({[field]: null});

    expect(fields[field]).toBeUndefined();
  });

  it.each([
    ['the file', parseFile],
    ['settings', parseSettings],
    ['a record', parsePostcard],
  ])('drops an unknown key in %s', (_, parseFields) => {
    expect(parseFields({box: 4})).not.toHaveProperty('box');
  });

  it('accepts an entry id that is not a UUID', () => {
    expect(parseOccasion({id: 'o1'}).id).toBe('o1');
  });

  it('converts a Z value of at to the UTC offset of the device', () => {
    expect(parseOccasion({at: '2027-01-01T07:30:00.000Z'}).at).toBe(
      '2026-12-31T23:30:00-08:00',
    );
  });

  it('accepts a future keptSinceYear when maxYear is omitted', () => {
    const json = buildDrawerJson(
      buildDrawer({postcards: [buildPostcard({keptSinceYear: 3000})]}),
    );

    expect(parseDrawerFile(json).postcards[0].keptSinceYear).toBe(3000);
  });
});

describe('an invalid file', () => {
  it.each([
    ['an empty file', '', 'This file is empty.'],
    [
      'a truncated file',
      buildDrawerJson().slice(0, -1),
      'This file is incomplete or damaged.',
    ],
    ['a CSV', 'date,time\r\n', 'This file is not a Deckle backup.'],
    ['an array', '[]', 'This file is not a Deckle backup.'],
    ['null', 'null', 'This file is not a Deckle backup.'],
    [
      'an empty object',
      '{}',
      'This file is not a Deckle backup. It has no schemaVersion.',
    ],
  ])('rejects %s', (_, text, message) => {
    expect(() => parseDrawerFile(text)).toThrow(new InputError(message));
  });

  it('rejects a newer schemaVersion before it checks any field', () => {
    expect(() => parseDrawerFile('{"schemaVersion":2}')).toThrow(
      NewerVersionError,
    );
  });

  it.each([
    [
      {schemaVersion: '1'},
      'The file has schemaVersion "1". It must be the number 1.',
    ],
    [
      {settings: null},
      'The file has settings null. It must be a group of settings.',
    ],
    [{occasions: {}}, 'The file has occasions {}. It must be a list.'],
    [{occasions: [null]}, 'Occasion 1 has no fields.'],
  ])('rejects %j', (overrides, message) => {
    expect(() => parseFile(overrides)).toThrow(message);
  });

  it('rejects a file without one of the lists', () => {
    expect(() => parseFile({backNotes: undefined})).toThrow(
      'The file has no backNotes. It must be a list.',
    );
  });
});

describe('an invalid field', () => {
  it('names the record, the field and the allowed values', () => {
    const occasions = [5, 5, 14].map(keepMatch => buildOccasion({keepMatch}));

    expect(() => parseFile({occasions})).toThrow(
      'Occasion 3 has keepMatch 14. It must be a whole number from 1 to 10.',
    );
  });

  it('names only the first problem in 100,000 empty records', () => {
    expect(() => parseFile({postcards: Array(100_000).fill({})})).toThrow(
      new InputError('Postcard 1 has no id. It must be a UUID.'),
    );
  });

  it('is reported before a rule that spans records', () => {
    const occasions = [buildOccasion({postcardId: 'missing'})];
    const backNotes = [buildBackNote({folds: 21})];

    expect(() => parseFile({occasions, backNotes})).toThrow(
      'Back note 1 has folds 21.',
    );
  });

  it('is quoted up to 42 characters', () => {
    expect(() => parsePostcard({note: 'a'.repeat(2001)})).toThrow(
      `Postcard 1 has note "${'a'.repeat(40)}….`,
    );
  });

  it.each([
    ['id', 'p1'],
    ['catalogueNo', 0],
    ['name', ''],
    ['paperStock', 'silk'],
    ['format', 'round'],
    ['status', 'On display'],
    ['keptSinceYear', 2028],
    ['colour', 'blue'],
    ['illustration', 'moon'],
    ['noteCount', '3'],
    ['finish', 'gilt'],
    ['note', null],
    ['favourite', 1],
    ['createdAt', 'today'],
    ['updatedAt', 0],
  ])('rejects a postcard with %s %j', (field, value) => {
    expect(() => parsePostcard({[field]: value})).toThrow(
      `Postcard 1 has ${field} ${JSON.stringify(value)}.`,
    );
  });

  it.each([
    ['id', ''],
    ['at', '2027-02-30T12:00:00Z'],
    ['at', '2027-10-14'],
    ['at', '0001-01-01T00:00:00Z'],
    ['location', 4],
    ['temperatureC', 60.5],
    ['keepMatch', 5.5],
    ['backMatch', 0],
    ['state', 'closed'],
    ['noteCount', 1000],
    ['finish', 'gilt'],
    ['mood', 'angry'],
  ])('rejects an occasion with %s %j', (field, value) => {
    expect(() => parseOccasion({[field]: value})).toThrow(
      `Occasion 1 has ${field} ${JSON.stringify(value)}.`,
    );
  });

  it.each([
    ['type', 'doodle'],
    ['colour', '#FFF'],
    ['condition', 'fair'],
    ['widthCm', 12.55],
    ['folds', -1],
    ['interest', 11],
  ])('rejects a back note with %s %j', (field, value) => {
    expect(() => parseBackNote({[field]: value})).toThrow(
      `Back note 1 has ${field} ${JSON.stringify(value)}.`,
    );
  });

  it.each([
    ['reminderOn', 'yes'],
    ['reminderTime', '24:00'],
    ['reminderTime', '08:00:00'],
    ['tempUnit', 'K'],
    ['isDemo', null],
    ['nextCatalogueNo', 0],
    ['colorScheme', 'sepia'],
  ])('rejects settings with %s %j', (field, value) => {
    expect(() => parseSettings({[field]: value})).toThrow(
      `The file has settings.${field} ${JSON.stringify(value)}.`,
    );
  });
});
