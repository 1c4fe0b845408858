import dayjs from 'dayjs';

// An entry's `at` holds the wall-clock time and its UTC offset. Its parts are
// read as text, so a change of time zone never moves an entry to another day.

export const MIN_YEAR = 1850;

export const MONTH_NAMES = [
  'January',
  'February',
  'March',
  'April',
  'May',
  'June',
  'July',
  'August',
  'September',
  'October',
  'November',
  'December',
];

export const getYear = (at: string): number => Number(at.slice(0, 4));
export const getMonthIndex = (at: string): number => Number(at.slice(5, 7)) - 1;
export const getYearMonth = (at: string): string => at.slice(0, 7);
export const getDate = (at: string): string => at.slice(0, 10);
export const getTime = (at: string): string => at.slice(11, 16);

export const getCurrentYear = (): number => new Date().getFullYear();
export const getCurrentDate = (): string => dayjs().format('YYYY-MM-DD');
export const getCurrentTime = (): string => dayjs().format('HH:mm');
export const getCurrentTimestamp = (): string => new Date().toISOString();

export const buildYearMonth = (year: number, monthIndex: number): string =>
  `${year}-${String(monthIndex + 1).padStart(2, '0')}`;

const appendDeviceOffset = (localDateTime: string): string =>
  localDateTime + dayjs(localDateTime).format('Z');

export const buildDateTime = (date: string, time: string): string =>
  appendDeviceOffset(`${date}T${time}:00`);

/** Gives the device's UTC offset to a date-time that ends in `Z` or has no offset. */
export const ensureUtcOffset = (at: string): string => {
  const offsetSign = at[at.length - 6];
  if (offsetSign === '+' || offsetSign === '-') {
    return at;
  }
  const dateTime = dayjs(at);
  return dateTime.millisecond() === 0
    ? dateTime.format()
    : dateTime.format('YYYY-MM-DDTHH:mm:ss.SSSZ');
};

/** Formats the calendar date at the start of `at` with a dayjs template. */
export const formatDate = (at: string, template = 'D MMM YYYY'): string =>
  dayjs(getDate(at)).format(template);

/** Formats an instant as a date in the device's time zone. */
export const formatTimestamp = (timestamp: string): string =>
  dayjs(timestamp).format('D MMM YYYY');

/** period is `YYYY` or `YYYY-MM`. */
export const formatPeriod = (period: string): string =>
  period.length === 4
    ? period
    : `${MONTH_NAMES[getMonthIndex(period)]} ${getYear(period)}`;
