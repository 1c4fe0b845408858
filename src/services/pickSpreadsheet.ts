import {
  MAX_IMPORT_BYTES,
  NOT_UTF8_MESSAGE,
  readSpreadsheet,
  type Spreadsheet,
} from '../domain/import/readSpreadsheet';
import {pickTextFile} from './pickTextFile';
import type {AppServices} from './types';

export interface SpreadsheetFile {
  name: string;
  text: string;
  spreadsheet: Spreadsheet;
}

/** Resolves with null when the user cancels. */
export const pickSpreadsheet = async (
  services: AppServices,
): Promise<SpreadsheetFile | null> => {
  const file = await pickTextFile(services, {
    maxBytes: MAX_IMPORT_BYTES,
    notUtf8Message: NOT_UTF8_MESSAGE,
  });
  return file && {...file, spreadsheet: readSpreadsheet(file.text)};
};
