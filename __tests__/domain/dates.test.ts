import {
  buildDateTime,
  buildYearMonth,
  ensureUtcOffset,
  formatDate,
  formatPeriod,
  formatTimestamp,
  getCurrentDate,
  getTime,
} from '../../src/domain/dates';
import {setClock} from '../support/setClock';

describe('buildDateTime', () => {
  it.each([
    ['2026-12-31', '2026-12-31T23:30:00-08:00'],
    ['1987-07-14', '1987-07-14T23:30:00-07:00'],
    ['1899-07-14', '1899-07-14T23:30:00-08:00'],
  ])('appends the UTC offset in force on %s', (date, expected) => {
    expect(buildDateTime(date, '23:30')).toBe(expected);
  });

  it('keeps a time that daylight saving skips', () => {
    expect(getTime(buildDateTime('2027-03-14', '02:30'))).toBe('02:30');
  });
});

describe('ensureUtcOffset', () => {
  it.each([
    ['2027-01-01T00:30:00+09:00', '2027-01-01T00:30:00+09:00'],
    ['2027-01-01T00:30:00-03:30', '2027-01-01T00:30:00-03:30'],
    ['2027-01-01T07:30:00Z', '2026-12-31T23:30:00-08:00'],
    ['2027-01-01T07:30:00.250Z', '2026-12-31T23:30:00.250-08:00'],
    ['2026-07-14T18:30:00', '2026-07-14T18:30:00-07:00'],
  ])('reads %s as %s', (at, expected) => {
    expect(ensureUtcOffset(at)).toBe(expected);
  });
});

it('formats the date of an entry from another time zone as written', () => {
  expect(formatDate('2027-01-01T00:30:00+09:00')).toBe('1 Jan 2027');
});

it('formats a timestamp in the time zone of the device', () => {
  expect(formatTimestamp('2027-01-01T07:30:00.000Z')).toBe('31 Dec 2026');
});

it('reads the current date in the time zone of the device', () => {
  setClock('2026-12-31T23:30');

  expect(getCurrentDate()).toBe('2026-12-31');
});

it('builds YYYY-MM from a zero-based monthIndex', () => {
  expect(buildYearMonth(1987, 6)).toBe('1987-07');
});

it.each([
  ['1987', '1987'],
  ['1987-07', 'July 1987'],
])('formats period %s as "%s"', (period, expected) => {
  expect(formatPeriod(period)).toBe(expected);
});
