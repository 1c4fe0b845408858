import {getCurrentTimestamp} from '../domain/dates';
import {buildRecord, EMPTY_RECORD_SET} from '../domain/records';
import type {
  BackNote,
  Occasion,
  PostcardInput,
  RecordSet,
} from '../domain/schemas';
import type {BulkChanges} from '../domain/undo';
import type {AppThunk} from './createAppStore';
import {
  backNoteSaved,
  postcardsAdded,
  postcardsUpdated,
  recordsDeleted,
} from './drawerSlice';
import {noticeShown} from './noticeSlice';

export const addPostcard =
  (input: PostcardInput): AppThunk<{id: string; catalogueNo: number}> =>
  (dispatch, getState) => {
    const catalogueNo = getState().drawer.settings.nextCatalogueNo;
    const postcard = buildRecord(input);
    dispatch(postcardsAdded([postcard]));
    return {id: postcard.id, catalogueNo};
  };

export const editPostcard = (id: string, changes: Partial<PostcardInput>) =>
  postcardsUpdated({
    ids: [id],
    changes: {...changes, updatedAt: getCurrentTimestamp()},
  });

export const setBackNoteFavourite = (backNote: BackNote, favourite: boolean) =>
  backNoteSaved(buildRecord({...backNote, favourite}, backNote));

export const applyBulkChanges =
  (ids: ReadonlySet<string>, changes: BulkChanges, message: string): AppThunk =>
  (dispatch, getState) => {
    const previous = getState().drawer.postcards.filter(({id}) => ids.has(id));
    const updatedAt = getCurrentTimestamp();
    dispatch(
      postcardsUpdated({ids: [...ids], changes: {...changes, updatedAt}}),
    );
    dispatch(
      noticeShown({
        message,
        undoableChange: {type: 'bulkUpdate', previous, changes, updatedAt},
      }),
    );
  };

export const deleteRecords =
  (records: RecordSet, message: string): AppThunk =>
  dispatch => {
    dispatch(recordsDeleted(records));
    dispatch(
      noticeShown({message, undoableChange: {type: 'deletion', records}}),
    );
  };

export const deleteOccasion = (occasion: Occasion): AppThunk =>
  deleteRecords(
    {...EMPTY_RECORD_SET, occasions: [occasion]},
    'Occasion deleted',
  );

export const deleteBackNote = (backNote: BackNote): AppThunk =>
  deleteRecords(
    {...EMPTY_RECORD_SET, backNotes: [backNote]},
    'Back note deleted',
  );
