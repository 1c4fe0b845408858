import type {AppServices, TimePicker} from '../../src/services/types';
import {FakeReminderScheduler} from '../FakeReminderScheduler';
import {FakeSystemUi} from '../FakeSystemUi';
import {chooseFile, downloadFile} from './browserFiles';
import BrowserTimePicker from './BrowserTimePicker';
import {PersistentFileSystem} from './PersistentFileSystem';
import {SCENARIOS} from './scenarios';

export const createPreviewServices = async (
  parameters: URLSearchParams,
): Promise<AppServices> => {
  const scenario = parameters.get('scenario');
  if (scenario && !(scenario in SCENARIOS)) {
    throw new Error(
      `scenario "${scenario}" is not one of ${Object.keys(SCENARIOS).join(', ')}`,
    );
  }

  // Each scenario has its own files, so it never overwrites the plain preview's drawer.
  const fileSystem = new PersistentFileSystem(
    scenario ? `files?${parameters}` : 'files',
  );
  await fileSystem.loadFiles();

  const reminderScheduler = new FakeReminderScheduler();
  reminderScheduler.isPermissionGranted = true;

  const timePicker: TimePicker = {
    presentation: 'inline',
    Component: BrowserTimePicker,
  };

  if (scenario) {
    SCENARIOS[scenario]({
      fileSystem,
      reminderScheduler,
      timePicker,
      parameters,
    });
  }

  return {
    fileSystem,
    reminderScheduler,
    timePicker,
    shareSheet: {shareFile: file => downloadFile(fileSystem, file)},
    documentPicker: {
      pickFile: () => chooseFile(fileSystem),
      saveFile: file => downloadFile(fileSystem, file),
    },
    systemUi: new FakeSystemUi(),
  };
};
