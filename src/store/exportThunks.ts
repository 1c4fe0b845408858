import {
  serializeBackNotesCsv,
  serializeOccasionsCsv,
  serializePostcardsCsv,
} from '../domain/csv/exports';
import {getCurrentDate, getCurrentTimestamp} from '../domain/dates';
import {serializeDrawer} from '../domain/serializeDrawer';
import {CORRUPT_FILE_NAME} from '../services/DrawerRepository';
import type {OutgoingFile} from '../services/types';
import type {AppThunk} from './createAppStore';

// Each key is the start of the file name.
const CSV_SERIALIZERS = {
  occasions: serializeOccasionsCsv,
  postcards: serializePostcardsCsv,
  'back-notes': serializeBackNotesCsv,
};

export type CsvName = keyof typeof CSV_SERIALIZERS;
export type ExportThunk = AppThunk<Promise<OutgoingFile>>;

export const writeBackupFile =
  (): ExportThunk =>
  (_, getState, {exportCache}) =>
    exportCache.writeFile(
      `drawer-${getCurrentDate()}.json`,
      serializeDrawer(getState().drawer, getCurrentTimestamp()),
    );

export const writeCsvFile =
  (name: CsvName): ExportThunk =>
  (_, getState, {exportCache}) =>
    exportCache.writeFile(
      `${name}-${getCurrentDate()}.csv`,
      CSV_SERIALIZERS[name](getState().drawer),
    );

export const copyCorruptFile =
  (): ExportThunk =>
  (_dispatch, _getState, {exportCache, repository}) =>
    exportCache.copyFile(CORRUPT_FILE_NAME, repository.corruptFilePath);
