import {truncateText} from '../../utils/text';
import {MAX_NOTE_LENGTH} from '../fields';

/** A column that is both adjusted and in noteColumnIndexes gives the same line twice. */
const joinUniqueLines = (lines: string[]): string =>
  [...new Set(lines)].filter(Boolean).join('\n');

export const buildNote = (
  noteCell: string,
  adjustmentLines: string[],
  columnLines: string[],
): {note: string; isTruncated: boolean} => {
  const note = joinUniqueLines([noteCell, ...adjustmentLines, ...columnLines]);
  if (truncateText(note, MAX_NOTE_LENGTH) === note) {
    return {note, isTruncated: false};
  }
  // adjustmentLines go first, because their reasons say that they are kept.
  const reordered = joinUniqueLines([
    ...adjustmentLines,
    noteCell,
    ...columnLines,
  ]);
  return {note: truncateText(reordered, MAX_NOTE_LENGTH), isTruncated: true};
};
