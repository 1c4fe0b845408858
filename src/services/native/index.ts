import type {AppServices} from '../types';
import {createDocumentPicker} from './documentPicker';
import {createFileSystem} from './fileSystem';
import {createReminderScheduler} from './reminderScheduler';
import {createShareSheet} from './shareSheet';
import {createSystemUi} from './systemUi';
import {createTimePicker} from './timePicker';

export const createNativeServices = (): AppServices => ({
  fileSystem: createFileSystem(),
  reminderScheduler: createReminderScheduler(),
  shareSheet: createShareSheet(),
  documentPicker: createDocumentPicker(),
  timePicker: createTimePicker(),
  systemUi: createSystemUi(),
});
