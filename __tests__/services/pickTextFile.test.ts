import {noop} from 'es-toolkit';
import {createFakeServices} from '../../dev/createFakeServices';
import {MAX_RESTORE_BYTES} from '../../src/domain/parseDrawerFile';
import {pickTextFile} from '../../src/services/pickTextFile';
import {failOperation} from '../support/fileFaults';

const OPTIONS = {maxBytes: MAX_RESTORE_BYTES, notUtf8Message: 'Not text.'};
const SIZE_MESSAGE = 'This file is larger than the limit of 32 MB.';
const JPEG_BYTES = '\xff\xd8\xff\xe0';

it('resolves with the name and text of the file', async () => {
  const services = createFakeServices();
  services.documentPicker.selectTextFile('backup.txt', 'Łódź');

  expect(await pickTextFile(services, OPTIONS)).toEqual({
    name: 'backup.txt',
    text: 'Łódź',
  });
});

it('resolves with null when the picker is cancelled', async () => {
  expect(await pickTextFile(createFakeServices(), OPTIONS)).toBeNull();
});

it('accepts a file of exactly maxBytes', async () => {
  const services = createFakeServices();
  services.documentPicker.selectTextFile('a.json', '1234');

  expect(await pickTextFile(services, {...OPTIONS, maxBytes: 4})).toMatchObject(
    {text: '1234'},
  );
});

it('rejects a reported size above maxBytes before it copies the file', async () => {
  const services = createFakeServices();
  services.documentPicker.selectedFile = {
    name: 'a.json',
    size: MAX_RESTORE_BYTES + 1,
    createLocalCopy: () => Promise.reject(new Error('unexpected copy')),
  };

  await expect(pickTextFile(services, OPTIONS)).rejects.toThrow(SIZE_MESSAGE);
});

it('rejects an unreported size above maxBytes before it reads the file', async () => {
  const services = createFakeServices();
  services.fileSystem.files.set(
    '/cache/a.json',
    ' '.repeat(MAX_RESTORE_BYTES + 1),
  );
  services.documentPicker.selectedFile = {
    name: 'a.json',
    size: null,
    createLocalCopy: async () => '/cache/a.json',
  };
  failOperation(services.fileSystem, 'readFile');

  await expect(pickTextFile(services, OPTIONS)).rejects.toThrow(SIZE_MESSAGE);
});

it('rejects bytes that are not UTF-8 with notUtf8Message', async () => {
  const services = createFakeServices();
  services.documentPicker.selectBinaryFile('photo.jpg', JPEG_BYTES);

  await expect(pickTextFile(services, OPTIONS)).rejects.toThrow('Not text.');
});

it.each([
  ['an accepted', '{}'],
  ['a rejected', JPEG_BYTES],
])('deletes the local copy of %s file', async (_, bytes) => {
  const services = createFakeServices();
  services.documentPicker.selectBinaryFile('a.json', bytes);

  await pickTextFile(services, OPTIONS).catch(noop);

  expect(services.fileSystem.files.size).toBe(0);
});

it('resolves with empty text for an empty file without copying it', async () => {
  const services = createFakeServices();
  services.documentPicker.selectedFile = {
    name: 'a.json',
    size: 0,
    createLocalCopy: () => Promise.reject(new Error('unexpected copy')),
  };

  expect(await pickTextFile(services, OPTIONS)).toMatchObject({text: ''});
});
