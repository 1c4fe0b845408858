import {
  DEFAULT_DRAWER_SORT,
  filterPostcards,
  sortPostcards,
  type PostcardFilter,
} from '../../src/domain/postcardQueries';
import type {Postcard} from '../../src/domain/schemas';
import {buildPostcard} from '../support/builders';

const buildPostcards = (...overrides: Partial<Postcard>[]) =>
  overrides.map((fields, index) =>
    buildPostcard({catalogueNo: index + 1, ...fields}),
  );

const listCatalogueNos = (postcards: Postcard[]) =>
  postcards.map(({catalogueNo}) => catalogueNo);

describe('name order', () => {
  const sortNames = (...names: string[]) =>
    sortPostcards(
      buildPostcards(...names.map(name => ({name}))),
      DEFAULT_DRAWER_SORT,
    ).map(({name}) => name);

  it('ignores case', () => {
    expect(sortNames('Bay', 'arch')).toEqual(['arch', 'Bay']);
  });

  it('ignores accents', () => {
    expect(sortNames('Mill', 'Łódź', "Âge d'or")).toEqual([
      "Âge d'or",
      'Łódź',
      'Mill',
    ]);
  });

  it('ignores leading punctuation', () => {
    expect(sortNames('“Cove”', '[Bridge]', 'Arch')).toEqual([
      'Arch',
      '[Bridge]',
      '“Cove”',
    ]);
  });

  it('compares digits as numbers', () => {
    expect(sortNames('Pier #10', 'pier #2')).toEqual(['pier #2', 'Pier #10']);
  });

  it('puts other scripts after Latin', () => {
    expect(sortNames('東京', 'Ялта', 'Киев', 'Zoo')).toEqual([
      'Zoo',
      'Киев',
      'Ялта',
      '東京',
    ]);
  });
});

describe('sortPostcards', () => {
  const postcards = buildPostcards(
    {keptSinceYear: 2001, updatedAt: '2027-10-02T00:00:00.000Z'},
    {keptSinceYear: 1950, updatedAt: '2027-10-03T00:00:00.000Z'},
    {keptSinceYear: 1998, updatedAt: '2027-10-02T08:00:00+09:00'},
  );

  it.each([
    ['catalogueNo', 'descending', [3, 2, 1]],
    ['keptSinceYear', 'ascending', [2, 3, 1]],
    ['keptSinceYear', 'descending', [1, 3, 2]],
    ['updatedAt', 'descending', [2, 1, 3]],
  ] as const)('sorts by %s, %s', (key, direction, expected) => {
    expect(
      listCatalogueNos(sortPostcards(postcards, {key, direction})),
    ).toEqual(expected);
  });

  it('breaks a tie by catalogueNo', () => {
    const tiedPostcards = buildPostcards({catalogueNo: 9}, {catalogueNo: 4});

    expect(
      listCatalogueNos(sortPostcards(tiedPostcards, DEFAULT_DRAWER_SORT)),
    ).toEqual([4, 9]);
  });

  it('does not reorder its argument', () => {
    sortPostcards(postcards, {key: 'catalogueNo', direction: 'descending'});

    expect(listCatalogueNos(postcards)).toEqual([1, 2, 3]);
  });
});

describe('filterPostcards', () => {
  const postcards = buildPostcards(
    {name: 'Pier 3', status: 'lent', format: 'square', favourite: true},
    {name: 'Pier', status: 'lent'},
    {name: 'Mill', format: 'square'},
    {name: 'Bay', favourite: true},
  );

  it.each<[PostcardFilter, number[]]>([
    [{}, [1, 2, 3, 4]],
    [{status: 'lent'}, [1, 2]],
    [{format: 'square'}, [1, 3]],
    [{favouritesOnly: true}, [1, 4]],
    [{query: 'pier'}, [1, 2]],
    [{status: 'lent', format: 'square'}, [1]],
    [{query: 'mill', favouritesOnly: true}, []],
  ])('applies the filter %j', (filter, expected) => {
    expect(listCatalogueNos(filterPostcards(postcards, filter))).toEqual(
      expected,
    );
  });

  it('puts a match by catalogueNo before a match by text', () => {
    expect(listCatalogueNos(filterPostcards(postcards, {query: '3'}))).toEqual([
      3, 1,
    ]);
  });
});
