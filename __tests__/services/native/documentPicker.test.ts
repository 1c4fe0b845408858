import {
  keepLocalCopy,
  pick,
  saveDocuments,
} from '@react-native-documents/picker';
import {Platform} from 'react-native';
import {createDocumentPicker} from '../../../src/services/native/documentPicker';
import type {DocumentPicker} from '../../../src/services/types';

jest.mock('@react-native-documents/picker', () => ({
  errorCodes: {OPERATION_CANCELED: 'OPERATION_CANCELED'},
  types: {allFiles: '*/*'},
  isErrorWithCode: (error: Error) => 'code' in error,
  keepLocalCopy: jest.fn(),
  pick: jest.fn(),
  saveDocuments: jest.fn(),
}));

const pickMock = pick as jest.Mock;
const keepLocalCopyMock = jest.mocked(keepLocalCopy);
const saveDocumentsMock = jest.mocked(saveDocuments);

const JSON_FILE = {
  path: '/cache/drawer-2027-01-09.json',
  name: 'drawer-2027-01-09.json',
  mimeType: 'application/json',
};

const buildNativeError = (code: string) =>
  Object.assign(new Error(code), {code});

describe.each([
  {platform: 'android', uri: 'content://downloads/document/42'},
  {platform: 'ios', uri: 'file:///tmp/Inbox/my%20drawer.json'},
] as const)('on $platform', ({platform, uri}) => {
  let documentPicker: DocumentPicker;

  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', platform);
    pickMock
      .mockReset()
      .mockResolvedValue([{uri, name: 'my drawer.json', size: 512}]);
    keepLocalCopyMock.mockReset().mockResolvedValue([
      {
        status: 'success',
        sourceUri: uri,
        localUri: 'file:///my%20cache/1/picked-file',
      },
    ]);
    saveDocumentsMock
      .mockReset()
      .mockResolvedValue([{uri, name: 'my drawer.json', error: null}]);
    documentPicker = createDocumentPicker();
  });

  describe('pickFile', () => {
    test('accepts every file type', async () => {
      await documentPicker.pickFile();

      expect(pickMock).toHaveBeenCalledWith({type: '*/*'});
    });

    test('resolves with the name and size of the file', async () => {
      await expect(documentPicker.pickFile()).resolves.toMatchObject({
        name: 'my drawer.json',
        size: 512,
      });
    });

    test.each([null, undefined])(
      'uses fallback values when name and size are %s',
      async missingValue => {
        pickMock.mockResolvedValue([
          {uri, name: missingValue, size: missingValue},
        ]);

        await expect(documentPicker.pickFile()).resolves.toMatchObject({
          name: 'Unnamed file',
          size: null,
        });
      },
    );

    test('does not copy the file', async () => {
      await documentPicker.pickFile();

      expect(keepLocalCopyMock).not.toHaveBeenCalled();
    });

    test('resolves with null when the user cancels', async () => {
      pickMock.mockRejectedValue(buildNativeError('OPERATION_CANCELED'));

      await expect(documentPicker.pickFile()).resolves.toBeNull();
    });

    test('rejects on any other error code', async () => {
      pickMock.mockRejectedValue(buildNativeError('NULL_PRESENTER'));

      await expect(documentPicker.pickFile()).rejects.toThrow('NULL_PRESENTER');
    });
  });

  describe('createLocalCopy', () => {
    test('copies the file to the cache under a fixed name', async () => {
      const file = await documentPicker.pickFile();

      await file?.createLocalCopy();

      expect(keepLocalCopyMock).toHaveBeenCalledWith({
        files: [{uri, fileName: 'picked-file'}],
        destination: 'cachesDirectory',
      });
    });

    test('resolves with the decoded path of the copy', async () => {
      const file = await documentPicker.pickFile();

      await expect(file?.createLocalCopy()).resolves.toBe(
        '/my cache/1/picked-file',
      );
    });

    test('rejects when the library resolves with status "error"', async () => {
      keepLocalCopyMock.mockResolvedValue([
        {status: 'error', sourceUri: uri, copyError: 'ENOSPC'},
      ]);
      const file = await documentPicker.pickFile();

      await expect(file?.createLocalCopy()).rejects.toThrow('ENOSPC');
    });
  });

  describe('saveFile', () => {
    test('saves a copy with the name and MIME type of the file', async () => {
      await documentPicker.saveFile(JSON_FILE);

      expect(saveDocumentsMock).toHaveBeenCalledWith({
        sourceUris: ['file:///cache/drawer-2027-01-09.json'],
        fileName: 'drawer-2027-01-09.json',
        mimeType: 'application/json',
        copy: true,
      });
    });

    test('resolves with "completed" when the file is written', async () => {
      await expect(documentPicker.saveFile(JSON_FILE)).resolves.toBe(
        'completed',
      );
    });

    test('resolves with "cancelled" when the user cancels', async () => {
      saveDocumentsMock.mockRejectedValue(
        buildNativeError('OPERATION_CANCELED'),
      );

      await expect(documentPicker.saveFile(JSON_FILE)).resolves.toBe(
        'cancelled',
      );
    });

    test('rejects when the library resolves with an error', async () => {
      saveDocumentsMock.mockResolvedValue([{uri, name: null, error: 'ENOSPC'}]);

      await expect(documentPicker.saveFile(JSON_FILE)).rejects.toThrow(
        'ENOSPC',
      );
    });
  });
});
