import {orderBy} from 'es-toolkit';
import Papa from 'papaparse';
import {
  countRowsOfWidth,
  findHeader,
  getModalWidth,
  LAYOUT_SAMPLE_SIZE,
} from './findHeader';
import {countKnownHeadings} from './headings';
import {parseRows, type Row} from './parseRows';

// On a tie, the character that is rarer in prose is the delimiter.
const DELIMITERS = ['\t', ';', '|', ','];
const SAMPLE_LENGTH = 64 * 1024;

const scoreDelimiter = (text: string, delimiter: string) => {
  const {rows} = parseRows(text, delimiter, LAYOUT_SAMPLE_SIZE);
  const splitRows = rows.filter(row => row.cells.length > 1);
  const width = getModalWidth(splitRows);
  return {
    delimiter,
    rows,
    headingCount: countKnownHeadings(findHeader(splitRows)?.cells ?? []),
    consistentRowCount: countRowsOfWidth(splitRows, width),
    width,
  };
};

const isSingleColumn = (rows: Row[]): boolean =>
  (findHeader(rows)?.cells.length ?? getModalWidth(rows)) === 1;

/** papaparse's own guess fails on a title above the header, and on short rows. */
export const detectDelimiter = (text: string): string => {
  const sample = text.slice(0, SAMPLE_LENGTH);
  const [best] = orderBy(
    DELIMITERS.map(delimiter => scoreDelimiter(sample, delimiter)),
    ['headingCount', 'consistentRowCount', 'width'],
    ['desc'],
  );
  // A plain list of names does not quote its commas, so it gets a delimiter that
  // never occurs in text.
  return isSingleColumn(best.rows) ? Papa.UNIT_SEP : best.delimiter;
};
