import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {LoadFailure} from '../services/DrawerRepository';
import {drawerReplaced} from './drawerSlice';

export type ReminderError =
  'permissionDenied' | 'schedulingFailed' | 'cancellingFailed';

/** State that lasts until the app is closed. */
interface StatusState {
  loadStatus: 'loading' | 'ready' | LoadFailure;
  hasSaveFailed: boolean;
  isDemoBannerHidden: boolean;
  reminderError: ReminderError | null;
}

const initialState: StatusState = {
  loadStatus: 'loading',
  hasSaveFailed: false,
  isDemoBannerHidden: false,
  reminderError: null,
};

const statusSlice = createSlice({
  name: 'status',
  initialState,
  reducers: {
    loadFailed: (state, action: PayloadAction<LoadFailure>) => {
      state.loadStatus = action.payload;
    },
    saveSucceeded: state => {
      state.hasSaveFailed = false;
    },
    saveFailed: state => {
      state.hasSaveFailed = true;
    },
    demoBannerHidden: state => {
      state.isDemoBannerHidden = true;
    },
    reminderErrorChanged: (
      state,
      action: PayloadAction<ReminderError | null>,
    ) => {
      state.reminderError = action.payload;
    },
  },
  extraReducers: builder => {
    builder.addCase(drawerReplaced, () => ({
      ...initialState,
      loadStatus: 'ready',
    }));
  },
});

export const {
  loadFailed,
  saveSucceeded,
  saveFailed,
  demoBannerHidden,
  reminderErrorChanged,
} = statusSlice.actions;

export default statusSlice.reducer;
