import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  saveDocuments,
  types,
} from '@react-native-documents/picker';
import type {DocumentPicker} from '../types';
import {convertPathToUri, convertUriToPath} from './fileUri';

const FALLBACK_DISPLAY_NAME = 'Unnamed file';
// A provider's display name can be null or contain path separators.
const LOCAL_COPY_FILE_NAME = 'picked-file';

const ignoreCancellation = (error: unknown): null => {
  if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
    return null;
  }
  throw error;
};

const copyToCache = async (uri: string): Promise<string> => {
  const [result] = await keepLocalCopy({
    files: [{uri, fileName: LOCAL_COPY_FILE_NAME}],
    destination: 'cachesDirectory',
  });
  if (result.status === 'error') {
    throw new Error(
      `keepLocalCopy failed for uri "${uri}": ${result.copyError}`,
    );
  }
  return convertUriToPath(result.localUri);
};

export const createDocumentPicker = (): DocumentPicker => ({
  pickFile: async () => {
    // Providers report wrong MIME types for JSON and CSV, so type is not filtered.
    const files = await pick({type: types.allFiles}).catch(ignoreCancellation);
    if (files === null) {
      return null;
    }
    const [{uri, name, size}] = files;
    return {
      name: name ?? FALLBACK_DISPLAY_NAME,
      // iOS omits size for a package directory.
      size: size ?? null,
      createLocalCopy: () => copyToCache(uri),
    };
  },

  saveFile: async ({path, name, mimeType}) => {
    const results = await saveDocuments({
      sourceUris: [convertPathToUri(path)],
      fileName: name,
      mimeType,
      // iOS moves the source file unless copy is true.
      copy: true,
    }).catch(ignoreCancellation);
    if (results === null) {
      return 'cancelled';
    }
    const [{error}] = results;
    if (error) {
      throw new Error(`saveDocuments failed for path "${path}": ${error}`);
    }
    return 'completed';
  },
});
