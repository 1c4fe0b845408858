import {buildDateTime, getCurrentDate, getCurrentTime} from '../dates';

export const GENERATED_FIELDS = {
  id: true,
  createdAt: true,
  updatedAt: true,
} as const;

export const DEFAULT_RATING = 5;

/** Returns the fields that every new occasion and back note starts with. */
export const getEntryDefaults = (postcardId = '', date = getCurrentDate()) => ({
  postcardId,
  at: buildDateTime(date, getCurrentTime()),
  note: '',
  favourite: false,
});
