import type {PostcardInput} from '../schemas';
import {normalizeKeyword} from './normalizeKeyword';

const NAME_HEADINGS = ['name', 'title'];

/** Headings that also occur as values, in a column such as `Type` or `Process`. */
const AMBIGUOUS_HEADINGS = [
  'postcard',
  'card',
  'paper',
  'colour',
  'color',
  'picture',
  'star',
];

/** Normalized headings for each field, best match first. */
export const FIELD_HEADINGS: Record<keyof PostcardInput, string[]> = {
  name: [
    ...NAME_HEADINGS,
    'postcardname',
    'postcardtitle',
    'cardname',
    'cardtitle',
    'postcard',
    'card',
    'caption',
    'description',
  ],
  keptSinceYear: [
    'keptsinceyear',
    'keptsince',
    'yearkept',
    'yearacquired',
    'dateacquired',
    'acquired',
    'year',
    'date',
  ],
  paperStock: ['paperstock', 'paper', 'stock', 'material'],
  format: ['format', 'size'],
  status: ['status', 'drawerstatus'],
  finish: ['finish'],
  colour: ['colour', 'color', 'cardcolour', 'cardcolor'],
  illustration: ['illustration', 'picture'],
  noteCount: ['notecount', 'numberofnotes'],
  favourite: ['favourite', 'favorite', 'fav', 'starred', 'star'],
  note: ['note', 'notes', 'comment', 'comments', 'remarks', 'description'],
};

const KNOWN_HEADINGS = new Set(Object.values(FIELD_HEADINGS).flat());

export const isKnownHeading = (cell: string): boolean =>
  KNOWN_HEADINGS.has(normalizeKeyword(cell));

export const isUnambiguousHeading = (cell: string): boolean =>
  isKnownHeading(cell) && !AMBIGUOUS_HEADINGS.includes(normalizeKeyword(cell));

export const isNameHeading = (cell: string): boolean =>
  NAME_HEADINGS.includes(normalizeKeyword(cell));

export const countKnownHeadings = (cells: string[]): number =>
  cells.filter(isKnownHeading).length;
