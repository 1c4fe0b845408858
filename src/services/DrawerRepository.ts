import {getCurrentTimestamp} from '../domain/dates';
import {extractDrawer} from '../domain/drawer';
import {NewerVersionError} from '../domain/drawerFileErrors';
import {parseDrawerFile} from '../domain/parseDrawerFile';
import type {Drawer} from '../domain/schemas';
import {serializeDrawer} from '../domain/serializeDrawer';
import {InputError} from '../utils/InputError';
import {readTextFile, unlinkIfExists, writeTextFile} from './files';
import type {FileSystem} from './types';

export const CORRUPT_FILE_NAME = 'drawer.corrupt.json';

export type LoadFailure = 'invalid' | 'newerVersion' | 'unreadable';

type LoadResult =
  | {status: 'valid'; drawer: Drawer}
  | {status: 'missing'}
  | {status: LoadFailure};

const UNREADABLE_RESULT: LoadResult = {status: 'unreadable'};

/** Reads and writes drawer.json. Calls must not overlap. See docs/architecture.md. */
export class DrawerRepository {
  readonly corruptFilePath: string;
  private readonly fileSystem: FileSystem;
  private readonly directory: string;
  private readonly filePath: string;
  private readonly tempFilePath: string;
  /** What drawer.json is known to hold; null when that is uncertain. */
  private savedDrawer: Drawer | null = null;
  /** True after a load that could not read the drawer, until a copy is kept. */
  private isCopyRequired = false;

  constructor(fileSystem: FileSystem) {
    this.fileSystem = fileSystem;
    // Only a directory can be excluded from iCloud backup.
    this.directory = `${fileSystem.documentDirectory}/drawer`;
    this.filePath = `${this.directory}/drawer.json`;
    this.tempFilePath = `${this.filePath}.tmp`;
    this.corruptFilePath = `${this.directory}/${CORRUPT_FILE_NAME}`;
  }

  /** Completes an interrupted save and keeps a copy of an invalid file. Never rejects. */
  async load(): Promise<LoadResult> {
    const result = await this.recoverFile().catch(() => UNREADABLE_RESULT);
    this.savedDrawer = result.status === 'valid' ? result.drawer : null;
    this.isCopyRequired = result.status === 'unreadable';
    return result;
  }

  async save(drawer: Drawer): Promise<void> {
    if (drawer === this.savedDrawer) {
      return;
    }
    if (this.savedDrawer === null) {
      await this.prepareForOverwrite();
    }
    await writeTextFile(
      this.fileSystem,
      this.tempFilePath,
      serializeDrawer(drawer, getCurrentTimestamp()),
    );
    this.savedDrawer = null;
    await this.commitTempFile();
    this.savedDrawer = drawer;
  }

  deleteCorruptCopy(): Promise<void> {
    return unlinkIfExists(this.fileSystem, this.corruptFilePath);
  }

  private async recoverFile(): Promise<LoadResult> {
    const saved = await this.readDrawer(this.filePath);
    if (saved.status === 'valid' || saved.status === 'newerVersion') {
      return saved;
    }
    if (saved.status === 'invalid') {
      await this.keepCorruptCopy();
    }
    const pending = await this.readDrawer(this.tempFilePath);
    if (pending.status === 'missing' || pending.status === 'invalid') {
      return saved;
    }
    await this.commitTempFile();
    return pending;
  }

  // After a failed load or save, either file may be the only copy of the drawer.
  private async prepareForOverwrite(): Promise<void> {
    await this.fileSystem.mkdir(this.directory);
    const {status} = await this.recoverFile().catch(() => UNREADABLE_RESULT);
    if (status === 'newerVersion') {
      throw new Error(`filePath "${this.filePath}" has a newer schemaVersion`);
    }
    if (
      status === 'unreadable' ||
      (status === 'valid' && this.isCopyRequired)
    ) {
      if (!(await this.fileSystem.exists(this.filePath))) {
        throw new Error(
          `tempFilePath "${this.tempFilePath}" was not recovered and filePath is missing`,
        );
      }
      await this.keepCorruptCopy();
    }
    this.isCopyRequired = false;
  }

  private async readDrawer(path: string): Promise<LoadResult> {
    if (!(await this.fileSystem.exists(path))) {
      return {status: 'missing'};
    }
    try {
      const file = parseDrawerFile(await readTextFile(this.fileSystem, path));
      return {status: 'valid', drawer: extractDrawer(file)};
    } catch (error) {
      if (error instanceof NewerVersionError) {
        return {status: 'newerVersion'};
      }
      if (error instanceof InputError || error instanceof URIError) {
        return {status: 'invalid'};
      }
      throw error;
    }
  }

  private async commitTempFile(): Promise<void> {
    await this.clearDestination(this.filePath);
    await this.fileSystem.moveFile(this.tempFilePath, this.filePath);
  }

  private async keepCorruptCopy(): Promise<void> {
    await this.clearDestination(this.corruptFilePath);
    await this.fileSystem.copyFile(this.filePath, this.corruptFilePath);
  }

  private async clearDestination(path: string): Promise<void> {
    if (!this.fileSystem.canOverwriteDestination) {
      await unlinkIfExists(this.fileSystem, path);
    }
  }
}
