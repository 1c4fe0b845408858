import * as RNFS from '@dr.pogodin/react-native-fs';
import {Platform} from 'react-native';
import {createFileSystem} from '../../../src/services/native/fileSystem';
import type {FileSystem} from '../../../src/services/types';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  DocumentDirectoryPath: '/documents',
  CachesDirectoryPath: '/cache',
  appendFile: jest.fn(),
  copyFile: jest.fn(),
  exists: jest.fn(),
  mkdir: jest.fn(),
  moveFile: jest.fn(),
  readFile: jest.fn(),
  stat: jest.fn(),
  unlink: jest.fn(),
  writeFile: jest.fn(),
}));

afterEach(() => {
  jest.clearAllMocks();
});

test('canOverwriteDestination is true on Android', () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  expect(createFileSystem().canOverwriteDestination).toBe(true);
});

test('canOverwriteDestination is false on iOS', () => {
  jest.replaceProperty(Platform, 'OS', 'ios');

  expect(createFileSystem().canOverwriteDestination).toBe(false);
});

describe.each(['android', 'ios'] as const)('on %s', platform => {
  let fileSystem: FileSystem;

  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', platform);
    fileSystem = createFileSystem();
  });

  test('exposes the document and cache directories', () => {
    expect(fileSystem).toMatchObject({
      documentDirectory: '/documents',
      cacheDirectory: '/cache',
    });
  });

  test('exists resolves with false when path is missing', async () => {
    jest.mocked(RNFS.exists).mockResolvedValueOnce(false);

    await expect(fileSystem.exists('/a.json')).resolves.toBe(false);
  });

  test('getFileSize resolves with the size in bytes', async () => {
    (RNFS.stat as jest.Mock).mockResolvedValueOnce({size: 2048});

    await expect(fileSystem.getFileSize('/a.json')).resolves.toBe(2048);
  });

  test('readFile resolves with base64', async () => {
    jest
      .mocked(RNFS.readFile)
      .mockImplementationOnce(async (_path, encoding) =>
        encoding === 'base64' ? 'e30=' : '{}',
      );

    await expect(fileSystem.readFile('/a.json')).resolves.toBe('e30=');
  });

  test('readFile resolves with an empty string for an empty file', async () => {
    jest.mocked(RNFS.readFile).mockResolvedValueOnce('');

    await expect(fileSystem.readFile('/a.json')).resolves.toBe('');
  });

  test('readFile rejects when the library resolves with no value', async () => {
    (RNFS.readFile as jest.Mock).mockResolvedValueOnce(undefined);

    await expect(fileSystem.readFile('/a.json')).rejects.toThrow(
      'readFile returned no contents for path "/a.json"',
    );
  });

  test.each(['writeFile', 'appendFile'] as const)(
    '%s passes the base64 encoding',
    async method => {
      await fileSystem[method]('/a.json', 'e30=');

      expect(RNFS[method]).toHaveBeenCalledWith('/a.json', 'e30=', 'base64');
    },
  );

  test.each(['moveFile', 'copyFile'] as const)(
    '%s passes sourcePath before destinationPath',
    async method => {
      await fileSystem[method]('/a.json', '/b.json');

      expect(RNFS[method]).toHaveBeenCalledWith('/a.json', '/b.json');
    },
  );

  test('unlink rejects when path is missing', async () => {
    jest.mocked(RNFS.unlink).mockRejectedValueOnce(new Error('ENOENT'));

    await expect(fileSystem.unlink('/a.json')).rejects.toThrow('ENOENT');
  });

  test('mkdir excludes the directory from iCloud backup', async () => {
    await fileSystem.mkdir('/documents/drawer');

    expect(RNFS.mkdir).toHaveBeenCalledWith('/documents/drawer', {
      NSURLIsExcludedFromBackupKey: true,
    });
  });
});
