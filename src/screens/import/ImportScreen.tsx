import React, {useState} from 'react';
import ActionButton from '../../components/ActionButton';
import {useWaitForTask} from '../../context/BusyContext';
import {useServices} from '../../context/ServicesContext';
import {readSpreadsheet} from '../../domain/import/readSpreadsheet';
import {useDialogs} from '../../hooks/useDialogs';
import {
  pickSpreadsheet,
  type SpreadsheetFile,
} from '../../services/pickSpreadsheet';
import EmptyScreen from '../shared/EmptyScreen';
import ImportReview from './ImportReview';

const ImportScreen: React.FC = () => {
  const services = useServices();
  const waitForTask = useWaitForTask();
  const {showFileError} = useDialogs();
  const [file, setFile] = useState<SpreadsheetFile | null>(null);

  const showFile = async (
    readFile: () => SpreadsheetFile | Promise<SpreadsheetFile | null>,
  ) => {
    try {
      setFile(await readFile());
    } catch (error) {
      await showFileError('Could not import', error);
    }
  };

  const handlePick = () =>
    showFile(() => waitForTask('Opening the file…', pickSpreadsheet(services)));

  if (file) {
    const handleHeaderChange = (hasHeader: boolean) =>
      showFile(() => ({
        ...file,
        spreadsheet: readSpreadsheet(file.text, hasHeader),
      }));
    return (
      <ImportReview
        key={file.spreadsheet.headerRowNumber}
        file={file}
        onHeaderChange={handleHeaderChange}
        onRemoveFile={() => setFile(null)}
      />
    );
  }
  return (
    <EmptyScreen
      screenTitle="Import"
      icon="table"
      title="Bring your cards in"
      message="Save your spreadsheet as “CSV UTF-8”, one postcard to a row. Only a name is needed, and you see the cards before anything is added.">
      <ActionButton
        icon="file-outline"
        title="Choose a file"
        onPress={handlePick}
      />
    </EmptyScreen>
  );
};

export default ImportScreen;
