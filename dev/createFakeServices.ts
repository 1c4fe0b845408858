import type {AppServices} from '../src/services/types';
import {FakeDocumentPicker} from './FakeDocumentPicker';
import {FakeReminderScheduler} from './FakeReminderScheduler';
import {FakeShareSheet} from './FakeShareSheet';
import {FakeSystemUi} from './FakeSystemUi';
import FakeTimePicker from './FakeTimePicker';
import {InMemoryFileSystem} from './InMemoryFileSystem';

export const createFakeServices = (fileSystem = new InMemoryFileSystem()) =>
  ({
    fileSystem,
    reminderScheduler: new FakeReminderScheduler(),
    shareSheet: new FakeShareSheet(),
    documentPicker: new FakeDocumentPicker(fileSystem),
    timePicker: {presentation: 'inline', Component: FakeTimePicker},
    systemUi: new FakeSystemUi(),
  }) satisfies AppServices;
