import {compareNewestFirst} from './entryQueries';
import type {Entry, RecordSet} from './schemas';

/** Finds an entry on the month and day of date in an earlier year, preferring one with a note. */
export const findOnThisDayEntry = (
  {occasions, backNotes}: Omit<RecordSet, 'postcards'>,
  date: string,
): Entry | undefined => {
  const monthAndDay = date.slice(5);
  const isAnniversary = ({at}: Entry) =>
    at.startsWith(monthAndDay, 5) && at < date;
  const entries = [
    ...occasions.filter(isAnniversary),
    ...backNotes.filter(isAnniversary),
  ].sort(compareNewestFirst);
  return entries.find(entry => entry.note !== '') ?? entries[0];
};
