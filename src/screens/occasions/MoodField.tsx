import React from 'react';
import {useController} from 'react-hook-form';
import Chip from '../../components/Chip';
import ChipGroup from '../../components/ChipGroup';
import FieldFrame from '../../components/forms/FieldFrame';
import type {IconName} from '../../components/Icon';
import {MOODS, type Mood} from '../../domain/enums';
import {formatEnumLabel} from '../../domain/labels';
import type {OccasionFieldProps} from './types';

const MOOD_ICONS: Record<Mood, IconName> = {
  calm: 'waves',
  happy: 'white-balance-sunny',
  nostalgic: 'history',
  curious: 'magnify',
  sad: 'weather-rainy',
  other: 'dots-horizontal',
};

const MoodField: React.FC<OccasionFieldProps> = ({control}) => {
  const {field} = useController({control, name: 'mood'});
  return (
    <FieldFrame label="Mood">
      <ChipGroup role="radiogroup" aria-label="Mood">
        {MOODS.map(mood => (
          <Chip
            key={mood}
            role="radio"
            icon={MOOD_ICONS[mood]}
            label={formatEnumLabel(mood)}
            isSelected={mood === field.value}
            onPress={() => field.onChange(mood)}
          />
        ))}
      </ChipGroup>
    </FieldFrame>
  );
};

export default MoodField;
