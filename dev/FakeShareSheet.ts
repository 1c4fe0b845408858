import type {
  OutgoingFile,
  ShareSheet,
  TransferResult,
} from '../src/services/types';

export class FakeShareSheet implements ShareSheet {
  result: TransferResult = 'completed';
  readonly sharedFiles: OutgoingFile[] = [];

  async shareFile(file: OutgoingFile): Promise<TransferResult> {
    this.sharedFiles.push(file);
    return this.result;
  }
}
