import {dropRightWhile, isEqual, range} from 'es-toolkit';
import {InputError} from '../../utils/InputError';
import {formatInteger} from '../../utils/numbers';
import {POSTCARD_CSV_HEADINGS} from '../csv/exports';
import {unescapeFormula} from '../csv/formulaEscape';
import {buildColumns, type Column} from './buildColumns';
import {detectDelimiter} from './detectDelimiter';
import {LAYOUT_SAMPLE_SIZE, selectHeader} from './findHeader';
import {isFilled, parseRows, type Row} from './parseRows';

export type {Column, Row};

export const MAX_IMPORT_BYTES = 10 * 1024 * 1024;
const MAX_IMPORT_ROWS = 20_000;
const MAX_IMPORT_COLUMNS = 256;

export const NOT_UTF8_MESSAGE =
  'Deckle cannot read this kind of file. In your spreadsheet app, save it as “CSV UTF-8” and choose that copy.';

const JSON_START_PATTERN = /^\s*(\[\s*)?\{\s*["}]/;
// A BOM, then Excel's `sep=;` line, which a spreadsheet does not show as a row.
const PREAMBLE_PATTERN = /^\ufeff*(?:"?sep=([,;|\t])"?[,;\t ]*(?:\r\n?|\n))?/i;

export interface Spreadsheet {
  columns: Column[];
  /** The non-empty rows below the header, without trailing empty cells. */
  rows: Row[];
  /** Absent when the file has no header. */
  headerRowNumber?: number;
}

const assertCsvText = (text: string): void => {
  // CSV has no NUL characters; a workbook or UTF-16 text has many.
  if (text.includes('\0')) {
    throw new InputError(NOT_UTF8_MESSAGE);
  }
  if (JSON_START_PATTERN.test(text)) {
    throw new InputError(
      'This looks like a backup, not a spreadsheet. To bring a backup in, use “Restore JSON” in Settings.',
    );
  }
};

const createLimitError = (limit: number, unit: string): InputError =>
  new InputError(
    `This file has more than ${formatInteger(limit)} ${unit}. ` +
      `Save a copy with fewer ${unit} and choose that.`,
  );

const parseCsv = (text: string): Row[] => {
  const body = text.replace(PREAMBLE_PATTERN, '');
  const delimiter = PREAMBLE_PATTERN.exec(text)?.[1] ?? detectDelimiter(body);
  const {rows, unclosedQuoteRowNumber} = parseRows(
    body,
    delimiter,
    // Exceeds the limit wherever in the sample the header is.
    LAYOUT_SAMPLE_SIZE + MAX_IMPORT_ROWS + 1,
  );
  if (unclosedQuoteRowNumber !== undefined) {
    throw new InputError(
      `Row ${unclosedQuoteRowNumber} has a quotation mark (") that is not closed or is out of place. Correct it and choose the file again.`,
    );
  }
  if (rows.some(row => row.cells.slice(MAX_IMPORT_COLUMNS).some(isFilled))) {
    throw createLimitError(MAX_IMPORT_COLUMNS, 'columns');
  }
  return rows;
};

const normalizeWhitespace = (cell: string): string =>
  cell.trim().replace(/\r\n?/g, '\n');

const decodeCells = (cells: string[]): string[] =>
  dropRightWhile(cells, cell => cell === '').map(unescapeFormula);

/** Throws InputError when text is not a CSV file with at least one data row. */
export const readSpreadsheet = (
  text: string,
  hasHeader?: boolean,
): Spreadsheet => {
  assertCsvText(text);
  const allRows = parseCsv(text);
  const sampleRows = allRows.slice(0, LAYOUT_SAMPLE_SIZE);
  const header = selectHeader(sampleRows, hasHeader);
  const dataRows = header
    ? allRows.slice(allRows.indexOf(header) + 1)
    : allRows;
  if (dataRows.length === 0) {
    throw new InputError(
      'This file has no rows to import. Choose a file with one postcard in each row.',
    );
  }
  if (dataRows.length > MAX_IMPORT_ROWS) {
    throw createLimitError(MAX_IMPORT_ROWS, 'rows');
  }

  // In Deckle's own export, the white space in a note is the collector's.
  const isOwnExport = isEqual(header?.cells, POSTCARD_CSV_HEADINGS);
  const rows = dataRows.map(({rowNumber, cells}) => ({
    rowNumber,
    cells: decodeCells(isOwnExport ? cells : cells.map(normalizeWhitespace)),
  }));

  const headings = decodeCells(header?.cells.map(normalizeWhitespace) ?? []);
  const usedWidth = rows.reduce(
    (width, row) => Math.max(width, row.cells.length),
    headings.length,
  );
  const columnCount = Math.min(usedWidth, header?.cells.length ?? usedWidth);

  return {
    columns: buildColumns(
      range(columnCount).map(index => headings[index] ?? ''),
      rows,
    ),
    rows,
    headerRowNumber: header?.rowNumber,
  };
};
