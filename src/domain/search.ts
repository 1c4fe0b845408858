import {memoizeByIdentity} from '../utils/memoizeByIdentity';
import {foldText} from '../utils/text';
import {formatCatalogueLabel} from './labels';
import type {Entry, Postcard} from './schemas';

const CATALOGUE_NO_PATTERN = /^(?:pc-?)?(\d+)$/;
const PARTIAL_LABEL_PATTERN = /^pc(-\d{0,3})?$/;

interface SearchTerm {
  text: string;
  /** Set when text can be read as a catalogue number: `7`, `pc7` or `pc-0007`. */
  catalogueNo?: number;
  /** Set while a label is still being typed: `PC-00`. */
  labelPrefix?: string;
}

export const parseSearchQuery = (query: string): SearchTerm[] =>
  foldText(query)
    .split(/\s+/)
    .filter(Boolean)
    .map(text => {
      const digits = CATALOGUE_NO_PATTERN.exec(text)?.[1];
      return {
        text,
        catalogueNo: digits ? Number(digits) : undefined,
        labelPrefix: PARTIAL_LABEL_PATTERN.test(text)
          ? text.toUpperCase()
          : undefined,
      };
    });

export const getFoldedName = memoizeByIdentity((postcard: Postcard) =>
  foldText(postcard.name),
);

const getFoldedDetails = memoizeByIdentity(
  (record: {note: string; location?: string}) =>
    foldText(
      record.location ? `${record.location}\n${record.note}` : record.note,
    ),
);

const matchNameOrNumber = (postcard: Postcard, term: SearchTerm): boolean =>
  postcard.catalogueNo === term.catalogueNo ||
  getFoldedName(postcard).includes(term.text) ||
  (term.labelPrefix !== undefined &&
    formatCatalogueLabel(postcard.catalogueNo).startsWith(term.labelPrefix));

/**
 * Every term must occur in the name or number of postcard, or in the note or
 * location of record. For a postcard, record is the postcard itself.
 */
export const matchSearchTerms = (
  terms: SearchTerm[],
  postcard: Postcard,
  record: Postcard | Entry,
): boolean =>
  terms.every(
    term =>
      matchNameOrNumber(postcard, term) ||
      getFoldedDetails(record).includes(term.text),
  );
