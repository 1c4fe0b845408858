import Papa from 'papaparse';
import {normalizeCsv} from './normalizeCsv';

export interface Row {
  /** As a spreadsheet shows it: empty rows count, line breaks in a cell do not. */
  rowNumber: number;
  cells: string[];
}

interface ParsedRows {
  rows: Row[];
  /** The row at which a quoted cell without a valid closing quote stopped parsing. */
  unclosedQuoteRowNumber?: number;
}

export const isFilled = (cell: string): boolean => cell.trim() !== '';

/** Returns the first maxRowCount rows that are not empty. */
export const parseRows = (
  text: string,
  delimiter: string,
  maxRowCount: number,
): ParsedRows => {
  const result: ParsedRows = {rows: []};
  let rowNumber = 0;
  Papa.parse<string[]>(normalizeCsv(text, delimiter), {
    delimiter,
    newline: '\n',
    // Fast mode splits the whole text before the first step can abort.
    fastMode: false,
    step: ({data: cells, errors}, parser) => {
      rowNumber += 1;
      if (errors.length > 0) {
        result.unclosedQuoteRowNumber = rowNumber;
      } else if (cells.some(isFilled)) {
        result.rows.push({rowNumber, cells});
      }
      if (errors.length > 0 || result.rows.length === maxRowCount) {
        parser.abort();
      }
    },
  });
  return result;
};
