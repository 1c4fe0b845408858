import {
  appendFile,
  CachesDirectoryPath,
  copyFile,
  DocumentDirectoryPath,
  exists,
  mkdir,
  moveFile,
  readFile,
  stat,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import {Platform} from 'react-native';
import type {FileSystem} from '../types';

// The library converts every other encoding in JavaScript, which is slow on Hermes.
const ENCODING = 'base64';

export const createFileSystem = (): FileSystem => ({
  documentDirectory: DocumentDirectoryPath,
  cacheDirectory: CachesDirectoryPath,
  canOverwriteDestination: Platform.OS === 'android',
  exists,
  getFileSize: async path => (await stat(path)).size,
  readFile: async path => {
    const base64 = await readFile(path, ENCODING);
    // On iOS, readFile resolves with no value when path exists but the read fails.
    if (typeof base64 !== 'string') {
      throw new Error(`readFile returned no contents for path "${path}"`);
    }
    return base64;
  },
  writeFile: (path, base64) => writeFile(path, base64, ENCODING),
  appendFile: (path, base64) => appendFile(path, base64, ENCODING),
  moveFile,
  copyFile,
  unlink,
  mkdir: path => mkdir(path, {NSURLIsExcludedFromBackupKey: true}),
});
