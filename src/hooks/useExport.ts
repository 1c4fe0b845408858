import {useWaitForTask} from '../context/BusyContext';
import {useServices} from '../context/ServicesContext';
import {getCurrentTimestamp} from '../domain/dates';
import type {OutgoingFile} from '../services/types';
import {settingsUpdated} from '../store/drawerSlice';
import {
  copyCorruptFile,
  writeBackupFile,
  writeCsvFile,
  type CsvName,
  type ExportThunk,
} from '../store/exportThunks';
import {noticeShown} from '../store/noticeSlice';
import {useAppDispatch} from './store';
import {useDialogs} from './useDialogs';

export const useExport = () => {
  const dispatch = useAppDispatch();
  const {shareSheet, documentPicker} = useServices();
  const {showMessage} = useDialogs();
  const waitForTask = useWaitForTask();

  const shareFile = (file: OutgoingFile) => shareSheet.shareFile(file);
  const saveFile = (file: OutgoingFile) => documentPicker.saveFile(file);

  const exportFile = async (
    createFile: ExportThunk,
    transferFile = shareFile,
  ) => {
    try {
      return await transferFile(
        await waitForTask('Preparing the file…', dispatch(createFile)),
      );
    } catch {
      await showMessage(
        'Could not export',
        'Your drawer is unchanged. Check that the phone has free space, then try again.',
      );
      return 'failed';
    }
  };

  const exportBackup = async (transferFile: typeof shareFile) => {
    if ((await exportFile(writeBackupFile(), transferFile)) === 'completed') {
      dispatch(settingsUpdated({lastExportAt: getCurrentTimestamp()}));
      dispatch(noticeShown({message: 'Drawer exported'}));
    }
  };

  return {
    shareBackup: () => exportBackup(shareFile),
    saveBackup: () => exportBackup(saveFile),
    shareCsv: (name: CsvName) => exportFile(writeCsvFile(name)),
    shareCorruptFile: () => exportFile(copyCorruptFile()),
  };
};
