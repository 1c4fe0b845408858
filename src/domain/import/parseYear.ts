import {MONTH_NAMES} from '../dates';

const MAX_DATE_LENGTH = 60;
const MONTH_PREFIXES = MONTH_NAMES.map(name => name.slice(0, 3)).join('|');

const UNCERTAINTY_MARK_PATTERN = /[[\]()?~]/g;
const APPROXIMATION_PATTERN = /^(circa|ca?|about|around|approx)\.?\s*/i;
const TIME_PATTERN = /(T|,? )\d\d?:\d\d[\d:.]* ?([ap]m|Z|[-+][\d:]+)?$/i;

// Only known forms are read: any four digits would also match a range, a decade
// or `before 1920`, none of which names one year.
const YEAR_PATTERNS = [
  // 1998, 1998.0, or with a thousands separator
  /^(\d[,.\s]?\d{3})(?:[.,]0+)?$/,
  // 1998-06, 1998-06-02
  /^(\d{4})[-/.](?:0?[1-9]|1[0-2])(?:[-/.]\d\d?)?$/,
  // 06/1998, 2.6.1998
  /^(?:\d\d?[-/.] ?){1,2}(\d{4})$/,
  // June 1998, 2 Jun 1998, Tuesday, June 2nd, 1998
  new RegExp(
    `^(?:[a-z]+day,? )?(?:\\d\\d?\\D{1,3})?(?:${MONTH_PREFIXES})[a-z]*\\W+(?:\\d\\d?\\D{1,4})?(\\d{4})$`,
    'i',
  ),
];

/** Returns undefined unless text names exactly one year. The range is not checked. */
export const parseYear = (text: string): number | undefined => {
  if (text.length > MAX_DATE_LENGTH) {
    return undefined;
  }
  const date = text
    .replace(UNCERTAINTY_MARK_PATTERN, '')
    .replace(APPROXIMATION_PATTERN, '')
    .replace(TIME_PATTERN, '')
    .trim();
  for (const pattern of YEAR_PATTERNS) {
    const match = pattern.exec(date);
    if (match) {
      return Number(match[1].replace(/\D/, ''));
    }
  }
  return undefined;
};
