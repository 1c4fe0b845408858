import type {PostcardInput} from '../schemas';
import {normalizeKeyword} from './normalizeKeyword';

/** Unlike `postcard` or `colour`, these words are not also values in a catalogue. */
export const UNAMBIGUOUS_NAME_HEADINGS = ['name', 'title'];

/** Normalized headings for each field, best match first. */
export const FIELD_HEADINGS: Record<keyof PostcardInput, string[]> = {
  name: [
    ...UNAMBIGUOUS_NAME_HEADINGS,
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

export const countKnownHeadings = (cells: string[]): number =>
  cells.filter(cell => KNOWN_HEADINGS.has(normalizeKeyword(cell))).length;
