import {CELL_PARSERS} from '../../../src/domain/import/cellParsers';

describe('keptSinceYear', () => {
  it.each([
    '1998',
    '1998.0',
    '1,998',
    'circa 1998',
    'c.1998',
    '[1998?]',
    '2 Jun 1998',
    '02-Jun-1998',
    'June 2nd, 1998',
    '2/6/1998',
    '2.6.1998 14:30',
    '1998-06-02',
    '1998-06-02T14:30:00+01:00',
  ])('reads %s as 1998', cell => {
    expect(CELL_PARSERS.keptSinceYear(cell)).toBe(1998);
  });

  it.each([
    '1916-1919',
    '1916-19',
    '1940s',
    "1940's",
    'before 1920',
    '98',
    '2/6/98',
    '35948',
    '1998.75',
    'Box 1998',
    '1849',
    '3000',
  ])('rejects %s', cell => {
    expect(CELL_PARSERS.keptSinceYear(cell)).toBeUndefined();
  });
});

describe('status', () => {
  it.each(['onDisplay', 'On display', 'ON_DISPLAY'])('reads %s', cell => {
    expect(CELL_PARSERS.status(cell)).toBe('onDisplay');
  });
});

describe('favourite', () => {
  it.each([
    ['Yes', true],
    ['TRUE', true],
    ['1', true],
    ['x', true],
    ['no', false],
    ['False', false],
    ['0', false],
    ['maybe', undefined],
  ])('reads %s as %p', (cell, expected) => {
    expect(CELL_PARSERS.favourite(cell)).toBe(expected);
  });
});

describe('colour', () => {
  it.each([
    ['#3f6c8c', '#3F6C8C'],
    ['3F6C8C', '#3F6C8C'],
    ['#abc', '#AABBCC'],
    ['ink blue', '#2B3A5C'],
    ['bad', undefined],
    ['orange', undefined],
  ])('reads %s as %p', (cell, expected) => {
    expect(CELL_PARSERS.colour(cell)).toBe(expected);
  });
});

describe('noteCount', () => {
  it.each([
    ['0', 0],
    ['12.0', 12],
    ['999', 999],
    ['1000', undefined],
    ['1,000', undefined],
    ['2.5', undefined],
    ['-1', undefined],
  ])('reads %s as %p', (cell, expected) => {
    expect(CELL_PARSERS.noteCount(cell)).toBe(expected);
  });
});
