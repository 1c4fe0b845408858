import type {ComponentType} from 'react';

/** File contents are base64. Paths are absolute and are not URIs. */
export interface FileSystem {
  documentDirectory: string;
  cacheDirectory: string;
  /** False on iOS, where moveFile and copyFile reject an existing destinationPath. */
  canOverwriteDestination: boolean;
  exists(path: string): Promise<boolean>;
  getFileSize(path: string): Promise<number>;
  readFile(path: string): Promise<string>;
  writeFile(path: string, base64: string): Promise<void>;
  appendFile(path: string, base64: string): Promise<void>;
  moveFile(sourcePath: string, destinationPath: string): Promise<void>;
  copyFile(sourcePath: string, destinationPath: string): Promise<void>;
  /** Removes a file or a directory tree. Rejects when path is missing. */
  unlink(path: string): Promise<void>;
  /** Creates path if it is missing, and excludes it from iCloud backup. */
  mkdir(path: string): Promise<void>;
}

export type PermissionResult = 'granted' | 'denied';

export interface ReminderScheduler {
  requestPermission(): Promise<PermissionResult>;
  /** Never prompts. */
  hasPermission(): Promise<boolean>;
  /** Replaces any scheduled reminder. */
  scheduleDaily(timeHHMM: string, body: string): Promise<void>;
  cancel(): Promise<void>;
  /** Calls listener when the notification is tapped. Returns the unsubscribe function. */
  onOpen(listener: () => void): () => void;
}

export interface OutgoingFile {
  path: string;
  name: string;
  mimeType: string;
}

export type TransferResult = 'completed' | 'cancelled';

export interface ShareSheet {
  shareFile(file: OutgoingFile): Promise<TransferResult>;
}

export interface PickedFile {
  name: string;
  /** In bytes; null when the document provider does not report it. */
  size: number | null;
  /** Resolves with the path of a copy in the cache. The caller deletes it. */
  createLocalCopy(): Promise<string>;
}

export interface DocumentPicker {
  /** Resolves with null when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
  saveFile(file: OutgoingFile): Promise<TransferResult>;
}

export interface TimePickerProps {
  /** HH:MM, 24-hour. */
  time: string;
  colorScheme: 'light' | 'dark';
  onChange(time: string): void;
  /** Called by a dialog picker when it closes, after any onChange. */
  onClose(): void;
}

export interface TimePicker {
  /** A dialog opens itself on mount. An inline view needs a sheet around it. */
  presentation: 'dialog' | 'inline';
  Component: ComponentType<TimePickerProps>;
}

export interface SystemUi {
  /** Opens the app's page in the system settings. */
  openSettings(): Promise<void>;
  /** Themes what the system draws: keyboard, dialogs and share sheet. */
  setColorScheme(colorScheme: 'system' | 'light' | 'dark'): void;
}

/** Everything that the app needs from the device. */
export interface AppServices {
  fileSystem: FileSystem;
  reminderScheduler: ReminderScheduler;
  shareSheet: ShareSheet;
  documentPicker: DocumentPicker;
  timePicker: TimePicker;
  systemUi: SystemUi;
}
