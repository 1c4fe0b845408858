import React from 'react';
import ActionButton from '../../components/ActionButton';
import {useWaitForTask} from '../../context/BusyContext';
import {useAppDispatch} from '../../hooks/store';
import {useDialogs} from '../../hooks/useDialogs';
import {useDrawerReplacement} from '../../hooks/useDrawerReplacement';
import {useExport} from '../../hooks/useExport';
import {useRestore} from '../../hooks/useRestore';
import type {LoadFailure} from '../../services/DrawerRepository';
import {loadDrawer, startEmptyDrawer} from '../../store/storageThunks';
import FailureScreen from './FailureScreen';

const EXPLANATIONS: Record<LoadFailure, {title: string; message: string}> = {
  invalid: {
    title: 'Your drawer could not be opened',
    message: 'The file is damaged. A copy of it has been kept on this phone.',
  },
  unreadable: {
    title: 'Your drawer could not be read',
    message:
      'Nothing has been changed. Check that the phone has free space, then try again.',
  },
  newerVersion: {
    title: 'Made by a newer version',
    message:
      'Your drawer is safe and has not been changed. Update Deckle to open it.',
  },
};

interface RecoveryScreenProps {
  failure: LoadFailure;
}

const RecoveryScreen: React.FC<RecoveryScreenProps> = ({failure}) => {
  const dispatch = useAppDispatch();
  const {confirmAction} = useDialogs();
  const {shareCorruptFile} = useExport();
  const restoreBackup = useRestore();
  const runReplacement = useDrawerReplacement();
  const waitForTask = useWaitForTask();

  const handleRetry = () =>
    waitForTask('Opening your drawer…', dispatch(loadDrawer()));

  const handleStartEmpty = async () => {
    const isConfirmed = await confirmAction({
      title: 'Start with an empty drawer?',
      message:
        'The file that could not be opened is set aside on this phone, and a new drawer takes its place.',
      confirmLabel: 'Start empty',
    });
    if (isConfirmed) {
      await runReplacement(startEmptyDrawer());
    }
  };

  return (
    <FailureScreen {...EXPLANATIONS[failure]}>
      {failure !== 'invalid' && (
        <ActionButton title="Try again" onPress={handleRetry} />
      )}
      {failure !== 'newerVersion' && (
        <>
          <ActionButton
            type={failure === 'invalid' ? 'solid' : 'outline'}
            title="Restore from backup"
            onPress={restoreBackup}
          />
          <ActionButton
            type="outline"
            title="Start empty"
            onPress={handleStartEmpty}
          />
        </>
      )}
      {failure === 'invalid' && (
        <ActionButton
          type="clear"
          title="Share the damaged file"
          onPress={shareCorruptFile}
        />
      )}
    </FailureScreen>
  );
};

export default RecoveryScreen;
