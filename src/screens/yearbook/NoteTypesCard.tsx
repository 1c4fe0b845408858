import {useTheme} from '@rneui/themed';
import React from 'react';
import BarChart from '../../components/charts/BarChart';
import TitledCard from '../../components/TitledCard';
import type {BackNoteType} from '../../domain/enums';
import {formatEnumLabel} from '../../domain/labels';
import type {ValueCount} from '../../domain/yearSummary';

interface NoteTypesCardProps {
  typeCounts: ValueCount<BackNoteType>[];
  onTypePress: (type: BackNoteType) => void;
}

const NoteTypesCard: React.FC<NoteTypesCardProps> = ({
  typeCounts,
  onTypePress,
}) => {
  const {colors} = useTheme().theme;
  const bars = typeCounts.map(({value, count}) => ({
    label: formatEnumLabel(value),
    count,
    color: colors.outline,
    onPress: () => onTypePress(value),
  }));

  return bars.length === 0 ? (
    <TitledCard
      title="Note types"
      caption="Messages, stamps and postmarks are counted here."
    />
  ) : (
    <TitledCard title="Note types">
      <BarChart bars={bars} noun="note" />
    </TitledCard>
  );
};

export default NoteTypesCard;
