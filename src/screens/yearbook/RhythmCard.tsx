import React from 'react';
import MonthlyChart from '../../components/charts/MonthlyChart';
import TitledCard from '../../components/TitledCard';
import {MONTH_NAMES} from '../../domain/dates';

const describeRhythm = (counts: number[]): string => {
  const maxCount = Math.max(...counts);
  const maxCountMonthNames = MONTH_NAMES.filter(
    (_, index) => counts[index] === maxCount,
  );
  switch (maxCountMonthNames.length) {
    case 1:
      return `${maxCountMonthNames[0]} was your fullest month.`;
    case 2:
      return `${maxCountMonthNames.join(' and ')} were your fullest months.`;
    default:
      return 'Occasions in each month.';
  }
};

const RhythmCard: React.FC<React.ComponentProps<typeof MonthlyChart>> = ({
  counts,
  onMonthPress,
}) => {
  const hasOccasions = counts.some(count => count > 0);
  return (
    <TitledCard
      title="Monthly rhythm"
      caption={
        hasOccasions ? describeRhythm(counts) : 'No occasions in this year.'
      }>
      {hasOccasions && (
        <MonthlyChart counts={counts} onMonthPress={onMonthPress} />
      )}
    </TitledCard>
  );
};

export default RhythmCard;
