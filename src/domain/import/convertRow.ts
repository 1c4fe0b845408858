import {formatInteger} from '../../utils/numbers';
import {truncateText} from '../../utils/text';
import {formatColour} from '../colours';
import {MAX_NAME_LENGTH, MAX_NOTE_LENGTH} from '../fields';
import {formatEnumLabel} from '../labels';
import {POSTCARD_DEFAULTS} from '../records';
import type {PostcardInput} from '../schemas';
import {buildNote} from './buildNote';
import {CELL_PARSERS, TYPED_FIELDS, type TypedField} from './cellParsers';
import {IMPORT_FIELD_LABELS, type ColumnMapping} from './columnMapping';
import type {Column} from './readSpreadsheet';

const MAX_EXCERPT_LENGTH = 40;
const TOTAL_LABEL_PATTERN = /^(grand |sub)?totals?:?$/i;

export interface ImportOptions {
  mapping: ColumnMapping;
  /** The keptSinceYear of a row without a readable year. Must be a valid year. */
  fallbackYear: number;
  /** Columns whose cells are appended to the note. */
  noteColumnIndexes: number[];
}

interface Adjustment {
  reason: string;
  /** The text that the field could not hold. */
  noteLine: string;
}

interface ConvertedRow {
  /** Absent when the row is skipped. */
  postcard?: PostcardInput;
  reasons: string[];
}

const getCell = (cells: string[], columnIndex?: number): string =>
  columnIndex === undefined ? '' : (cells[columnIndex] ?? '');

const formatExcerpt = (text: string): string =>
  `“${truncateText(text, MAX_EXCERPT_LENGTH).replace(/\s+/g, ' ')}”`;

const formatNoteLine = (column: Column, cell: string): string =>
  `${column.label}: ${cell}`;

const formatFieldValue = (
  postcard: PostcardInput,
  field: TypedField,
): string => {
  switch (field) {
    case 'colour':
      return formatColour(postcard.colour);
    case 'favourite':
      return postcard.favourite ? 'Yes' : 'No';
    default:
      return formatEnumLabel(String(postcard[field]));
  }
};

const readFields = (
  cells: string[],
  columns: Column[],
  {mapping, fallbackYear}: ImportOptions,
): {postcard: PostcardInput; adjustments: Adjustment[]} => {
  const fullName = getCell(cells, mapping.name).trim();
  const postcard: PostcardInput = {
    ...POSTCARD_DEFAULTS,
    name: truncateText(fullName, MAX_NAME_LENGTH),
    keptSinceYear: fallbackYear,
  };
  const adjustments: Adjustment[] = [];

  if (postcard.name !== fullName) {
    adjustments.push({
      reason: `The name is shortened to ${MAX_NAME_LENGTH} characters and kept whole in the note.`,
      noteLine: `Full name: ${fullName}`,
    });
  }

  for (const field of TYPED_FIELDS) {
    const columnIndex = mapping[field];
    const cell = getCell(cells, columnIndex).trim();
    if (columnIndex === undefined || cell === '') {
      continue;
    }
    const value = CELL_PARSERS[field](cell);
    if (value === undefined) {
      adjustments.push({
        reason:
          `${IMPORT_FIELD_LABELS[field]} is set to ${formatFieldValue(postcard, field)}. ` +
          `${formatExcerpt(cell)} does not fit and is kept in the note.`,
        noteLine: formatNoteLine(columns[columnIndex], cell),
      });
    } else {
      Object.assign(postcard, {[field]: value});
    }
  }

  if (cells.length > columns.length) {
    const extraCells = cells.slice(columns.length).filter(Boolean);
    adjustments.push({
      reason:
        'The row has more cells than there are headings. The extra cells are kept in the note.',
      noteLine: `Extra cells: ${extraCells.join(', ')}`,
    });
  }
  return {postcard, adjustments};
};

const isRepeatedHeader = (cells: string[], columns: Column[]): boolean =>
  cells.length > 1 &&
  cells.every((cell, index) => cell === columns[index]?.heading);

export const convertRow = (
  cells: string[],
  columns: Column[],
  options: ImportOptions,
): ConvertedRow => {
  if (isRepeatedHeader(cells, columns)) {
    return {reasons: ['The row repeats the headings.']};
  }
  if (TOTAL_LABEL_PATTERN.test(cells[0])) {
    return {reasons: ['The row looks like a total, not a postcard.']};
  }
  const {postcard, adjustments} = readFields(cells, columns, options);
  if (postcard.name === '') {
    const excerpt = formatExcerpt(cells.filter(Boolean).join(', '));
    return {reasons: [`The row has no name. It holds ${excerpt}.`]};
  }

  const {mapping, noteColumnIndexes} = options;
  const {note, isTruncated} = buildNote(
    getCell(cells, mapping.note),
    adjustments.map(adjustment => adjustment.noteLine),
    noteColumnIndexes
      .filter(index => cells[index] && index !== mapping.note)
      .map(index => formatNoteLine(columns[index], cells[index])),
  );
  const reasons = adjustments.map(adjustment => adjustment.reason);
  if (isTruncated) {
    reasons.push(
      `The note is longer than ${formatInteger(MAX_NOTE_LENGTH)} characters, so its end is left out.`,
    );
  }
  return {postcard: {...postcard, note}, reasons};
};
