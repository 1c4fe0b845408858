import {createFakeServices} from '../../dev/createFakeServices';
import {DRAWER_PATH} from '../../dev/InMemoryFileSystem';
import {settingsUpdated} from '../../src/store/drawerSlice';
import {demoBannerHidden} from '../../src/store/statusSlice';
import {loadDrawer} from '../../src/store/storageThunks';
import {buildDrawer} from '../support/builders';
import {
  clearFaults,
  failOperation,
  FAULT_TYPES,
  recordOperations,
  repeatForEachStep,
  runWithFault,
} from '../support/fileFaults';
import {
  buildServices,
  getDrawerAfterRelaunch,
  launchStore,
  waitForSaves,
} from '../support/launchStore';

describe('the first launch', () => {
  it('loads demo data', async () => {
    const {getState} = await launchStore(createFakeServices());

    expect(getState().drawer.settings.isDemo).toBe(true);
  });

  it('saves the demo data', async () => {
    const {getState, fileSystem} = await launchStore(createFakeServices());

    expect(await getDrawerAfterRelaunch(fileSystem)).toEqual(getState().drawer);
  });
});

describe('a later launch', () => {
  it('loads the saved drawer', async () => {
    const {getState} = await launchStore();

    expect(getState().drawer).toEqual(buildDrawer());
  });

  it('does not rewrite drawer.json', async () => {
    const services = buildServices();
    const operations = recordOperations(services.fileSystem);

    await launchStore(services);

    expect(operations).not.toContain('writeFile');
  });

  it('deletes cached exports', async () => {
    const services = buildServices();
    services.fileSystem.setText('/cache/exports/a.json', '{}');

    const {fileSystem} = await launchStore(services);

    expect([...fileSystem.files.keys()]).toEqual([DRAWER_PATH]);
  });

  it('shows a hidden demo banner again', async () => {
    const services = createFakeServices();
    const {dispatch} = await launchStore(services);
    dispatch(demoBannerHidden());

    const {getState} = await launchStore(services);

    expect(getState().status.isDemoBannerHidden).toBe(false);
  });

  it.each(FAULT_TYPES)('keeps the drawer after an %s at any step', type =>
    repeatForEachStep(async stepIndex => {
      const services = buildServices();

      const outcome = await runWithFault(
        services.fileSystem,
        {type, stepIndex},
        () => launchStore(services),
      );

      expect(await getDrawerAfterRelaunch(services.fileSystem)).toEqual(
        buildDrawer(),
      );
      return outcome;
    }),
  );
});

describe.each([
  ['invalid', '{'],
  ['newerVersion', '{"schemaVersion":2}'],
])('a file with status %s', (loadStatus, text) => {
  const launchWithFile = () => {
    const services = createFakeServices();
    services.fileSystem.setText(DRAWER_PATH, text);
    return launchStore(services);
  };

  it('sets loadStatus', async () => {
    const {getState} = await launchWithFile();

    expect(getState().status.loadStatus).toBe(loadStatus);
  });

  it('is not overwritten by a change of state', async () => {
    const {dispatch, fileSystem} = await launchWithFile();

    dispatch(settingsUpdated({tempUnit: 'F'}));
    await waitForSaves();

    expect(fileSystem.getText(DRAWER_PATH)).toBe(text);
  });
});

describe('a rejected read', () => {
  const launchWithFailingRead = () => {
    const services = buildServices();
    failOperation(services.fileSystem, 'readFile');
    return launchStore(services);
  };

  it('sets loadStatus to unreadable', async () => {
    const {getState} = await launchWithFailingRead();

    expect(getState().status.loadStatus).toBe('unreadable');
  });

  it('can be retried', async () => {
    const {dispatch, getState, fileSystem} = await launchWithFailingRead();
    clearFaults(fileSystem);

    await dispatch(loadDrawer());

    expect(getState()).toMatchObject({
      drawer: buildDrawer(),
      status: {loadStatus: 'ready'},
    });
  });
});
