import {noop} from 'es-toolkit';

export interface SerialQueue {
  /** Runs task after every earlier task has settled. */
  enqueue<Result>(task: () => Promise<Result>): Promise<Result>;
}

export const createSerialQueue = (): SerialQueue => {
  let tail = Promise.resolve();
  return {
    enqueue: task => {
      const result = tail.then(task);
      tail = result.then(noop, noop);
      return result;
    },
  };
};
