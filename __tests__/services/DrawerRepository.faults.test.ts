import {DRAWER_PATH, InMemoryFileSystem} from '../../dev/InMemoryFileSystem';
import {DrawerRepository} from '../../src/services/DrawerRepository';
import {buildDrawer, buildDrawerJson, buildPostcard} from '../support/builders';
import {
  FAULT_TYPES,
  repeatForEachStep,
  runWithFault,
  type Fault,
  type FaultOutcome,
} from '../support/fileFaults';

// The note of the only postcard identifies each version of the drawer.
const buildVersion = (note: string) =>
  buildDrawer({postcards: [buildPostcard({note})]});

const loadVersion = async (fileSystem: InMemoryFileSystem) => {
  const result = await new DrawerRepository(fileSystem).load();
  return result.status === 'valid'
    ? result.drawer.postcards[0].note
    : result.status;
};

const isCompleted = (outcome: FaultOutcome) =>
  outcome === 'resolved' || outcome === 'unaffected';

describe.each(['ios', 'android'] as const)('on %s', platform => {
  const saveFirstVersion = async () => {
    const fileSystem = new InMemoryFileSystem(platform);
    const repository = new DrawerRepository(fileSystem);
    await repository.save(buildVersion('first'));
    const saveWithFault = (version: string, fault: Fault) =>
      runWithFault(fileSystem, fault, () =>
        repository.save(buildVersion(version)),
      );
    return {fileSystem, repository, saveWithFault};
  };

  it('saves again after an error at any step', () =>
    repeatForEachStep(async stepIndex => {
      const {fileSystem, repository, saveWithFault} = await saveFirstVersion();
      const outcome = await saveWithFault('second', {type: 'error', stepIndex});

      await repository.save(buildVersion('third'));

      expect(await loadVersion(fileSystem)).toBe('third');
      return outcome;
    }));

  describe.each(FAULT_TYPES)('an %s at any step', type => {
    it('of a save loses no completed save', () =>
      repeatForEachStep(async stepIndex => {
        const {fileSystem, saveWithFault} = await saveFirstVersion();

        const outcome = await saveWithFault('second', {type, stepIndex});

        const allowedVersions = isCompleted(outcome)
          ? ['second']
          : ['first', 'second'];
        expect(allowedVersions).toContain(await loadVersion(fileSystem));
        return outcome;
      }));

    it('of the save after a failed save loses no completed save', () =>
      repeatForEachStep(async firstStepIndex => {
        let firstOutcome: FaultOutcome = 'unaffected';
        await repeatForEachStep(async stepIndex => {
          const {fileSystem, saveWithFault} = await saveFirstVersion();
          firstOutcome = await saveWithFault('second', {
            type: 'error',
            stepIndex: firstStepIndex,
          });

          const outcome = await saveWithFault('third', {type, stepIndex});

          const allowedVersions = isCompleted(outcome)
            ? ['third']
            : ['first', 'second', 'third'];
          expect(allowedVersions).toContain(await loadVersion(fileSystem));
          return outcome;
        });
        return firstOutcome;
      }));

    it('of a recovery keeps the drawer in the temporary file', () =>
      repeatForEachStep(async stepIndex => {
        const fileSystem = new InMemoryFileSystem(platform);
        fileSystem.setText(DRAWER_PATH, '{');
        fileSystem.setText(
          `${DRAWER_PATH}.tmp`,
          buildDrawerJson(buildVersion('pending')),
        );

        const outcome = await runWithFault(fileSystem, {type, stepIndex}, () =>
          loadVersion(fileSystem),
        );

        expect(await loadVersion(fileSystem)).toBe('pending');
        return outcome;
      }));
  });
});
