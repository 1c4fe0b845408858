import {countBy, meanBy, sumBy} from 'es-toolkit';
import {roundHalfUp} from '../utils/numbers';
import {compareStrings} from '../utils/text';
import {getMonthIndex, getYear, MONTH_NAMES} from './dates';
import {compareNewestFirst, filterByPeriod} from './entryQueries';
import type {BackNoteType, Format} from './enums';
import {getLinkedPostcard, indexPostcards} from './records';
import type {BackNote, Entry, Occasion, Postcard, RecordSet} from './schemas';

const MAX_TOP_POSTCARDS = 5;

export interface ValueCount<Value extends string> {
  value: Value;
  count: number;
}

export interface PostcardActivity {
  postcard: Postcard;
  occasionCount: number;
  backNoteCount: number;
  latestAt: string;
}

export interface YearSummary {
  occasionCount: number;
  backNoteCount: number;
  monthlyCounts: number[];
  totalWidthCm: number;
  totalFolds: number;
  formatCounts: ValueCount<Format>[];
  colourCounts: ValueCount<string>[];
  typeCounts: ValueCount<BackNoteType>[];
  topPostcards: PostcardActivity[];
  averageKeepMatch: number | null;
  averageBackMatch: number | null;
  favouriteNote: BackNote | null;
}

/** Returns the most frequent value first. */
const countValues = <Value extends string>(
  values: Value[],
): ValueCount<Value>[] => {
  const counts = countBy(values, value => value);
  return Array.from(new Set(values), value => ({
    value,
    count: counts[value],
  })).sort(
    (left, right) =>
      right.count - left.count || compareStrings(left.value, right.value),
  );
};

export const countByMonth = (entries: Entry[]): number[] => {
  const counts = countBy(entries, entry => getMonthIndex(entry.at));
  return MONTH_NAMES.map((_, monthIndex) => counts[monthIndex] ?? 0);
};

const computeAverage = (
  occasions: Occasion[],
  field: 'keepMatch' | 'backMatch',
): number | null =>
  occasions.length === 0
    ? null
    : roundHalfUp(
        meanBy(occasions, occasion => occasion[field]),
        1,
      );

const countEntries = (activity: PostcardActivity): number =>
  activity.occasionCount + activity.backNoteCount;

const rankPostcards = ({
  postcards,
  occasions,
  backNotes,
}: RecordSet): PostcardActivity[] => {
  const postcardIndex = indexPostcards(postcards);
  const activities = new Map<string, PostcardActivity>();

  const addEntry = (
    {postcardId, at}: Entry,
    counter: 'occasionCount' | 'backNoteCount',
  ) => {
    const activity = activities.get(postcardId) ?? {
      postcard: getLinkedPostcard(postcardIndex, postcardId),
      occasionCount: 0,
      backNoteCount: 0,
      latestAt: at,
    };
    activity[counter] += 1;
    activity.latestAt = at > activity.latestAt ? at : activity.latestAt;
    activities.set(postcardId, activity);
  };
  occasions.forEach(occasion => addEntry(occasion, 'occasionCount'));
  backNotes.forEach(backNote => addEntry(backNote, 'backNoteCount'));

  return Array.from(activities.values()).sort(
    (left, right) =>
      countEntries(right) - countEntries(left) ||
      compareStrings(right.latestAt, left.latestAt) ||
      left.postcard.catalogueNo - right.postcard.catalogueNo,
  );
};

const findFavouriteNote = (backNotes: BackNote[]): BackNote | null =>
  backNotes
    .filter(backNote => backNote.favourite)
    .sort(
      (left, right) =>
        right.interest - left.interest || compareNewestFirst(left, right),
    )[0] ?? null;

export const computeYearSummary = (
  records: RecordSet,
  year: number,
): YearSummary => {
  const occasions = filterByPeriod(records.occasions, String(year));
  const backNotes = filterByPeriod(records.backNotes, String(year));
  const ranking = rankPostcards({
    postcards: records.postcards,
    occasions,
    backNotes,
  });

  return {
    occasionCount: occasions.length,
    backNoteCount: backNotes.length,
    monthlyCounts: countByMonth(occasions),
    totalWidthCm: roundHalfUp(
      sumBy(backNotes, backNote => backNote.widthCm),
      1,
    ),
    totalFolds: sumBy(backNotes, backNote => backNote.folds),
    formatCounts: countValues(ranking.map(({postcard}) => postcard.format)),
    colourCounts: countValues(
      backNotes.map(({colour}) => colour.toUpperCase()),
    ),
    typeCounts: countValues(backNotes.map(({type}) => type)),
    topPostcards: ranking.slice(0, MAX_TOP_POSTCARDS),
    averageKeepMatch: computeAverage(occasions, 'keepMatch'),
    averageBackMatch: computeAverage(occasions, 'backMatch'),
    favouriteNote: findFavouriteNote(backNotes),
  };
};

/** Returns the years that have an entry, latest first. */
export const listEntryYears = (
  occasions: Occasion[],
  backNotes: BackNote[],
): number[] => {
  const years = new Set(
    [...occasions, ...backNotes].map(({at}) => getYear(at)),
  );
  return [...years].sort((left, right) => right - left);
};
