import React from 'react';
import FormScrollView from '../../components/forms/FormScrollView';
import LabelledInput from '../../components/forms/LabelledInput';
import BarButton from '../../components/layout/BarButton';
import ScreenHeader from '../../components/layout/ScreenHeader';
import ProgressBar from '../../components/ProgressBar';
import {useRootNavigation} from '../../hooks/useRootNavigation';
import type {SpreadsheetFile} from '../../services/pickSpreadsheet';
import {formatCount} from '../../utils/text';
import AppScreen from '../shared/AppScreen';
import ColumnMappingCard from './ColumnMappingCard';
import FileCard from './FileCard';
import ImportPreviewCard from './ImportPreviewCard';
import NoteColumnsCard from './NoteColumnsCard';
import RowIssuesCard from './RowIssuesCard';
import {useImport} from './useImport';
import {useImportOptions} from './useImportOptions';
import {useImportPlan} from './useImportPlan';

interface ImportReviewProps {
  file: SpreadsheetFile;
  onHeaderChange: (hasHeader: boolean) => void;
  onRemoveFile: () => void;
}

const ImportReview: React.FC<ImportReviewProps> = ({
  file,
  onHeaderChange,
  onRemoveFile,
}) => {
  const navigation = useRootNavigation();
  const {spreadsheet} = file;
  const {values, updateValues, yearError, options} =
    useImportOptions(spreadsheet);
  const {plan, progress: planProgress} = useImportPlan(spreadsheet, options);
  const {importPostcards, progress: importProgress} = useImport();

  const progress = importProgress ?? planProgress;
  const postcards = plan?.postcards ?? [];

  return (
    <AppScreen
      header={<ScreenHeader title="Import" onBack={navigation.goBack} />}
      bottomBar={
        progress === null ? (
          <BarButton
            title={`Import ${formatCount(postcards.length, 'postcard')}`}
            disabled={postcards.length === 0}
            onPress={() => importPostcards(postcards)}
          />
        ) : (
          <ProgressBar
            label={importProgress === null ? 'Reading rows' : 'Importing'}
            progress={progress}
          />
        )
      }>
      <FormScrollView>
        <FileCard
          file={file}
          plan={plan}
          onHeaderChange={onHeaderChange}
          onRemove={onRemoveFile}
        />
        <ColumnMappingCard
          columns={spreadsheet.columns}
          mapping={values.mapping}
          onChange={mapping => updateValues({mapping})}>
          <LabelledInput
            label="Year for rows without one"
            value={values.fallbackYear}
            error={yearError}
            keyboardType="number-pad"
            selectTextOnFocus
            onChangeText={fallbackYear => updateValues({fallbackYear})}
          />
        </ColumnMappingCard>
        <NoteColumnsCard
          columns={spreadsheet.columns}
          mapping={values.mapping}
          selectedIndexes={values.noteColumnIndexes}
          onChange={noteColumnIndexes => updateValues({noteColumnIndexes})}
        />
        {plan && postcards.length > 0 && <ImportPreviewCard plan={plan} />}
        {plan && plan.issues.length > 0 && (
          <RowIssuesCard issues={plan.issues} />
        )}
      </FormScrollView>
    </AppScreen>
  );
};

export default ImportReview;
