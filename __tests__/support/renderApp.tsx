import {act, render, screen} from '@testing-library/react-native';
import React from 'react';
import App from '../../App';
import {createFakeServices} from '../../dev/createFakeServices';
import {DRAWER_PATH, type FileOperation} from '../../dev/InMemoryFileSystem';
import type {Drawer, DrawerFile} from '../../src/domain/schemas';
import {buildDrawerJson} from './builders';
import {trackSystemListeners} from './systemEvents';

export type FakeServices = ReturnType<typeof createFakeServices>;

interface RenderOptions {
  /** Without a drawer, the file system is left as it is. */
  drawer?: Drawer;
  services?: FakeServices;
  now?: string | number;
}

/** The default duration lets a dialog close, and leaves a snackbar showing. */
export const advanceTime = (milliseconds = 500) =>
  act(() => jest.advanceTimersByTimeAsync(milliseconds));

export const renderApp = async ({
  drawer,
  services = createFakeServices(),
  now = '2027-10-16T18:40:00-07:00',
}: RenderOptions = {}) => {
  jest.useFakeTimers({now: new Date(now)});
  trackSystemListeners();
  if (drawer) {
    services.fileSystem.setText(DRAWER_PATH, buildDrawerJson(drawer));
  }
  render(<App services={services} />);
  await advanceTime();
  return services;
};

export const relaunchApp = (services: FakeServices) => {
  screen.unmount();
  return renderApp({services, now: Date.now()});
};

export const readSavedDrawer = ({fileSystem}: FakeServices): DrawerFile =>
  JSON.parse(fileSystem.getText(DRAWER_PATH));

export const readSharedFile = ({fileSystem, shareSheet}: FakeServices) =>
  fileSystem.getText(shareSheet.sharedFiles.at(-1)!.path);

export const failFileOperation = (
  {fileSystem}: FakeServices,
  failingOperation: FileOperation,
) => {
  fileSystem.beforeOperation = operation => {
    if (operation === failingOperation) {
      throw new Error(`EIO: ${operation} failed`);
    }
  };
};

export const clearFileFailure = ({fileSystem}: FakeServices) => {
  fileSystem.beforeOperation = undefined;
};
