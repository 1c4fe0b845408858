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
  initialState: null as Notice | null,
  reducers: {
    noticeShown: (_, action: PayloadAction<Notice>) => freeze(action.payload),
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
