import {test as base, expect} from '@playwright/test';
import {AppDriver} from './AppDriver';

// Chromium's software WebGL driver reports its own slowness on a machine with no GPU.
const DRIVER_MESSAGE = 'GPU stall due to ReadPixels';

interface Fixtures {
  app: AppDriver;
  /** Console output that a test provokes on purpose. */
  expectedError: RegExp | undefined;
}

/** Fixes the clock, and fails on any console warning, error or request to another origin. */
export const test = base.extend<Fixtures>({
  expectedError: [undefined, {option: true}],

  app: async ({page, baseURL, expectedError}, runTest) => {
    const problems: string[] = [];
    page.on('pageerror', error => problems.push(error.message));
    page.on('console', message => {
      if (
        ['warning', 'error'].includes(message.type()) &&
        !message.text().includes(DRIVER_MESSAGE)
      ) {
        problems.push(message.text());
      }
    });
    page.on('request', request => {
      if (new URL(request.url()).origin !== baseURL) {
        problems.push(`request to ${request.url()}`);
      }
    });
    await page.clock.setSystemTime('2027-10-16T18:40:00-07:00');

    await runTest(new AppDriver(page));

    expect(problems.filter(problem => !expectedError?.test(problem))).toEqual(
      [],
    );
  },
});

export {expect};
