import {delay} from 'es-toolkit';
import {get, set} from 'idb-keyval';
import {InMemoryFileSystem} from '../InMemoryFileSystem';

/** Copies the documents directory to IndexedDB whenever a file is committed or removed. */
export class PersistentFileSystem extends InMemoryFileSystem {
  private readonly storageKey: string;

  constructor(storageKey: string) {
    super('android');
    this.storageKey = storageKey;
  }

  async loadFiles(): Promise<void> {
    const files = await get<[string, string][]>(this.storageKey);
    files?.forEach(([path, bytes]) => this.files.set(path, bytes));
  }

  // A native call returns to the event loop, which lets the UI run between chunks.
  async appendFile(path: string, base64: string): Promise<void> {
    await delay(0);
    await super.appendFile(path, base64);
  }

  async moveFile(sourcePath: string, destinationPath: string): Promise<void> {
    await super.moveFile(sourcePath, destinationPath);
    await this.storeFiles();
  }

  async unlink(path: string): Promise<void> {
    await super.unlink(path);
    await this.storeFiles();
  }

  private storeFiles(): Promise<void> {
    return set(
      this.storageKey,
      [...this.files].filter(([path]) =>
        path.startsWith(this.documentDirectory),
      ),
    );
  }
}
