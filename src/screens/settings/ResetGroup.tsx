import React from 'react';
import IconRow from '../../components/lists/IconRow';
import RowGroup from '../../components/lists/RowGroup';
import {formatRecordCounts} from '../../domain/labels';
import {useAppDispatch, useAppSelector} from '../../hooks/store';
import {useDialogs} from '../../hooks/useDialogs';
import {useDrawerReplacement} from '../../hooks/useDrawerReplacement';
import {noticeShown} from '../../store/noticeSlice';
import {selectDrawer} from '../../store/selectors';
import {eraseAllData, resetToDemo} from '../../store/storageThunks';

const ResetGroup: React.FC = () => {
  const dispatch = useAppDispatch();
  const recordCounts = formatRecordCounts(useAppSelector(selectDrawer));
  const {confirmAction, showMessage} = useDialogs();
  const runReplacement = useDrawerReplacement();

  const handleReset = async () => {
    const isConfirmed = await confirmAction({
      title: 'Reset to demo?',
      message: `Your ${recordCounts} will be replaced with made-up entries. This cannot be undone.`,
      confirmLabel: 'Reset',
    });
    if (isConfirmed) {
      await runReplacement(resetToDemo(), () =>
        dispatch(noticeShown({message: 'Demo entries loaded'})),
      );
    }
  };

  const handleErased = (areCopiesDeleted: boolean) =>
    areCopiesDeleted
      ? dispatch(noticeShown({message: 'Everything was erased'}))
      : showMessage(
          'A copy is left',
          'Your drawer is empty, but an older copy inside Deckle could not be deleted. Choose “Erase all” again.',
        );

  const handleErase = async () => {
    const isConfirmed = await confirmAction({
      title: 'Erase everything?',
      message: `Your ${recordCounts} will be erased from this phone, along with your settings. This cannot be undone.`,
      confirmLabel: 'Erase',
    });
    if (isConfirmed) {
      await runReplacement(eraseAllData(), handleErased);
    }
  };

  return (
    <RowGroup title="Start over">
      <IconRow icon="restore" title="Reset to demo" onPress={handleReset} />
      <IconRow
        isDestructive
        icon="trash-can-outline"
        title="Erase all"
        onPress={handleErase}
      />
    </RowGroup>
  );
};

export default ResetGroup;
