import {partition} from 'es-toolkit';
import {memoizeByIdentity} from '../utils/memoizeByIdentity';
import type {Format, SortKey, Status} from './enums';
import type {DrawerSort, Postcard} from './schemas';
import {getFoldedName, matchSearchTerms, parseSearchQuery} from './search';

export const DEFAULT_DRAWER_SORT: DrawerSort = {
  key: 'name',
  direction: 'ascending',
};

export interface PostcardFilter {
  query?: string;
  status?: Status;
  format?: Format;
  favouritesOnly?: boolean;
}

const LEADING_PUNCTUATION_PATTERN = /^[^\p{L}\p{N}]+/u;

// Zero-padding makes text order numeric. Comparing cached keys avoids a call
// into the platform's collator for each pair.
const getNameSortValue = memoizeByIdentity((postcard: Postcard) =>
  getFoldedName(postcard)
    .replace(LEADING_PUNCTUATION_PATTERN, '')
    .replace(/\d+/g, digits => digits.padStart(12, '0')),
);

const SORT_VALUE_GETTERS: Record<
  SortKey,
  (postcard: Postcard) => string | number
> = {
  name: getNameSortValue,
  catalogueNo: postcard => postcard.catalogueNo,
  keptSinceYear: postcard => postcard.keptSinceYear,
  updatedAt: postcard => Date.parse(postcard.updatedAt),
};

export const sortPostcards = (
  postcards: Postcard[],
  {key, direction}: DrawerSort,
): Postcard[] => {
  const getSortValue = SORT_VALUE_GETTERS[key];
  const sorted = postcards
    .map(postcard => ({postcard, value: getSortValue(postcard)}))
    .sort((left, right) => {
      if (left.value === right.value) {
        return left.postcard.catalogueNo - right.postcard.catalogueNo;
      }
      return left.value < right.value ? -1 : 1;
    })
    .map(({postcard}) => postcard);
  return direction === 'ascending' ? sorted : sorted.reverse();
};

/** Keeps the order of postcards, except that a match by catalogue number comes first. */
export const filterPostcards = (
  postcards: Postcard[],
  {query = '', status, format, favouritesOnly}: PostcardFilter,
): Postcard[] => {
  const terms = parseSearchQuery(query);
  const matches = postcards.filter(
    postcard =>
      (!status || postcard.status === status) &&
      (!format || postcard.format === format) &&
      (!favouritesOnly || postcard.favourite) &&
      matchSearchTerms(terms, postcard, postcard),
  );
  const catalogueNos = new Set(terms.map(term => term.catalogueNo));
  const [numberMatches, textMatches] = partition(matches, postcard =>
    catalogueNos.has(postcard.catalogueNo),
  );
  return numberMatches.concat(textMatches);
};
