import {chunk, delay} from 'es-toolkit';
import type {UnnumberedPostcard} from '../domain/drawer';
import {assertImportFits} from '../domain/import/assertImportFits';
import {buildRecord} from '../domain/records';
import type {PostcardInput} from '../domain/schemas';
import {formatCount} from '../utils/text';
import type {AppThunk} from './createAppStore';
import {postcardsAdded} from './drawerSlice';
import {noticeShown} from './noticeSlice';

const RECORDS_PER_STEP = 500;

/** Builds the records without changing the state. Rejects when they do not fit. */
export const prepareImport =
  (
    inputs: PostcardInput[],
    onProgress: (progress: number) => void,
  ): AppThunk<Promise<UnnumberedPostcard[]>> =>
  async (_, getState) => {
    const postcards: UnnumberedPostcard[] = [];
    for (const batch of chunk(inputs, RECORDS_PER_STEP)) {
      postcards.push(...batch.map(input => buildRecord(input)));
      onProgress(postcards.length / inputs.length);
      await delay(0);
    }
    assertImportFits(getState().drawer, postcards);
    return postcards;
  };

export const commitImport =
  (postcards: UnnumberedPostcard[]): AppThunk =>
  dispatch => {
    dispatch(postcardsAdded(postcards));
    dispatch(
      noticeShown({
        message: `${formatCount(postcards.length, 'postcard')} imported`,
        undoableChange: {type: 'import', postcards},
      }),
    );
  };
