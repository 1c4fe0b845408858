import React from 'react';
import RestoreComparison from '../components/records/RestoreComparison';
import {useWaitForTask} from '../context/BusyContext';
import {useServices} from '../context/ServicesContext';
import {formatTimestamp} from '../domain/dates';
import {createRestoredDrawer} from '../domain/drawer';
import {NewerVersionError} from '../domain/drawerFileErrors';
import type {DrawerFile} from '../domain/schemas';
import {pickBackup} from '../services/pickBackup';
import {noticeShown} from '../store/noticeSlice';
import {replaceDrawer} from '../store/storageThunks';
import {useAppStore} from './store';
import {useDialogs} from './useDialogs';
import {useDrawerReplacement} from './useDrawerReplacement';

/** Returns a function that runs the restore flow: pick, validate, confirm, write. */
export const useRestore = () => {
  const store = useAppStore();
  const services = useServices();
  const {confirmAction, showMessage, showFileError} = useDialogs();
  const waitForTask = useWaitForTask();
  const runReplacement = useDrawerReplacement();

  const handlePickError = (error: unknown) =>
    showFileError(
      error instanceof NewerVersionError
        ? 'Made by a newer version'
        : 'Could not restore',
      error,
    );

  const confirmRestore = (backup: DrawerFile) => {
    const {drawer, status} = store.getState();
    return confirmAction({
      title: 'Replace your drawer?',
      message: `The backup of ${formatTimestamp(backup.exportedAt)} takes the place of everything in it now.`,
      details: (
        <RestoreComparison
          current={status.loadStatus === 'ready' ? drawer : null}
          backup={backup}
        />
      ),
      confirmLabel: 'Replace',
    });
  };

  const handleRestored = () => {
    store.dispatch(noticeShown({message: 'Drawer restored'}));
    if (store.getState().status.reminderError) {
      showMessage(
        'The reminder is off',
        'Your drawer is restored, but its morning reminder could not be set on this phone. You can turn it on in Settings.',
      );
    }
  };

  return async () => {
    const backup = await waitForTask(
      'Opening the file…',
      pickBackup(services),
    ).catch(handlePickError);
    if (backup && (await confirmRestore(backup))) {
      await runReplacement(
        replaceDrawer(createRestoredDrawer(backup)),
        handleRestored,
      );
    }
  };
};
