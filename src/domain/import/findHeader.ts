import {maxBy} from 'es-toolkit';
import {isValidCell, TYPED_FIELDS} from './cellParsers';
import {
  countKnownHeadings,
  isKnownHeading,
  isNameHeading,
  isUnambiguousHeading,
} from './headings';
import {isMajority} from './isMajority';
import {isFilled, type Row} from './parseRows';

/** The number of leading rows that decide the delimiter and the header. */
export const LAYOUT_SAMPLE_SIZE = 30;

// What a date column holds besides readable years: `1940s`, `35948`, `unknown`.
const UNREADABLE_DATE_PATTERN = /\d{4}|^(\?+|-|unknown|undated|n\/a|n\.d\.)$/i;

export const countRowsOfWidth = (rows: Row[], width: number): number =>
  rows.filter(row => row.cells.length === width).length;

/** Returns the most frequent cell count in sampleRows; the larger on a tie. */
export const getModalWidth = (sampleRows: Row[]): number => {
  const widths = sampleRows
    .map(row => row.cells.length)
    .sort((left, right) => right - left);
  return maxBy(widths, width => countRowsOfWidth(sampleRows, width)) ?? 0;
};

const isTypedValue = (cell: string): boolean =>
  TYPED_FIELDS.some(field => isValidCell(field, cell));

const isDataRow = ({cells}: Row): boolean =>
  cells.some(
    cell => isTypedValue(cell) || UNREADABLE_DATE_PATTERN.test(cell.trim()),
  );

const isKnownHeader = ({cells}: Row): boolean =>
  cells.some(isNameHeading) ||
  (cells.some(isUnambiguousHeading) && countKnownHeadings(cells) > 1);

const isHeadingOf = (cell: string, values: string[]): boolean =>
  isKnownHeading(cell)
    ? !values.includes(cell)
    : isFilled(cell) && isMajority(values, isTypedValue);

/** Skips a title above the table. Returns -1 when no row is full. */
const findFirstFullRowIndex = (sampleRows: Row[]): number => {
  const width = getModalWidth(sampleRows);
  return sampleRows.findIndex(
    ({cells}) =>
      width === 1 ||
      (cells.length >= width && cells.filter(isFilled).length > 1),
  );
};

/** Finds a header in any language: a row of words above years, numbers or enum values. */
const inferHeader = (sampleRows: Row[]): Row | undefined => {
  const index = findFirstFullRowIndex(sampleRows);
  if (index < 0 || isDataRow(sampleRows[index])) {
    return undefined;
  }
  const [candidate, ...dataRows] = sampleRows.slice(index);
  const hasHeading = candidate.cells.some((cell, columnIndex) =>
    isHeadingOf(
      cell,
      dataRows.map(row => row.cells[columnIndex] ?? '').filter(isFilled),
    ),
  );
  return hasHeading ? candidate : undefined;
};

/** Returns undefined when the header is ambiguous, so that no postcard is lost as a header. */
export const findHeader = (sampleRows: Row[]): Row | undefined =>
  maxBy(sampleRows.filter(isKnownHeader), row =>
    countKnownHeadings(row.cells),
  ) ?? inferHeader(sampleRows);

/** hasHeader is the collector's choice, which overrides detection. */
export const selectHeader = (
  sampleRows: Row[],
  hasHeader?: boolean,
): Row | undefined => {
  if (hasHeader === false) {
    return undefined;
  }
  const header = findHeader(sampleRows);
  return hasHeader && !header
    ? sampleRows[Math.max(0, findFirstFullRowIndex(sampleRows))]
    : header;
};
