import {createDemoDrawer} from '../../../src/domain/demo/createDemoDrawer';
import {extractDrawer} from '../../../src/domain/drawer';
import * as enums from '../../../src/domain/enums';
import {findOnThisDayEntry} from '../../../src/domain/onThisDay';
import {parseDrawerFile} from '../../../src/domain/parseDrawerFile';
import {
  computeYearSummary,
  listEntryYears,
} from '../../../src/domain/yearSummary';
import {buildDrawerJson} from '../../support/builders';
import {setClock} from '../../support/setClock';

it.each([
  ['postcards', 24],
  ['occasions', 60],
  ['backNotes', 40],
] as const)('fills %s with %d records', (listName, expected) => {
  expect(createDemoDrawer()[listName]).toHaveLength(expected);
});

it.each([
  ['postcards', 'paperStock', enums.PAPER_STOCKS],
  ['postcards', 'format', enums.FORMATS],
  ['postcards', 'status', enums.STATUSES],
  ['postcards', 'finish', enums.FINISHES],
  ['postcards', 'illustration', enums.ILLUSTRATIONS],
  ['occasions', 'state', enums.OCCASION_STATES],
  ['occasions', 'mood', enums.MOODS],
  ['backNotes', 'type', enums.BACK_NOTE_TYPES],
  ['backNotes', 'condition', enums.CONDITIONS],
] as const)('has %s with every %s', (listName, field, values) => {
  const records: Record<string, unknown>[] = createDemoDrawer()[listName];

  expect(new Set(records.map(record => record[field]))).toEqual(
    new Set(values),
  );
});

describe.each([
  ['2027-01-01', '00:00', 2027],
  ['2027-01-02', '08:00', 2027],
  ['2027-03-14', '03:10', 2027],
  ['2027-11-07', '01:30', 2027],
  ['2027-12-31', '23:59', 2027],
  ['2028-02-29', '12:00', 2028],
])('on %s at %s', (date, time, year) => {
  beforeEach(() => setClock(`${date}T${time}`));

  it('passes the restore checks unchanged', () => {
    const drawer = createDemoDrawer();

    expect(
      extractDrawer(parseDrawerFile(buildDrawerJson(drawer), year)),
    ).toEqual(drawer);
  });

  it('has no entry in the future', () => {
    const {occasions, backNotes} = createDemoDrawer();

    expect(
      [...occasions, ...backNotes].filter(
        ({at}) => Date.parse(at) > Date.now(),
      ),
    ).toEqual([]);
  });

  it('spans three calendar years', () => {
    const {occasions, backNotes} = createDemoDrawer();

    expect(listEntryYears(occasions, backNotes).slice(0, 3)).toEqual([
      year,
      year - 1,
      year - 2,
    ]);
  });

  it('fills every block of the current Yearbook', () => {
    const emptyBlocks = Object.entries(
      computeYearSummary(createDemoDrawer(), year),
    ).filter(([, value]) =>
      Array.isArray(value) ? !value.some(Boolean) : !value,
    );

    expect(emptyBlocks).toEqual([]);
  });

  it('has an entry for On this day', () => {
    expect(findOnThisDayEntry(createDemoDrawer(), date)).toBeDefined();
  });
});
