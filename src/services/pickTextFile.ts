import {noop} from 'es-toolkit';
import {InputError} from '../utils/InputError';
import {readTextFile} from './files';
import type {AppServices} from './types';

const BYTES_PER_MB = 1024 * 1024;

interface PickOptions {
  maxBytes: number;
  notUtf8Message: string;
}

const assertSize = (size: number, maxBytes: number): void => {
  if (size > maxBytes) {
    throw new InputError(
      `This file is larger than the limit of ${maxBytes / BYTES_PER_MB} MB.`,
    );
  }
};

/** Resolves with null when the user cancels. */
export const pickTextFile = async (
  {documentPicker, fileSystem}: AppServices,
  {maxBytes, notUtf8Message}: PickOptions,
): Promise<{name: string; text: string} | null> => {
  const file = await documentPicker.pickFile();
  if (!file) {
    return null;
  }
  assertSize(file.size ?? 0, maxBytes);
  // createLocalCopy rejects an empty file on Android.
  if (file.size === 0) {
    return {name: file.name, text: ''};
  }

  const path = await file.createLocalCopy();
  try {
    assertSize(await fileSystem.getFileSize(path), maxBytes);
    return {name: file.name, text: await readTextFile(fileSystem, path)};
  } catch (error) {
    throw error instanceof URIError ? new InputError(notUtf8Message) : error;
  } finally {
    await fileSystem.unlink(path).catch(noop);
  }
};
