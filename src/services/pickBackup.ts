import {getCurrentYear} from '../domain/dates';
import {MAX_RESTORE_BYTES, parseDrawerFile} from '../domain/parseDrawerFile';
import type {DrawerFile} from '../domain/schemas';
import {pickTextFile} from './pickTextFile';
import type {AppServices} from './types';

/** Resolves with null when the user cancels. */
export const pickBackup = async (
  services: AppServices,
): Promise<DrawerFile | null> => {
  const file = await pickTextFile(services, {
    maxBytes: MAX_RESTORE_BYTES,
    notUtf8Message: 'This file is damaged, or is not a Deckle backup.',
  });
  return file && parseDrawerFile(file.text, getCurrentYear());
};
