import {createFakeServices} from '../../dev/createFakeServices';
import {DRAWER_PATH} from '../../dev/InMemoryFileSystem';
import {
  eraseAllData,
  replaceDrawer,
  resetToDemo,
  startEmptyDrawer,
} from '../../src/store/storageThunks';
import {buildDrawer, buildPostcard} from '../support/builders';
import {
  failOperation,
  repeatForEachStep,
  runWithFault,
} from '../support/fileFaults';
import {
  buildServices,
  getDrawerAfterRelaunch,
  launchStore,
} from '../support/launchStore';

const CORRUPT_PATH = '/documents/drawer/drawer.corrupt.json';
const PREFERENCES = {
  tempUnit: 'F',
  reminderTime: '07:15',
  colorScheme: 'dark',
} as const;

const replacement = buildDrawer({
  postcards: [buildPostcard({name: 'Restored'})],
});

const launchWithPreferences = (isDemo = false) =>
  launchStore(buildServices(buildDrawer({settings: {...PREFERENCES, isDemo}})));

describe('replaceDrawer', () => {
  it('replaces the state', async () => {
    const {dispatch, getState} = await launchStore();

    await dispatch(replaceDrawer(replacement));

    expect(getState().drawer).toEqual(replacement);
  });

  it('replaces the file', async () => {
    const {dispatch, fileSystem} = await launchStore();

    await dispatch(replaceDrawer(replacement));

    expect(await getDrawerAfterRelaunch(fileSystem)).toEqual(replacement);
  });

  it('rejects when the write fails', async () => {
    const {dispatch, fileSystem} = await launchStore();
    failOperation(fileSystem, 'appendFile');

    await expect(dispatch(replaceDrawer(replacement))).rejects.toThrow('EIO');
  });

  it.each(['ios', 'android'] as const)(
    'changes nothing after an error at any step on %s',
    platform =>
      repeatForEachStep(async stepIndex => {
        const {dispatch, getState, fileSystem} = await launchStore(
          buildServices(buildDrawer(), platform),
        );

        const outcome = await runWithFault(
          fileSystem,
          {type: 'error', stepIndex},
          () => dispatch(replaceDrawer(replacement)),
        );

        const expected = outcome === 'rejected' ? buildDrawer() : replacement;
        expect(getState().drawer).toEqual(expected);
        expect(await getDrawerAfterRelaunch(fileSystem)).toEqual(expected);
        return outcome;
      }),
  );

  it('sets hasSaveFailed when the current drawer cannot be written back', async () => {
    const {dispatch, getState, fileSystem} = await launchStore();
    failOperation(fileSystem, 'moveFile');

    await expect(dispatch(replaceDrawer(replacement))).rejects.toThrow('EIO');

    expect(getState().status.hasSaveFailed).toBe(true);
  });

  describe('after a failed load', () => {
    const replaceInvalidFile = async () => {
      const services = createFakeServices();
      services.fileSystem.setText(DRAWER_PATH, '{');
      const app = await launchStore(services);
      await app.dispatch(replaceDrawer(replacement));
      return app;
    };

    it('sets loadStatus to ready', async () => {
      const {getState} = await replaceInvalidFile();

      expect(getState().status.loadStatus).toBe('ready');
    });

    it('keeps the corrupt copy', async () => {
      const {fileSystem} = await replaceInvalidFile();

      expect(fileSystem.getText(CORRUPT_PATH)).toBe('{');
    });
  });
});

it('startEmptyDrawer keeps only the preferences', async () => {
  const {dispatch, getState} = await launchWithPreferences(true);

  await dispatch(startEmptyDrawer());

  expect(getState().drawer).toEqual({
    settings: {
      ...PREFERENCES,
      reminderOn: false,
      isDemo: false,
      nextCatalogueNo: 1,
    },
    postcards: [],
    occasions: [],
    backNotes: [],
  });
});

describe('resetToDemo', () => {
  it('loads the demo records', async () => {
    const {dispatch, getState} = await launchStore();

    await dispatch(resetToDemo());

    expect(getState().drawer.postcards).toHaveLength(24);
  });

  it('changes only the settings that describe the records', async () => {
    const {dispatch, getState} = await launchWithPreferences();

    await dispatch(resetToDemo());

    expect(getState().drawer.settings).toEqual({
      ...PREFERENCES,
      reminderOn: false,
      isDemo: true,
      nextCatalogueNo: 25,
    });
  });
});

describe('eraseAllData', () => {
  it('saves an empty drawer with the default settings', async () => {
    const {dispatch, fileSystem} = await launchWithPreferences();

    await dispatch(eraseAllData());

    expect(await getDrawerAfterRelaunch(fileSystem)).toEqual(
      buildDrawer({postcards: []}),
    );
  });

  it('deletes the corrupt copy and cached exports', async () => {
    const {dispatch, fileSystem} = await launchStore();
    fileSystem.setText(CORRUPT_PATH, '{');
    fileSystem.setText('/cache/exports/a.json', '{}');

    await dispatch(eraseAllData());

    expect([...fileSystem.files.keys()]).toEqual([DRAWER_PATH]);
  });

  it('resolves with true when no copy remains', async () => {
    const {dispatch} = await launchStore();

    expect(await dispatch(eraseAllData())).toBe(true);
  });

  it('resolves with false when a copy cannot be deleted', async () => {
    const {dispatch, fileSystem} = await launchStore(
      buildServices(buildDrawer(), 'android'),
    );
    fileSystem.setText(CORRUPT_PATH, '{');
    failOperation(fileSystem, 'unlink');

    expect(await dispatch(eraseAllData())).toBe(false);
  });
});
