import type {
  DocumentPicker,
  OutgoingFile,
  PickedFile,
  TransferResult,
} from '../src/services/types';
import {encodeBase64} from '../src/utils/base64';
import type {InMemoryFileSystem} from './InMemoryFileSystem';

export class FakeDocumentPicker implements DocumentPicker {
  /** What pickFile resolves with; null is a cancelled picker. */
  selectedFile: PickedFile | null = null;
  saveResult: TransferResult = 'completed';
  readonly savedFiles: OutgoingFile[] = [];
  private readonly fileSystem: InMemoryFileSystem;

  constructor(fileSystem: InMemoryFileSystem) {
    this.fileSystem = fileSystem;
  }

  /** bytes is a binary string, one character per byte. */
  selectBinaryFile(name: string, bytes: string): void {
    this.selectedFile = {
      name,
      size: bytes.length,
      createLocalCopy: async () => {
        const path = `${this.fileSystem.cacheDirectory}/picked/${name}`;
        this.fileSystem.files.set(path, bytes);
        return path;
      },
    };
  }

  selectTextFile(name: string, text: string): void {
    this.selectBinaryFile(name, atob(encodeBase64(text)));
  }

  async pickFile(): Promise<PickedFile | null> {
    return this.selectedFile;
  }

  async saveFile(file: OutgoingFile): Promise<TransferResult> {
    this.savedFiles.push(file);
    return this.saveResult;
  }
}
