import {noop} from 'es-toolkit';
import type {
  FileOperation,
  InMemoryFileSystem,
} from '../../dev/InMemoryFileSystem';

type Task = () => Promise<unknown>;

/** Rejects every call of failingOperation until clearFaults is called. */
export const failOperation = (
  fileSystem: InMemoryFileSystem,
  failingOperation: FileOperation,
): void => {
  fileSystem.beforeOperation = (operation, path) => {
    if (operation === failingOperation) {
      throw new Error(`EIO: ${operation} failed for path "${path}"`);
    }
  };
};

export const clearFaults = (fileSystem: InMemoryFileSystem): void => {
  fileSystem.beforeOperation = undefined;
};

/** Returns a list that receives every later operation. */
export const recordOperations = (
  fileSystem: InMemoryFileSystem,
): FileOperation[] => {
  const operations: FileOperation[] = [];
  fileSystem.beforeOperation = operation => {
    operations.push(operation);
  };
  return operations;
};

export const FAULT_TYPES = ['error', 'interruption'] as const;

export interface Fault {
  type: (typeof FAULT_TYPES)[number];
  /** The zero-based index of the file operation that rejects or never settles. */
  stepIndex: number;
}

/** Resolves with 'unaffected' when task ends before the step of fault. */
export const runWithFault = async (
  fileSystem: InMemoryFileSystem,
  {type, stepIndex}: Fault,
  task: Task,
) => {
  let stepCount = 0;
  const outcome = await new Promise<'resolved' | 'rejected' | 'interrupted'>(
    resolve => {
      fileSystem.beforeOperation = async () => {
        if (stepCount++ !== stepIndex) {
          return;
        }
        if (type === 'error') {
          throw new Error(`EIO: failure at stepIndex ${stepIndex}`);
        }
        resolve('interrupted');
        await new Promise(noop);
      };
      task().then(
        () => resolve('resolved'),
        () => resolve('rejected'),
      );
    },
  );
  clearFaults(fileSystem);
  return stepCount > stepIndex ? outcome : 'unaffected';
};

export type FaultOutcome = Awaited<ReturnType<typeof runWithFault>>;

/** Runs scenario with stepIndex 0, 1, 2 and so on, until its task has no such step. */
export const repeatForEachStep = async (
  scenario: (stepIndex: number) => Promise<FaultOutcome>,
): Promise<void> => {
  let stepIndex = 0;
  while ((await scenario(stepIndex)) !== 'unaffected') {
    stepIndex += 1;
  }
  if (stepIndex === 0) {
    throw new Error('scenario performed no file operation');
  }
};
