import React from 'react';
import IconRow from '../../components/lists/IconRow';
import RowGroup from '../../components/lists/RowGroup';
import {formatTimestamp} from '../../domain/dates';
import {useAppSelector} from '../../hooks/store';
import {useExport} from '../../hooks/useExport';
import {useRestore} from '../../hooks/useRestore';
import {selectSettings} from '../../store/selectors';

const BackupGroup: React.FC = () => {
  const {lastExportAt} = useAppSelector(selectSettings);
  const {shareBackup, saveBackup} = useExport();
  const restoreBackup = useRestore();
  const exportStatus = lastExportAt
    ? `last exported ${formatTimestamp(lastExportAt)}`
    : 'not exported yet';

  return (
    <RowGroup title="Backup">
      <IconRow
        icon="tray-arrow-up"
        title="Export JSON"
        caption={`Whole drawer · ${exportStatus}`}
        onPress={shareBackup}
      />
      <IconRow
        icon="folder-download-outline"
        title="Save to device"
        caption="The same backup, in a folder you choose"
        onPress={saveBackup}
      />
      <IconRow
        icon="tray-arrow-down"
        title="Restore JSON"
        caption="Replace this drawer with a backup"
        onPress={restoreBackup}
      />
    </RowGroup>
  );
};

export default BackupGroup;
