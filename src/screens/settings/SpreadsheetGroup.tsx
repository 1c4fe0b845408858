import React from 'react';
import IconRow from '../../components/lists/IconRow';
import RowGroup from '../../components/lists/RowGroup';
import {useExport} from '../../hooks/useExport';

interface SpreadsheetGroupProps {
  onImport: () => void;
}

const SpreadsheetGroup: React.FC<SpreadsheetGroupProps> = ({onImport}) => {
  const {shareCsv} = useExport();
  return (
    <RowGroup title="Spreadsheets">
      <IconRow
        icon="table-arrow-right"
        title="Export CSV"
        caption="Occasions, for a spreadsheet"
        onPress={() => shareCsv('occasions')}
      />
      <IconRow
        icon="image-outline"
        title="Export postcards"
        caption="Your catalogue, as a CSV file"
        onPress={() => shareCsv('postcards')}
      />
      <IconRow
        icon="text-box-outline"
        title="Export back notes"
        caption="Every back note, as a CSV file"
        onPress={() => shareCsv('back-notes')}
      />
      <IconRow
        icon="table-arrow-left"
        title="Import from a spreadsheet"
        caption="Add postcards from a CSV file"
        onPress={onImport}
      />
    </RowGroup>
  );
};

export default SpreadsheetGroup;
