import type {AppThunk} from './createAppStore';
import {changeUndone} from './drawerSlice';

// Reading the state here makes the second tap of a double tap do nothing.
export const undoLastChange = (): AppThunk => (dispatch, getState) => {
  const change = getState().notice?.undoableChange;
  if (change) {
    dispatch(changeUndone(change));
  }
};
