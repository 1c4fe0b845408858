import {unlinkIfExists, writeTextFile} from './files';
import type {FileSystem, OutgoingFile} from './types';

/**
 * Holds the files that are handed to other apps. A receiver can read its file
 * after the share sheet has closed, so the cache is cleared at the next launch.
 */
export class ExportCache {
  private readonly fileSystem: FileSystem;
  private readonly directory: string;

  constructor(fileSystem: FileSystem) {
    this.fileSystem = fileSystem;
    this.directory = `${fileSystem.cacheDirectory}/exports`;
  }

  async writeFile(
    name: string,
    chunks: Iterable<string>,
  ): Promise<OutgoingFile> {
    const file = await this.allocateFile(name);
    await writeTextFile(this.fileSystem, file.path, chunks);
    return file;
  }

  async copyFile(name: string, sourcePath: string): Promise<OutgoingFile> {
    const file = await this.allocateFile(name);
    await this.fileSystem.copyFile(sourcePath, file.path);
    return file;
  }

  clear(): Promise<void> {
    return unlinkIfExists(this.fileSystem, this.directory);
  }

  private async allocateFile(name: string): Promise<OutgoingFile> {
    const path = `${this.directory}/${name}`;
    await this.fileSystem.mkdir(this.directory);
    await unlinkIfExists(this.fileSystem, path);
    return {
      path,
      name,
      mimeType: name.endsWith('.csv') ? 'text/csv' : 'application/json',
    };
  }
}
