import React from 'react';
import Select from '../../components/forms/Select';
import {
  IMPORT_FIELD_LABELS,
  type ColumnMapping,
  type ImportField,
} from '../../domain/import/columnMapping';
import type {Column} from '../../domain/import/readSpreadsheet';
import {truncateText} from '../../utils/text';

const NO_COLUMN_OPTION = {value: 'none', label: 'No column'};
const MAX_EXAMPLE_LENGTH = 42;

export interface MappingProps {
  columns: Column[];
  mapping: ColumnMapping;
  onChange: (mapping: ColumnMapping) => void;
}

const ColumnSelect: React.FC<MappingProps & {field: ImportField}> = ({
  field,
  columns,
  mapping,
  onChange,
}) => {
  const columnIndex = mapping[field];
  const example = columnIndex === undefined ? '' : columns[columnIndex].example;
  const columnOptions = columns.map(({label}, index) => ({
    value: String(index),
    label,
  }));

  const handleChange = (value: string) =>
    onChange({
      ...mapping,
      [field]: value === NO_COLUMN_OPTION.value ? undefined : Number(value),
    });

  return (
    <Select
      label={IMPORT_FIELD_LABELS[field]}
      hint={example && `“${truncateText(example, MAX_EXAMPLE_LENGTH)}”`}
      options={[NO_COLUMN_OPTION, ...columnOptions]}
      value={String(columnIndex ?? NO_COLUMN_OPTION.value)}
      onChange={handleChange}
    />
  );
};

export default ColumnSelect;
