import {readSpreadsheet} from '../../../src/domain/import/readSpreadsheet';
import {InputError} from '../../../src/utils/InputError';
import {buildDrawerJson} from '../../support/builders';

const readCells = (csv: string) =>
  readSpreadsheet(csv).rows.map(row => row.cells);
const readLabels = (csv: string) =>
  readSpreadsheet(csv).columns.map(column => column.label);
const readRowNumbers = (csv: string) =>
  readSpreadsheet(csv).rows.map(row => row.rowNumber);

describe('readSpreadsheet', () => {
  it.each([
    ['commas', 'Name,Year\n"Pier, east",1998\nMill,2004\n'],
    ['semicolons', 'Name;Year\nPier, east;1998\nMill;2004'],
    ['tabs', 'Name\tYear\nPier, east\t1998\nMill\t2004'],
    ['vertical bars', 'Name|Year\nPier, east|1998\nMill|2004'],
    ['a sep= line', 'sep=;\r\nName;Year\r\nPier, east;1998\r\nMill;2004'],
    ['a BOM', '\ufeff"Name",Year\n"Pier, east",1998\nMill,2004'],
    ['mixed line ends', 'Name,Year\r\n"Pier, east",1998\rMill,2004\n'],
    ['empty rows', '\nName,Year\n,\n"Pier, east",1998\n \nMill,2004\n,'],
    [
      'spaces around values',
      ' Name , Year\n "Pier, east" , 1998\nMill , "2004" ',
    ],
    ['trailing empty columns', 'Name,Year,,\n"Pier, east",1998,,\nMill,2004,,'],
    ['a title', 'My cards\n\nName,Year\n"Pier, east",1998\nMill,2004'],
    ['a padded title', 'My cards;\n;\nName;Year\nPier, east;1998\nMill;2004'],
    [
      'a title with commas',
      'Cards, box 2, 1998\nName;Year\nPier, east;1998\nMill;2004',
    ],
    [
      'a title as wide as the header',
      'Cards, box 2\nName,Year\n"Pier, east",1998\nMill,2004',
    ],
  ])('reads a file with %s', (_description, csv) => {
    expect(readSpreadsheet(csv)).toMatchObject({
      columns: [{label: 'Name'}, {label: 'Year'}],
      rows: [{cells: ['Pier, east', '1998']}, {cells: ['Mill', '2004']}],
    });
  });

  it('finds a header in another language below a title', () => {
    expect(readLabels('Meine Karten;\nTitel;Jahr\nHafen;1998')).toEqual([
      'Titel',
      'Jahr',
    ]);
  });

  it.each([
    ['has a year', 'Pier,1998\nMill,2004'],
    ['has a decade', 'Pier,1940s\nMill,2004'],
    ['has an unknown year', 'Pier,unknown\nMill,2004'],
    ['has only a name', 'Pier,\nMill,2004'],
    ['has only words', 'Pier,Bath\nMill,York'],
    [
      'has values that are also headings',
      'Pier,Postcard,Colour\nMill,Postcard,Colour',
    ],
    ['is a single cell', 'Pier\nMill 1917'],
  ])(
    'keeps the first row of a file without a header when it %s',
    (_description, csv) => {
      expect(readRowNumbers(csv)).toEqual([1, 2]);
    },
  );

  it('keeps unquoted commas in a single column', () => {
    expect(readCells('Name\nPier, east\nMill, York')).toEqual([
      ['Pier, east'],
      ['Mill, York'],
    ]);
  });

  it.each(['5" x 7" view', 'The "Old Mill', '"Greetings" from Bath'])(
    'keeps the quotes in the unquoted cell %s',
    cell => {
      expect(readCells(`Name,Year\n${cell},1998\n"Pier",2004`)).toEqual([
        [cell, '1998'],
        ['Pier', '2004'],
      ]);
    },
  );

  it('converts CRLF inside a cell to LF', () => {
    expect(readCells('Name,Note\r\nPier,"a\r\nb"')).toEqual([['Pier', 'a\nb']]);
  });

  it('numbers rows as a spreadsheet shows them', () => {
    expect(
      readRowNumbers('sep=,\nMy cards\n\nName,Note\nPier,"a\nb"\n\nMill,c'),
    ).toEqual([4, 6]);
  });

  it('gives blank and repeated headings unique labels', () => {
    expect(readLabels('Name,,Note,Note\nPier,a,b,c')).toEqual([
      'Name',
      'Column B',
      'Note',
      'Note (column D)',
    ]);
  });

  it('uses the first non-empty value as the example', () => {
    const {columns} = readSpreadsheet('Name,Box,Note\nPier,,\nMill,4,');
    expect(columns.map(column => column.example)).toEqual(['Pier', '4', '']);
  });

  it('accepts 20,000 rows, not counting the title, header and empty rows', () => {
    expect(
      readCells(`My cards\nName\n${'Pier\n\n'.repeat(20_000)}`),
    ).toHaveLength(20_000);
  });

  it.each([
    [
      '20,001 rows',
      `Name\n${'Pier\n'.repeat(20_001)}`,
      'more than 20,000 rows',
    ],
    ['257 columns', 'a,'.repeat(257), 'more than 256 columns'],
    ['an empty file', '', 'no rows to import'],
    ['a header without rows', 'Name,Year\n', 'no rows to import'],
    [
      'an unclosed quote',
      'Name,Year\n\n"Pier,1998\nMill,2004',
      'Row 3 has a quotation mark',
    ],
    [
      'an unclosed quote before a quoted cell',
      'Name,Year\n"Pier,1998\n"Mill",2004',
      'Row 2 has a quotation mark',
    ],
    ['UTF-16 without a BOM', 'N\0a\0m\0e\0\n\0A\0', 'CSV UTF-8'],
    ['a workbook', 'PK\x03\x04\x14\0\0\0[Content_Types].xml', 'CSV UTF-8'],
    ['a JSON backup', buildDrawerJson(), 'Restore JSON'],
  ])('rejects %s', (_description, text, expectedMessage) => {
    expect(() => readSpreadsheet(text)).toThrow(InputError);
    expect(() => readSpreadsheet(text)).toThrow(expectedMessage);
  });
});
