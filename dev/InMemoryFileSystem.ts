import type {FileSystem} from '../src/services/types';
import {decodeBase64, encodeBase64} from '../src/utils/base64';

export const DRAWER_PATH = '/documents/drawer/drawer.json';

export type FileOperation =
  | 'exists'
  | 'getFileSize'
  | 'readFile'
  | 'writeFile'
  | 'appendFile'
  | 'moveFile'
  | 'copyFile'
  | 'unlink'
  | 'mkdir';

/** Follows react-native-fs, including its differences between platforms. */
export class InMemoryFileSystem implements FileSystem {
  readonly documentDirectory = '/documents';
  readonly cacheDirectory = '/cache';
  readonly canOverwriteDestination: boolean;
  /** Maps a path to a binary string, one character per byte. */
  readonly files = new Map<string, string>();
  /** Runs before each operation. Throw to fail it; never resolve to interrupt it. */
  beforeOperation?: (
    operation: FileOperation,
    path: string,
  ) => void | Promise<void>;

  constructor(platform: 'ios' | 'android' = 'ios') {
    this.canOverwriteDestination = platform === 'android';
  }

  getText(path: string): string {
    return decodeBase64(btoa(this.getBytes(path)));
  }

  setText(path: string, text: string): void {
    this.files.set(path, atob(encodeBase64(text)));
  }

  async exists(path: string): Promise<boolean> {
    await this.beforeOperation?.('exists', path);
    return this.listTree(path).length > 0;
  }

  async getFileSize(path: string): Promise<number> {
    await this.beforeOperation?.('getFileSize', path);
    return this.getBytes(path).length;
  }

  async readFile(path: string): Promise<string> {
    await this.beforeOperation?.('readFile', path);
    return btoa(this.getBytes(path));
  }

  async writeFile(path: string, base64: string): Promise<void> {
    await this.beforeOperation?.('writeFile', path);
    this.files.set(path, atob(base64));
  }

  async appendFile(path: string, base64: string): Promise<void> {
    await this.beforeOperation?.('appendFile', path);
    this.files.set(path, (this.files.get(path) ?? '') + atob(base64));
  }

  async moveFile(sourcePath: string, destinationPath: string): Promise<void> {
    await this.beforeOperation?.('moveFile', sourcePath);
    this.copyBytes(sourcePath, destinationPath);
    this.files.delete(sourcePath);
  }

  async copyFile(sourcePath: string, destinationPath: string): Promise<void> {
    await this.beforeOperation?.('copyFile', sourcePath);
    this.copyBytes(sourcePath, destinationPath);
  }

  async unlink(path: string): Promise<void> {
    await this.beforeOperation?.('unlink', path);
    const filePaths = this.listTree(path);
    if (filePaths.length === 0) {
      throw new Error(`ENOENT: path "${path}" does not exist`);
    }
    filePaths.forEach(filePath => this.files.delete(filePath));
  }

  // Directories are implicit in the file paths.
  async mkdir(path: string): Promise<void> {
    await this.beforeOperation?.('mkdir', path);
  }

  private listTree(path: string): string[] {
    return [...this.files.keys()].filter(
      filePath => filePath === path || filePath.startsWith(`${path}/`),
    );
  }

  private getBytes(path: string): string {
    const bytes = this.files.get(path);
    if (bytes === undefined) {
      throw new Error(`ENOENT: path "${path}" does not exist`);
    }
    return bytes;
  }

  private copyBytes(sourcePath: string, destinationPath: string): void {
    if (!this.canOverwriteDestination && this.files.has(destinationPath)) {
      throw new Error(`EEXIST: destinationPath "${destinationPath}" exists`);
    }
    this.files.set(destinationPath, this.getBytes(sourcePath));
  }
}
