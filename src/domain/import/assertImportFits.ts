import {InputError} from '../../utils/InputError';
import {getCurrentTimestamp} from '../dates';
import {appendPostcards, type UnnumberedPostcard} from '../drawer';
import {MAX_RESTORE_BYTES} from '../parseDrawerFile';
import type {Drawer} from '../schemas';
import {serializeDrawer} from '../serializeDrawer';

const countUtf8Bytes = (text: string): number =>
  unescape(encodeURIComponent(text)).length;

/** Throws InputError when a backup of drawer with postcards would exceed MAX_RESTORE_BYTES. */
export const assertImportFits = (
  drawer: Drawer,
  postcards: UnnumberedPostcard[],
): void => {
  const chunks = serializeDrawer(
    appendPostcards(drawer, postcards),
    getCurrentTimestamp(),
  );
  let byteCount = 0;
  for (const chunk of chunks) {
    byteCount += countUtf8Bytes(chunk);
    if (byteCount > MAX_RESTORE_BYTES) {
      throw new InputError(
        'These postcards would make your drawer too large to restore from a backup. Import fewer rows, or keep fewer columns in the note.',
      );
    }
  }
};
