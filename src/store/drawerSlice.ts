import {
  createSlice,
  freeze,
  original,
  type Draft,
  type PayloadAction,
} from '@reduxjs/toolkit';
import * as operations from '../domain/drawer';
import type {Drawer} from '../domain/schemas';
import {undoChange} from '../domain/undo';

// Reading the original and returning a frozen result keeps Immer from proxying
// and deep-freezing every record.
const createCaseReducer =
  <Payload>(updateDrawer: (drawer: Drawer, payload: Payload) => Drawer) =>
  (state: Draft<Drawer>, action: PayloadAction<Payload>): Drawer =>
    freeze(updateDrawer(original(state) as Drawer, action.payload));

const drawerSlice = createSlice({
  name: 'drawer',
  initialState: operations.createEmptyDrawer(),
  reducers: {
    drawerReplaced: (_, action: PayloadAction<Drawer>) =>
      freeze(action.payload),
    settingsUpdated: createCaseReducer(operations.updateSettings),
    postcardsAdded: createCaseReducer(operations.appendPostcards),
    postcardsUpdated: createCaseReducer(operations.updatePostcards),
    occasionSaved: createCaseReducer(operations.upsertOccasion),
    backNoteSaved: createCaseReducer(operations.upsertBackNote),
    recordsDeleted: createCaseReducer(operations.removeRecords),
    demoRecordsRemoved: createCaseReducer(operations.removeDemoRecords),
    changeUndone: createCaseReducer(undoChange),
  },
});

export const {
  drawerReplaced,
  settingsUpdated,
  postcardsAdded,
  postcardsUpdated,
  occasionSaved,
  backNoteSaved,
  recordsDeleted,
  demoRecordsRemoved,
  changeUndone,
} = drawerSlice.actions;

export default drawerSlice.reducer;
