import {createSelector} from '@reduxjs/toolkit';
import {sortNewestFirst} from '../domain/entryQueries';
import {listLocations} from '../domain/locations';
import {DEFAULT_DRAWER_SORT, sortPostcards} from '../domain/postcardQueries';
import {indexPostcards} from '../domain/records';
import {listEntryYears} from '../domain/yearSummary';
import type {RootState} from './createAppStore';

export const selectDrawer = (state: RootState) => state.drawer;
export const selectSettings = (state: RootState) => state.drawer.settings;
export const selectPostcards = (state: RootState) => state.drawer.postcards;
export const selectOccasions = (state: RootState) => state.drawer.occasions;
export const selectBackNotes = (state: RootState) => state.drawer.backNotes;
export const selectStatus = (state: RootState) => state.status;
export const selectNotice = (state: RootState) => state.notice;

export const selectTempUnit = (state: RootState) =>
  selectSettings(state).tempUnit;

export const selectColorScheme = (state: RootState) =>
  selectSettings(state).colorScheme ?? 'system';

export const selectDrawerLayout = (state: RootState) =>
  selectSettings(state).drawerLayout ?? 'list';

export const selectDrawerSort = (state: RootState) =>
  selectSettings(state).drawerSort ?? DEFAULT_DRAWER_SORT;

export const selectPostcardIndex = (state: RootState) =>
  indexPostcards(selectPostcards(state));

export const selectPostcardById = (
  state: RootState,
  postcardId: string | undefined,
) =>
  postcardId === undefined
    ? undefined
    : selectPostcardIndex(state).get(postcardId);

export const selectSortedPostcards = createSelector(
  [selectPostcards, selectDrawerSort],
  sortPostcards,
);

export const selectSortedOccasions = createSelector(
  [selectOccasions],
  occasions => sortNewestFirst(occasions),
);

export const selectSortedBackNotes = createSelector(
  [selectBackNotes],
  backNotes => sortNewestFirst(backNotes),
);

export const selectLocations = createSelector(
  [selectSortedOccasions],
  listLocations,
);

export const selectEntryYears = createSelector(
  [selectOccasions, selectBackNotes],
  listEntryYears,
);
