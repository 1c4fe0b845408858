import {truncateText} from '../../utils/text';
import type {Row} from './parseRows';

const MAX_SAMPLE_VALUES = 50;
const MAX_LABEL_LENGTH = 40;
const ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';

export interface Column {
  /** As written in the file: it can be blank or repeated. */
  heading: string;
  /** For display: unique and never blank. */
  label: string;
  /** The first non-empty value, or ''. */
  example: string;
  /** The first non-empty values. */
  sampleValues: string[];
}

/** Converts 0 to `A` and 26 to `AA`, as a spreadsheet does. */
const formatColumnLetters = (index: number): string =>
  index < 0
    ? ''
    : formatColumnLetters(Math.floor(index / ALPHABET.length) - 1) +
      ALPHABET[index % ALPHABET.length];

const buildLabels = (headings: string[]): string[] => {
  const labels = new Set<string>();
  headings.forEach((heading, index) => {
    const letters = formatColumnLetters(index);
    let label =
      truncateText(heading.replace(/\s+/g, ' '), MAX_LABEL_LENGTH) ||
      `Column ${letters}`;
    while (labels.has(label)) {
      label += ` (column ${letters})`;
    }
    labels.add(label);
  });
  return [...labels];
};

const collectSampleValues = (rows: Row[], columnIndex: number): string[] => {
  const values: string[] = [];
  for (const {cells} of rows) {
    if (cells[columnIndex]) {
      values.push(cells[columnIndex]);
    }
    if (values.length === MAX_SAMPLE_VALUES) {
      break;
    }
  }
  return values;
};

export const buildColumns = (headings: string[], rows: Row[]): Column[] =>
  buildLabels(headings).map((label, index) => {
    const sampleValues = collectSampleValues(rows, index);
    return {
      heading: headings[index],
      label,
      example: sampleValues[0] ?? '',
      sampleValues,
    };
  });
