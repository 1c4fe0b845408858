import {chunk} from 'es-toolkit';
import React from 'react';
import ErrorMessage from '../../components/ErrorMessage';
import Columns from '../../components/layout/Columns';
import TitledCard from '../../components/TitledCard';
import {IMPORT_FIELDS} from '../../domain/import/columnMapping';
import ColumnSelect, {type MappingProps} from './ColumnSelect';

const OPTIONAL_FIELD_PAIRS = chunk(
  IMPORT_FIELDS.filter(field => field !== 'name'),
  2,
);

const ColumnMappingCard: React.FC<React.PropsWithChildren<MappingProps>> = ({
  children,
  ...mappingProps
}) => (
  <TitledCard
    title="Columns"
    caption="Choose the column that fills each field.">
    <ColumnSelect field="name" {...mappingProps} />
    {mappingProps.mapping.name === undefined && (
      <ErrorMessage message="Choose the column that holds the names." />
    )}
    {OPTIONAL_FIELD_PAIRS.map(fields => (
      <Columns key={fields[0]}>
        {fields.map(field => (
          <ColumnSelect key={field} field={field} {...mappingProps} />
        ))}
      </Columns>
    ))}
    {children}
  </TitledCard>
);

export default ColumnMappingCard;
