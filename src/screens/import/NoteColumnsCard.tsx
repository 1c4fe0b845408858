import {xor} from 'es-toolkit';
import React from 'react';
import Chip from '../../components/Chip';
import ChipGroup from '../../components/ChipGroup';
import TitledCard from '../../components/TitledCard';
import type {ColumnMapping} from '../../domain/import/columnMapping';
import type {Column} from '../../domain/import/readSpreadsheet';

interface NoteColumnsCardProps {
  columns: Column[];
  mapping: ColumnMapping;
  selectedIndexes: number[];
  onChange: (selectedIndexes: number[]) => void;
}

const NoteColumnsCard: React.FC<NoteColumnsCardProps> = ({
  columns,
  mapping,
  selectedIndexes,
  onChange,
}) => {
  const mappedIndexes = Object.values(mapping);
  const unusedIndexes = [...columns.keys()].filter(
    index => columns[index].example !== '' && !mappedIndexes.includes(index),
  );

  if (unusedIndexes.length === 0) {
    return null;
  }
  return (
    <TitledCard
      title="Keep in the note"
      caption="Tick any other columns to keep. The rest are left out.">
      <ChipGroup>
        {unusedIndexes.map(index => {
          const isSelected = selectedIndexes.includes(index);
          return (
            <Chip
              key={index}
              role="checkbox"
              icon={isSelected ? 'check' : 'plus'}
              label={columns[index].label}
              isSelected={isSelected}
              onPress={() => onChange(xor(selectedIndexes, [index]))}
            />
          );
        })}
      </ChipGroup>
    </TitledCard>
  );
};

export default NoteColumnsCard;
