import {delay} from 'es-toolkit';
import {getCurrentTimestamp} from '../../src/domain/dates';
import {serializeDrawer} from '../../src/domain/serializeDrawer';
import type {TimePicker} from '../../src/services/types';
import {createSeededDrawer} from '../createSeededDrawer';
import type {FakeReminderScheduler} from '../FakeReminderScheduler';
import {
  DRAWER_PATH,
  type FileOperation,
  type InMemoryFileSystem,
} from '../InMemoryFileSystem';

interface ScenarioContext {
  fileSystem: InMemoryFileSystem;
  reminderScheduler: FakeReminderScheduler;
  timePicker: TimePicker;
  parameters: URLSearchParams;
}

const failDrawerOperation = (
  fileSystem: InMemoryFileSystem,
  failingOperation: FileOperation,
) => {
  fileSystem.beforeOperation = (operation, path) => {
    if (operation === failingOperation && path.startsWith(DRAWER_PATH)) {
      throw new Error(`EIO: ${operation} failed for path "${path}"`);
    }
  };
};

/** Selected with `?scenario=`. */
export const SCENARIOS: Record<string, (context: ScenarioContext) => void> = {
  'notifications-denied': ({reminderScheduler}) => {
    reminderScheduler.permissionAnswer = 'denied';
    reminderScheduler.isPermissionGranted = false;
  },
  'corrupt-file': ({fileSystem}) =>
    fileSystem.setText(DRAWER_PATH, '{"schemaVersion":1,"postcards":[{"id":'),
  'newer-version': ({fileSystem}) =>
    fileSystem.setText(DRAWER_PATH, '{"schemaVersion":2}'),
  'read-failure': ({fileSystem}) => failDrawerOperation(fileSystem, 'exists'),
  'write-failure': ({fileSystem}) =>
    failDrawerOperation(fileSystem, 'writeFile'),
  'slow-storage': ({fileSystem}) => {
    fileSystem.beforeOperation = () => delay(2000);
  },
  'render-error': ({timePicker}) => {
    timePicker.Component = () => {
      throw new Error('scenario "render-error" rendered the time picker');
    };
  },
  'large-drawer': ({fileSystem, parameters}) => {
    if (!fileSystem.files.has(DRAWER_PATH)) {
      const drawer = createSeededDrawer({
        postcardCount: Number(parameters.get('postcards') ?? 2000),
        seed: Number(parameters.get('seed') ?? 1),
      });
      fileSystem.setText(
        DRAWER_PATH,
        [...serializeDrawer(drawer, getCurrentTimestamp())].join(''),
      );
    }
  },
};
