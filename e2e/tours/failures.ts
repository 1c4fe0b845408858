import type {Tour} from './types';

export const FAILURE_TOURS: Tour[] = [
  {
    name: 'recovery',
    run: async (app, inspectState) => {
      await app.launchApp('newer-version');
      await inspectState('recovery-newer-version');
      await app.launchApp('read-failure');
      await inspectState('recovery-unreadable');
      await app.launchApp('corrupt-file');
      await inspectState('recovery');
      await app.pressButtons('Start empty');
      await inspectState('recovery-start-empty');
    },
  },
  {
    name: 'failed save',
    run: async (app, inspectState) => {
      await app.launchApp('write-failure');
      await inspectState('failed-save-home');
      await app.pressButtons('Start empty');
      await inspectState('failed-save-dialog');
      await app.pressButtons('OK', /^Drawer/);
      await inspectState('failed-save-drawer');
    },
  },
  {
    name: 'denied permission',
    run: async (app, inspectState) => {
      await app.launchApp('notifications-denied');
      await app.pressButtons('Settings');
      await app.pressControl('switch', 'Morning reminder');
      await inspectState('settings-permission-denied');
    },
  },
  {
    name: 'slow storage',
    run: async (app, inspectState) => {
      await app.launchApp('slow-storage');
      await inspectState('loading');
      await app.pressButtons('Settings', /^Export JSON/);
      await inspectState('settings-busy');
    },
  },
  {
    name: 'error boundary',
    expectedError: /render-error/,
    run: async (app, inspectState) => {
      await app.launchApp('render-error');
      await app.pressButtons('Log occasion', /^Time/);
      await inspectState('error-boundary');
    },
  },
];
