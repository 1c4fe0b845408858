import {planImport} from '../../../src/domain/import/planImport';
import {readSpreadsheet} from '../../../src/domain/import/readSpreadsheet';
import {buildPostcard} from '../../support/builders';
import {planCsvImport} from './planCsvImport';

describe('planImport', () => {
  it('gives defaults and fallbackYear to a row with only a name', () => {
    expect(planCsvImport('Name\nPier').postcards).toEqual([
      {
        name: 'Pier',
        keptSinceYear: 2020,
        paperStock: 'matte',
        format: 'standard',
        status: 'inDrawer',
        finish: 'plain',
        colour: '#3F6C8C',
        noteCount: 0,
        favourite: false,
        note: '',
      },
    ]);
  });

  it('reports no issue for an empty cell', () => {
    expect(planCsvImport('Name,Year\nPier,1998\nMill,').issues).toEqual([]);
  });

  it('uses the default and keeps an invalid value in the note', () => {
    const {postcards} = planCsvImport('Name,Year,Note\nPier,1940s,Creased');
    expect(postcards).toMatchObject([
      {keptSinceYear: 2020, note: 'Creased\nYear: 1940s'},
    ]);
  });

  it('reports an adjusted row once with every reason', () => {
    expect(
      planCsvImport('Name,Year,Status\nPier,1998,lent\nMill,98,Framed'),
    ).toMatchObject({
      adjustedCount: 1,
      issues: [
        {
          rowNumber: 3,
          outcome: 'adjusted',
          name: 'Mill',
          reasons: [
            'Kept since is set to 2020. “98” does not fit and is kept in the note.',
            'Status is set to In drawer. “Framed” does not fit and is kept in the note.',
          ],
        },
      ],
    });
  });

  it('truncates a long name and keeps it whole in the note', () => {
    const name = '📮'.repeat(81);
    expect(planCsvImport(`Name\n${name}`).postcards).toMatchObject([
      {name: `${'📮'.repeat(79)}…`, note: `Full name: ${name}`},
    ]);
  });

  it('appends the non-empty cells of noteColumnIndexes to the note', () => {
    const {postcards} = planCsvImport(
      'Name,Box,Publisher,Note\nPier,4,,Creased',
      {noteColumnIndexes: [1, 2]},
    );
    expect(postcards[0].note).toBe('Creased\nBox: 4');
  });

  it('writes a cell once when its column is both mapped and in noteColumnIndexes', () => {
    const {postcards} = planCsvImport('Name,Year,Note\nPier,1940s,Creased', {
      noteColumnIndexes: [1, 2],
    });
    expect(postcards[0].note).toBe('Creased\nYear: 1940s');
  });

  it('keeps cells beyond the header in the note', () => {
    expect(planCsvImport('Name,Year\nPier,1998,Box 4,torn')).toMatchObject({
      adjustedCount: 1,
      postcards: [{note: 'Extra cells: Box 4, torn'}],
    });
  });

  it('reports a note over 2,000 characters', () => {
    const {issues} = planCsvImport(`Name,Note\nPier,${'a'.repeat(2001)}`);
    expect(issues[0].reasons).toEqual([
      'The note is longer than 2,000 characters, so its end is left out.',
    ]);
  });

  it('keeps invalid values when the note is truncated', () => {
    const {postcards} = planCsvImport(
      `Name,Year,Note\nPier,1940s,${'a'.repeat(2000)}`,
    );
    expect(postcards[0].note).toBe(`Year: 1940s\n${'a'.repeat(1987)}…`);
  });

  it.each([
    [',4', 'The row has no name. It holds “4”.'],
    ['Name,Box', 'The row repeats the headings.'],
    ['Total,4', 'The row looks like a total, not a postcard.'],
  ])('skips and reports the row %j', (row, reason) => {
    expect(planCsvImport(`Name,Box\nPier,4\n${row}`)).toMatchObject({
      postcards: [{name: 'Pier'}],
      skippedCount: 1,
      issues: [{rowNumber: 3, outcome: 'skipped', name: '', reasons: [reason]}],
    });
  });

  it('does not merge rows with the same name', () => {
    expect(planCsvImport('Name\nPier\nPier').postcards).toHaveLength(2);
  });

  it('counts rows whose name exists, ignoring case and accents', () => {
    const plan = planCsvImport('Name\nCAFE\nCafé\nPier', {}, [
      buildPostcard({name: 'Café'}),
    ]);
    expect(plan.existingNameCount).toBe(2);
  });

  it('yields the count of rows done every 250 rows', () => {
    const steps = planImport(
      readSpreadsheet('Pier\n'.repeat(600)),
      {mapping: {name: 0}, fallbackYear: 2020, noteColumnIndexes: []},
      [],
    );
    expect([...steps]).toEqual([250, 500]);
  });
});
