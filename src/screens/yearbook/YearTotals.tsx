import React from 'react';
import FigureRow from '../../components/FigureRow';
import type {YearSummary} from '../../domain/yearSummary';
import {formatInteger, formatOneDecimal} from '../../utils/numbers';
import {pluralizeNoun} from '../../utils/text';

interface YearTotalsProps {
  summary: YearSummary;
}

const YearTotals: React.FC<YearTotalsProps> = ({
  summary: {occasionCount, totalWidthCm, totalFolds},
}) => (
  <FigureRow
    figures={[
      {
        value: formatInteger(occasionCount),
        label: pluralizeNoun(occasionCount, 'occasion'),
      },
      {value: formatOneDecimal(totalWidthCm), label: 'centimetres'},
      {
        value: formatInteger(totalFolds),
        label: pluralizeNoun(totalFolds, 'fold'),
      },
    ]}
  />
);

export default YearTotals;
