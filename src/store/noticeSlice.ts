import {
  createSlice,
  freeze,
  isAnyOf,
  type PayloadAction,
} from '@reduxjs/toolkit';
import type {UndoableChange} from '../domain/undo';
import {changeUndone, demoRecordsRemoved, drawerReplaced} from './drawerSlice';

/** The content of the snackbar. */
interface Notice {
  message: string;
  undoableChange?: UndoableChange;
}

const noticeSlice = createSlice({
  name: 'notice',
  // sequenceNumber distinguishes consecutive notices with the same message.
  initialState: null as (Notice & {sequenceNumber: number}) | null,
  reducers: {
    noticeShown: (state, action: PayloadAction<Notice>) =>
      freeze({
        ...action.payload,
        sequenceNumber: (state?.sequenceNumber ?? 0) + 1,
      }),
    noticeDismissed: () => null,
  },
  extraReducers: builder => {
    // A change can be undone once, and only in the drawer that it was made in.
    builder.addMatcher(
      isAnyOf(changeUndone, drawerReplaced, demoRecordsRemoved),
      () => null,
    );
  },
});

export const {noticeShown, noticeDismissed} = noticeSlice.actions;

export default noticeSlice.reducer;
