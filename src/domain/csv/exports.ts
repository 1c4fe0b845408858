import {getDate, getTime} from '../dates';
import {compareNewestFirst} from '../entryQueries';
import {formatCatalogueLabel} from '../labels';
import {sortPostcards} from '../postcardQueries';
import {getIllustration, getLinkedPostcard, indexPostcards} from '../records';
import type {Entry, Postcard, RecordSet} from '../schemas';
import {REVERSIBLE_FORMULA_PATTERN} from './formulaEscape';
import {serializeCsv, type CsvColumns} from './serializeCsv';

const POSTCARD_COLUMNS: CsvColumns<Postcard> = {
  catalogueNo: postcard => formatCatalogueLabel(postcard.catalogueNo),
  name: postcard => postcard.name,
  paperStock: postcard => postcard.paperStock,
  format: postcard => postcard.format,
  status: postcard => postcard.status,
  keptSinceYear: postcard => postcard.keptSinceYear,
  colour: postcard => postcard.colour,
  // The default depends on catalogueNo, which an import assigns anew.
  illustration: getIllustration,
  noteCount: postcard => postcard.noteCount,
  finish: postcard => postcard.finish,
  favourite: postcard => postcard.favourite,
  note: postcard => postcard.note,
};

export const POSTCARD_CSV_HEADINGS = Object.keys(POSTCARD_COLUMNS);

const sortOldestFirst = <Item extends Entry>(entries: Item[]): Item[] =>
  entries.slice().sort((left, right) => compareNewestFirst(right, left));

const getPostcard = (records: RecordSet, entry: Entry): Postcard =>
  getLinkedPostcard(indexPostcards(records.postcards), entry.postcardId);

export const serializeOccasionsCsv = (records: RecordSet): Iterable<string> =>
  serializeCsv(sortOldestFirst(records.occasions), {
    date: occasion => getDate(occasion.at),
    time: occasion => getTime(occasion.at),
    postcard: occasion => getPostcard(records, occasion).name,
    location: occasion => occasion.location,
    temperatureC: occasion => occasion.temperatureC,
    keepMatch: occasion => occasion.keepMatch,
    backMatch: occasion => occasion.backMatch,
    state: occasion => occasion.state,
    noteCount: occasion => occasion.noteCount,
    finish: occasion => occasion.finish,
    mood: occasion => occasion.mood,
    favourite: occasion => occasion.favourite,
    note: occasion => occasion.note,
  });

export const serializePostcardsCsv = (records: RecordSet): Iterable<string> =>
  serializeCsv(
    sortPostcards(records.postcards, {
      key: 'catalogueNo',
      direction: 'ascending',
    }),
    POSTCARD_COLUMNS,
    REVERSIBLE_FORMULA_PATTERN,
  );

export const serializeBackNotesCsv = (records: RecordSet): Iterable<string> =>
  serializeCsv(sortOldestFirst(records.backNotes), {
    date: backNote => getDate(backNote.at),
    time: backNote => getTime(backNote.at),
    catalogueNo: backNote =>
      formatCatalogueLabel(getPostcard(records, backNote).catalogueNo),
    postcard: backNote => getPostcard(records, backNote).name,
    type: backNote => backNote.type,
    colour: backNote => backNote.colour,
    condition: backNote => backNote.condition,
    widthCm: backNote => backNote.widthCm,
    folds: backNote => backNote.folds,
    interest: backNote => backNote.interest,
    favourite: backNote => backNote.favourite,
    note: backNote => backNote.note,
  });
