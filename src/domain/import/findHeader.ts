import {maxBy} from 'es-toolkit';
import {isValidCell, TYPED_FIELDS} from './cellParsers';
import {countKnownHeadings, UNAMBIGUOUS_NAME_HEADINGS} from './headings';
import {isMajority} from './isMajority';
import {normalizeKeyword} from './normalizeKeyword';
import {isFilled, type Row} from './parseRows';

/** The number of leading rows that decide the delimiter and the header. */
export const LAYOUT_SAMPLE_SIZE = 30;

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
  TYPED_FIELDS.some(field => isValidCell(field, cell.trim()));

const hasSeveralKnownHeadings = ({cells}: Row): boolean =>
  countKnownHeadings(cells) - cells.filter(isTypedValue).length >= 2;

const hasNameHeading = ({cells}: Row): boolean =>
  cells.some(cell =>
    UNAMBIGUOUS_NAME_HEADINGS.includes(normalizeKeyword(cell)),
  );

/** Finds a header in any language: a row of words above years, numbers or enum values. */
const inferHeader = (sampleRows: Row[]): Row | undefined => {
  const width = getModalWidth(sampleRows);
  const index = sampleRows.findIndex(
    ({cells}) =>
      width === 1 ||
      (cells.length >= width && cells.filter(isFilled).length > 1),
  );
  if (index < 0 || sampleRows[index].cells.some(isTypedValue)) {
    return undefined;
  }
  const [candidate, ...dataRows] = sampleRows.slice(index);
  const isAboveTypedValues = (cell: string, columnIndex: number) =>
    isFilled(cell) &&
    isMajority(
      dataRows.map(row => row.cells[columnIndex] ?? '').filter(isFilled),
      isTypedValue,
    );
  return countKnownHeadings(candidate.cells) > 0 ||
    candidate.cells.some(isAboveTypedValues)
    ? candidate
    : undefined;
};

/** Returns undefined when in doubt, so that no postcard is lost as a header. */
export const findHeader = (sampleRows: Row[]): Row | undefined =>
  sampleRows.find(hasSeveralKnownHeadings) ??
  sampleRows.find(hasNameHeading) ??
  inferHeader(sampleRows);
