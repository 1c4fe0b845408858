import {suggestColumnMapping} from '../../../src/domain/import/columnMapping';
import {readSpreadsheet} from '../../../src/domain/import/readSpreadsheet';

const suggestMapping = (csv: string) =>
  suggestColumnMapping(readSpreadsheet(csv));

describe('suggestColumnMapping', () => {
  it('matches headings in any case, spacing and order', () => {
    expect(
      suggestMapping(
        'PAPER_STOCK,Color,Kept Since,title\nlinen,Sage,1998,Pier',
      ),
    ).toEqual({paperStock: 0, colour: 1, keptSinceYear: 2, name: 3});
  });

  it('prefers the more specific heading', () => {
    expect(
      suggestMapping('Name,Date,Acquired\nPier,1905,1998').keptSinceYear,
    ).toBe(2);
  });

  it('maps description to note when another column is the name', () => {
    expect(suggestMapping('Description,Title\nAt low tide,Pier')).toEqual({
      name: 1,
      note: 0,
    });
  });

  it('ignores a format column that holds MIME types', () => {
    expect(suggestMapping('Title,Format\nPier,image/jpeg')).toEqual({name: 0});
  });

  it('skips an empty column with a repeated heading', () => {
    expect(suggestMapping('Name,Note,Note\nPier,,Creased')).toEqual({
      name: 0,
      note: 2,
    });
  });

  it('maps unknown headings by their values', () => {
    expect(
      suggestMapping('Nr;Papier;Titel;Jahr\nA-17;linen;Hafen;1998'),
    ).toEqual({paperStock: 1, name: 2, keptSinceYear: 3});
  });

  it('infers no field from yes/no, small numbers or six-digit numbers', () => {
    expect(
      suggestMapping('Name,Scanned,Box,Number\nPier,yes,4,100234'),
    ).toEqual({name: 0});
  });

  it('maps a single column to name', () => {
    expect(suggestMapping('Sea\nTown')).toEqual({name: 0});
  });
});
