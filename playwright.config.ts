import {defineConfig} from '@playwright/test';
import {findChromium} from './scripts/findChromium';

const PORT = 5183;

export const PREVIEW_SERVER = {
  // --bypass-lock lets this run beside an open preview.
  command: `npm run dev -- --port ${PORT} --strictPort --bypass-lock`,
  port: PORT,
};

export default defineConfig({
  outputDir: 'build/playwright',
  fullyParallel: true,
  forbidOnly: true,
  reporter: 'list',
  // A snackbar can time out before a busy machine has checked it.
  retries: process.env.CI ? 1 : 0,
  timeout: 180_000,
  expect: {timeout: 15_000},
  use: {
    baseURL: `http://localhost:${PORT}`,
    actionTimeout: 45_000,
    viewport: {width: 390, height: 844},
    locale: 'en-GB',
    timezoneId: 'America/Los_Angeles',
    launchOptions: {executablePath: findChromium()},
  },
  webServer: PREVIEW_SERVER,
  projects: [
    {name: 'e2e', testDir: 'e2e', testMatch: '*.spec.ts'},
    {name: 'screenshots', testDir: 'e2e', testMatch: 'screenshots.ts'},
  ],
});
