import {orderBy} from 'es-toolkit';
import {
  countRowsOfWidth,
  findHeader,
  getModalWidth,
  LAYOUT_SAMPLE_SIZE,
} from './findHeader';
import {countKnownHeadings} from './headings';
import {parseRows} from './parseRows';

// On a tie, the character that is rarer in prose is the delimiter.
const DELIMITERS = ['\t', ';', '|', ','];
const SAMPLE_LENGTH = 64 * 1024;

const scoreDelimiter = (text: string, delimiter: string) => {
  const {rows} = parseRows(text, delimiter, LAYOUT_SAMPLE_SIZE);
  const splitRows = rows.filter(row => row.cells.length > 1);
  const width = getModalWidth(splitRows);
  return {
    delimiter,
    headingCount: countKnownHeadings(findHeader(splitRows)?.cells ?? []),
    consistentRowCount: countRowsOfWidth(splitRows, width),
    width,
  };
};

/** papaparse's own guess fails on a title above the header, and on short rows. */
export const detectDelimiter = (text: string): string => {
  const sample = text.slice(0, SAMPLE_LENGTH);
  const [best] = orderBy(
    DELIMITERS.map(delimiter => scoreDelimiter(sample, delimiter)),
    ['headingCount', 'consistentRowCount', 'width'],
    ['desc'],
  );
  return best.delimiter;
};
