import {isValidCell, TYPED_FIELDS, type TypedField} from './cellParsers';
import {FIELD_HEADINGS} from './headings';
import {isMajority} from './isMajority';
import {normalizeKeyword} from './normalizeKeyword';
import type {Column, Spreadsheet} from './readSpreadsheet';

export const IMPORT_FIELDS = [
  'name',
  'keptSinceYear',
  'paperStock',
  'format',
  'status',
  'finish',
  'colour',
  'illustration',
  'noteCount',
  'favourite',
  'note',
] as const;

export type ImportField = (typeof IMPORT_FIELDS)[number];

export const IMPORT_FIELD_LABELS: Record<ImportField, string> = {
  name: 'Name',
  keptSinceYear: 'Kept since',
  paperStock: 'Paper stock',
  format: 'Format',
  status: 'Status',
  finish: 'Finish',
  colour: 'Colour',
  illustration: 'Illustration',
  noteCount: 'Note count',
  favourite: 'Favourite',
  note: 'Note',
};

/** The index of the column that is mapped to each field. */
export type ColumnMapping = Partial<Record<ImportField, number>>;

type ColumnFinder = (
  field: ImportField,
  columns: Column[],
) => Column | undefined;

const DIGIT_PATTERN = /\d/;
// One word with a digit or a slash: `17`, `PC-0007`, `image/jpeg`.
const IDENTIFIER_PATTERN = /^(?=\S*$).*[\d/]/;

const hasValidMajority = (field: TypedField, values: string[]): boolean =>
  isMajority(values, value => isValidCell(field, value));

/** Whether values are consistent with a heading that names field. */
const isPlausibleField = (field: ImportField, values: string[]): boolean => {
  switch (field) {
    case 'name':
    case 'note':
      return true;
    case 'keptSinceYear':
      // Dates that cannot be read are still mapped, so that the note keeps them.
      return values.some(value => DIGIT_PATTERN.test(value));
    default:
      return values.some(value => isValidCell(field, value));
  }
};

/** Whether values identify field under any heading. */
const isEvidentField = (field: ImportField, values: string[]): boolean => {
  switch (field) {
    case 'name':
      return isMajority(values, value => !IDENTIFIER_PATTERN.test(value));
    case 'note':
    case 'noteCount':
    case 'favourite':
      // Free text, a small number or yes/no can mean anything.
      return false;
    case 'colour':
      // Six-digit inventory numbers are also valid hex codes.
      return hasValidMajority(field, values) && !values.every(Number);
    default:
      return hasValidMajority(field, values);
  }
};

const findColumnByHeading: ColumnFinder = (field, columns) =>
  FIELD_HEADINGS[field]
    .flatMap(heading =>
      columns.filter(column => normalizeKeyword(column.heading) === heading),
    )
    .find(column => isPlausibleField(field, column.sampleValues));

const findColumnByValues: ColumnFinder = (field, columns) =>
  columns.find(column => isEvidentField(field, column.sampleValues));

/** Uses each column at most once, and no empty column. */
export const suggestColumnMapping = ({columns}: Spreadsheet): ColumnMapping => {
  if (columns.length === 1) {
    return {name: 0};
  }
  const mapping: ColumnMapping = {};
  const unusedColumns = new Set(
    columns.filter(column => column.example !== ''),
  );

  const assignColumns = (
    fields: readonly ImportField[],
    findColumn: ColumnFinder,
  ) => {
    for (const field of fields) {
      const column =
        field in mapping ? undefined : findColumn(field, [...unusedColumns]);
      if (column) {
        mapping[field] = columns.indexOf(column);
        unusedColumns.delete(column);
      }
    }
  };

  assignColumns(IMPORT_FIELDS, findColumnByHeading);
  assignColumns(TYPED_FIELDS, findColumnByValues);
  // Any words can be a name, so name takes a column only after the other fields.
  assignColumns(['name'], findColumnByValues);
  return mapping;
};
