import type {AppDriver} from '../support/AppDriver';

/** Visits a series of states, and calls inspectState in each one. */
export interface Tour {
  name: string;
  expectedError?: RegExp;
  run(
    app: AppDriver,
    inspectState: (name: string) => Promise<void>,
  ): Promise<void>;
}
