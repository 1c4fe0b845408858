import {DRAWER_PATH, InMemoryFileSystem} from '../../dev/InMemoryFileSystem';
import {DrawerRepository} from '../../src/services/DrawerRepository';
import {buildDrawer, buildDrawerJson, buildPostcard} from '../support/builders';
import {
  clearFaults,
  failOperation,
  recordOperations,
} from '../support/fileFaults';

const TEMP_PATH = '/documents/drawer/drawer.json.tmp';
const CORRUPT_PATH = '/documents/drawer/drawer.corrupt.json';

const savedDrawer = buildDrawer({postcards: [buildPostcard({name: 'Saved'})]});
const nextDrawer = buildDrawer({postcards: [buildPostcard({name: 'Next'})]});

const SAVED_JSON = buildDrawerJson(savedDrawer);
const NEXT_JSON = buildDrawerJson(nextDrawer);
const INVALID_JSON = '{"schemaVersion":1,';
const NEWER_JSON = '{"schemaVersion":2}';

describe.each(['ios', 'android'] as const)('on %s', platform => {
  const createRepository = (files: Record<string, string>) => {
    const fileSystem = new InMemoryFileSystem(platform);
    Object.entries(files).forEach(([path, bytes]) =>
      fileSystem.files.set(path, bytes),
    );
    return {
      fileSystem,
      repository: new DrawerRepository(fileSystem),
      getFiles: () => Object.fromEntries(fileSystem.files),
    };
  };

  describe.each<{
    state: string;
    files: Record<string, string>;
    expectedResult: object;
    expectedFiles?: object;
  }>([
    {
      state: 'valid and the temporary file is missing',
      files: {[DRAWER_PATH]: SAVED_JSON},
      expectedResult: {status: 'valid', drawer: savedDrawer},
    },
    {
      state: 'valid and the temporary file is valid',
      files: {[DRAWER_PATH]: SAVED_JSON, [TEMP_PATH]: NEXT_JSON},
      expectedResult: {status: 'valid', drawer: savedDrawer},
    },
    {
      state: 'valid and the temporary file is invalid',
      files: {[DRAWER_PATH]: SAVED_JSON, [TEMP_PATH]: INVALID_JSON},
      expectedResult: {status: 'valid', drawer: savedDrawer},
    },
    {
      state: 'missing and the temporary file is valid',
      files: {[TEMP_PATH]: NEXT_JSON},
      expectedResult: {status: 'valid', drawer: nextDrawer},
      expectedFiles: {[DRAWER_PATH]: NEXT_JSON},
    },
    {
      state: 'missing and the temporary file is missing',
      files: {},
      expectedResult: {status: 'missing'},
    },
    {
      state: 'missing and the temporary file is invalid',
      files: {[TEMP_PATH]: INVALID_JSON},
      expectedResult: {status: 'missing'},
    },
    {
      state: 'invalid and the temporary file is valid',
      files: {[DRAWER_PATH]: INVALID_JSON, [TEMP_PATH]: NEXT_JSON},
      expectedResult: {status: 'valid', drawer: nextDrawer},
      expectedFiles: {[DRAWER_PATH]: NEXT_JSON, [CORRUPT_PATH]: INVALID_JSON},
    },
    {
      state: 'invalid and the temporary file is missing',
      files: {[DRAWER_PATH]: INVALID_JSON},
      expectedResult: {status: 'invalid'},
      expectedFiles: {
        [DRAWER_PATH]: INVALID_JSON,
        [CORRUPT_PATH]: INVALID_JSON,
      },
    },
    {
      state: 'invalid and the temporary file is invalid',
      files: {[DRAWER_PATH]: INVALID_JSON, [TEMP_PATH]: ''},
      expectedResult: {status: 'invalid'},
      expectedFiles: {
        [DRAWER_PATH]: INVALID_JSON,
        [TEMP_PATH]: '',
        [CORRUPT_PATH]: INVALID_JSON,
      },
    },
    {
      state: 'invalid and an earlier corrupt copy exists',
      files: {[DRAWER_PATH]: INVALID_JSON, [CORRUPT_PATH]: 'earlier'},
      expectedResult: {status: 'invalid'},
      expectedFiles: {
        [DRAWER_PATH]: INVALID_JSON,
        [CORRUPT_PATH]: INVALID_JSON,
      },
    },
    {
      state: 'not UTF-8',
      files: {[DRAWER_PATH]: '\xff\xd8'},
      expectedResult: {status: 'invalid'},
      expectedFiles: {[DRAWER_PATH]: '\xff\xd8', [CORRUPT_PATH]: '\xff\xd8'},
    },
    {
      state: 'from a newer version',
      files: {[DRAWER_PATH]: NEWER_JSON, [TEMP_PATH]: NEXT_JSON},
      expectedResult: {status: 'newerVersion'},
    },
  ])(
    'load when drawer.json is $state',
    ({files, expectedResult, expectedFiles = files}) => {
      it('resolves with the expected result', async () => {
        const {repository} = createRepository(files);

        expect(await repository.load()).toEqual(expectedResult);
      });

      it('leaves the expected files', async () => {
        const {repository, getFiles} = createRepository(files);

        await repository.load();

        expect(getFiles()).toEqual(expectedFiles);
      });
    },
  );

  describe('when a read rejects', () => {
    const loadUnreadableFiles = async (files: Record<string, string>) => {
      const context = createRepository(files);
      failOperation(context.fileSystem, 'readFile');
      return {...context, result: await context.repository.load()};
    };

    it.each([DRAWER_PATH, TEMP_PATH])(
      'reports %s as unreadable',
      async path => {
        const {result} = await loadUnreadableFiles({[path]: SAVED_JSON});

        expect(result).toEqual({status: 'unreadable'});
      },
    );

    it('loads the drawer on a later attempt', async () => {
      const {repository, fileSystem} = await loadUnreadableFiles({
        [DRAWER_PATH]: SAVED_JSON,
      });
      clearFaults(fileSystem);

      expect(await repository.load()).toEqual({
        status: 'valid',
        drawer: savedDrawer,
      });
    });

    it('copies drawer.json before a save overwrites it', async () => {
      const {repository, getFiles} = await loadUnreadableFiles({
        [DRAWER_PATH]: SAVED_JSON,
      });

      await repository.save(nextDrawer);

      expect(getFiles()[CORRUPT_PATH]).toBe(SAVED_JSON);
    });

    it.each([DRAWER_PATH, TEMP_PATH])(
      'copies %s before a save even if it has become readable',
      async path => {
        const {repository, fileSystem, getFiles} = await loadUnreadableFiles({
          [path]: SAVED_JSON,
        });
        clearFaults(fileSystem);

        await repository.save(nextDrawer);

        expect(getFiles()[CORRUPT_PATH]).toBe(SAVED_JSON);
      },
    );

    it('keeps that copy when the save fails and is repeated', async () => {
      const {repository, fileSystem, getFiles} = await loadUnreadableFiles({
        [DRAWER_PATH]: SAVED_JSON,
      });
      failOperation(fileSystem, 'moveFile');
      await expect(repository.save(nextDrawer)).rejects.toThrow('EIO');
      clearFaults(fileSystem);

      await repository.save(nextDrawer);

      expect(getFiles()[CORRUPT_PATH]).toBe(SAVED_JSON);
    });

    it('does not overwrite drawer.json when the copy fails', async () => {
      const {repository, fileSystem, getFiles} = await loadUnreadableFiles({
        [DRAWER_PATH]: SAVED_JSON,
      });
      failOperation(fileSystem, 'copyFile');

      await expect(repository.save(nextDrawer)).rejects.toThrow('EIO');

      expect(getFiles()).toEqual({[DRAWER_PATH]: SAVED_JSON});
    });

    it('does not overwrite a temporary file that may be the only copy', async () => {
      const {repository, getFiles} = await loadUnreadableFiles({
        [TEMP_PATH]: SAVED_JSON,
      });

      await expect(repository.save(nextDrawer)).rejects.toThrow(
        'was not recovered',
      );

      expect(getFiles()).toEqual({[TEMP_PATH]: SAVED_JSON});
    });
  });

  describe('save', () => {
    it('leaves only drawer.json', async () => {
      const {repository, getFiles} = createRepository({
        [DRAWER_PATH]: SAVED_JSON,
      });
      await repository.load();

      await repository.save(nextDrawer);

      expect(Object.keys(getFiles())).toEqual([DRAWER_PATH]);
    });

    it('discards the content of a stale temporary file', async () => {
      const {repository} = createRepository({
        [DRAWER_PATH]: SAVED_JSON,
        [TEMP_PATH]: INVALID_JSON,
      });
      await repository.load();

      await repository.save(nextDrawer);

      expect(await repository.load()).toEqual({
        status: 'valid',
        drawer: nextDrawer,
      });
    });

    it('creates the directory before the first write', async () => {
      const {repository, fileSystem} = createRepository({});
      await repository.load();
      const operations = recordOperations(fileSystem);

      await repository.save(nextDrawer);

      expect(operations[0]).toBe('mkdir');
    });

    it('does not overwrite a file from a newer version', async () => {
      const {repository, getFiles} = createRepository({
        [DRAWER_PATH]: NEWER_JSON,
      });
      await repository.load();

      await expect(repository.save(nextDrawer)).rejects.toThrow(
        'newer schemaVersion',
      );

      expect(getFiles()).toEqual({[DRAWER_PATH]: NEWER_JSON});
    });
  });
});
