import {groupBy} from 'es-toolkit';
import {compareStrings} from '../utils/text';
import {getYearMonth} from './dates';
import type {BackNoteType, OccasionState} from './enums';
import {getLinkedPostcard, type PostcardIndex} from './records';
import type {BackNote, Entry, Occasion} from './schemas';
import {matchSearchTerms, parseSearchQuery} from './search';

export interface EntryFilter {
  query?: string;
  postcardId?: string;
  favouritesOnly?: boolean;
  /** `YYYY` or `YYYY-MM`. */
  period?: string;
}

export interface OccasionFilter extends EntryFilter {
  state?: OccasionState;
}

export interface BackNoteFilter extends EntryFilter {
  type?: BackNoteType;
}

export const compareNewestFirst = (left: Entry, right: Entry): number =>
  compareStrings(right.at, left.at) ||
  compareStrings(right.createdAt, left.createdAt);

export const sortNewestFirst = <Item extends Entry>(entries: Item[]): Item[] =>
  entries.slice().sort(compareNewestFirst);

/** period is `YYYY`, `YYYY-MM` or `YYYY-MM-DD`. */
export const filterByPeriod = <Item extends Entry>(
  entries: Item[],
  period: string,
): Item[] => entries.filter(entry => entry.at.startsWith(period));

const filterEntries = <Item extends Entry>(
  entries: Item[],
  postcardIndex: PostcardIndex,
  {query = '', postcardId, favouritesOnly, period}: EntryFilter,
): Item[] => {
  const terms = parseSearchQuery(query);
  return (period ? filterByPeriod(entries, period) : entries).filter(
    entry =>
      (!postcardId || entry.postcardId === postcardId) &&
      (!favouritesOnly || entry.favourite) &&
      matchSearchTerms(
        terms,
        getLinkedPostcard(postcardIndex, entry.postcardId),
        entry,
      ),
  );
};

export const filterOccasions = (
  occasions: Occasion[],
  postcardIndex: PostcardIndex,
  filter: OccasionFilter,
): Occasion[] =>
  filterEntries(occasions, postcardIndex, filter).filter(
    ({state}) => !filter.state || state === filter.state,
  );

export const filterBackNotes = (
  backNotes: BackNote[],
  postcardIndex: PostcardIndex,
  filter: BackNoteFilter,
): BackNote[] =>
  filterEntries(backNotes, postcardIndex, filter).filter(
    ({type}) => !filter.type || type === filter.type,
  );

interface MonthGroup<Item> {
  yearMonth: string;
  entries: Item[];
}

/** Keeps the order of sortedEntries. */
export const groupByMonth = <Item extends Entry>(
  sortedEntries: Item[],
): MonthGroup<Item>[] =>
  Object.entries(groupBy(sortedEntries, entry => getYearMonth(entry.at))).map(
    ([yearMonth, entries]) => ({yearMonth, entries}),
  );
