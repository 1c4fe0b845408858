import {settingsUpdated} from '../../src/store/drawerSlice';
import {editPostcard} from '../../src/store/recordThunks';
import {saveDrawer} from '../../src/store/storageThunks';
import {buildDrawer, buildPostcard, getPostcardId} from '../support/builders';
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

const renamePostcard = (name: string) => editPostcard(getPostcardId(1), {name});

it('saves a change without being asked', async () => {
  const {dispatch, fileSystem} = await launchStore();

  dispatch(renamePostcard('Pier'));

  expect(await getDrawerAfterRelaunch(fileSystem)).toMatchObject({
    postcards: [{name: 'Pier'}],
  });
});

describe('changes made during a write', () => {
  const renameDuringWrite = async (names: string[]) => {
    const {dispatch, fileSystem} = await launchStore();
    const resumeWrite = await new Promise<() => void>(resolve => {
      fileSystem.beforeOperation = () => new Promise(resolve);
      dispatch(renamePostcard('First'));
    });
    const operations = recordOperations(fileSystem);
    names.forEach(name => dispatch(renamePostcard(name)));
    resumeWrite();
    await waitForSaves();
    return {fileSystem, operations};
  };

  it('are merged into one further write', async () => {
    const {operations} = await renameDuringWrite(['Second', 'Third', 'Fourth']);

    expect(
      operations.filter(operation => operation === 'moveFile'),
    ).toHaveLength(2);
  });

  it('leave the latest state in the file', async () => {
    const {fileSystem} = await renameDuringWrite(['Second', 'Third']);

    expect(await getDrawerAfterRelaunch(fileSystem)).toMatchObject({
      postcards: [{name: 'Third'}],
    });
  });
});

describe.each(['ios', 'android'] as const)('on %s', platform => {
  it.each(FAULT_TYPES)(
    'does not load demo data after an %s at any step of a save',
    type =>
      repeatForEachStep(async stepIndex => {
        const {dispatch, fileSystem} = await launchStore(
          buildServices(buildDrawer(), platform),
        );

        const outcome = await runWithFault(
          fileSystem,
          {type, stepIndex},
          () => {
            dispatch(settingsUpdated({tempUnit: 'F'}));
            return waitForSaves();
          },
        );

        const {postcards} = await getDrawerAfterRelaunch(fileSystem);
        expect(postcards).toEqual([buildPostcard()]);
        return outcome;
      }),
  );

  describe.each(['appendFile', 'moveFile'] as const)(
    'after %s fails',
    operation => {
      const launchWithFailedSave = async () => {
        const app = await launchStore(buildServices(buildDrawer(), platform));
        failOperation(app.fileSystem, operation);
        app.dispatch(renamePostcard('Pier'));
        await waitForSaves();
        return app;
      };

      it('sets hasSaveFailed', async () => {
        const {getState} = await launchWithFailedSave();

        expect(getState().status.hasSaveFailed).toBe(true);
      });

      it('keeps the change in the state', async () => {
        const {getState} = await launchWithFailedSave();

        expect(getState().drawer.postcards[0].name).toBe('Pier');
      });

      it('keeps hasSaveFailed when the retry fails', async () => {
        const {dispatch, getState} = await launchWithFailedSave();

        await dispatch(saveDrawer());

        expect(getState().status.hasSaveFailed).toBe(true);
      });

      it('clears hasSaveFailed when the retry succeeds', async () => {
        const {dispatch, getState, fileSystem} = await launchWithFailedSave();
        clearFaults(fileSystem);

        await dispatch(saveDrawer());

        expect(getState().status.hasSaveFailed).toBe(false);
      });

      it('saves the change together with the next one', async () => {
        const {dispatch, fileSystem} = await launchWithFailedSave();
        clearFaults(fileSystem);

        dispatch(settingsUpdated({tempUnit: 'F'}));

        expect(await getDrawerAfterRelaunch(fileSystem)).toMatchObject({
          postcards: [{name: 'Pier'}],
          settings: {tempUnit: 'F'},
        });
      });
    },
  );
});
