import {upperFirst} from 'es-toolkit';
import {formatCount} from '../utils/text';
import type {RecordSet} from './schemas';

/** Converts a stored enum value such as `onDisplay` to its label, `On display`. */
export const formatEnumLabel = (value: string): string =>
  upperFirst(value.replace(/[A-Z]/g, letter => ` ${letter.toLowerCase()}`));

export const formatCatalogueLabel = (catalogueNo: number): string =>
  `PC-${String(catalogueNo).padStart(4, '0')}`;

export const formatRecordCounts = (records: RecordSet): string =>
  `${formatCount(records.postcards.length, 'postcard')}, ` +
  `${formatCount(records.occasions.length, 'occasion')} and ` +
  formatCount(records.backNotes.length, 'back note');

/** Returns one phrase per non-zero count. */
export const listEntryCounts = (
  occasionCount: number,
  backNoteCount: number,
): string[] => [
  ...(occasionCount > 0 ? [formatCount(occasionCount, 'occasion')] : []),
  ...(backNoteCount > 0 ? [formatCount(backNoteCount, 'back note')] : []),
];
