import {decodeBase64, encodeBase64} from '../utils/base64';
import type {FileSystem} from './types';

/** Rejects with URIError when the file is not UTF-8. */
export const readTextFile = async (
  fileSystem: FileSystem,
  path: string,
): Promise<string> => decodeBase64(await fileSystem.readFile(path));

/** Awaits each chunk, so the UI can run between two chunks. */
export const writeTextFile = async (
  fileSystem: FileSystem,
  path: string,
  chunks: Iterable<string>,
): Promise<void> => {
  await fileSystem.writeFile(path, '');
  for (const chunk of chunks) {
    await fileSystem.appendFile(path, encodeBase64(chunk));
  }
};

export const unlinkIfExists = async (
  fileSystem: FileSystem,
  path: string,
): Promise<void> => {
  if (await fileSystem.exists(path)) {
    await fileSystem.unlink(path);
  }
};
