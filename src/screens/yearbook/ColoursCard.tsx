import React from 'react';
import ActionButton from '../../components/ActionButton';
import BarChart from '../../components/charts/BarChart';
import Sheet from '../../components/layout/Sheet';
import {useSheet} from '../../components/layout/useSheet';
import VirtualList from '../../components/lists/VirtualList';
import TitledCard from '../../components/TitledCard';
import {COLOUR_PRESETS, formatColour} from '../../domain/colours';
import type {ValueCount} from '../../domain/yearSummary';
import {formatCount} from '../../utils/text';
import LegendRow from './LegendRow';

const TITLE = 'Colours on the back';
// Typed colour codes make the number of colours unbounded.
const MAX_BAR_COUNT = Object.keys(COLOUR_PRESETS).length;

interface ColoursCardProps {
  colourCounts: ValueCount<string>[];
}

const ColoursCard: React.FC<ColoursCardProps> = ({colourCounts}) => {
  const sheet = useSheet();
  const bars = colourCounts.map(({value, count}) => ({
    label: formatColour(value),
    count,
    color: value,
  }));

  if (bars.length === 0) {
    return <TitledCard title={TITLE} caption="No back notes in this year." />;
  }
  return (
    <TitledCard title={TITLE}>
      <BarChart bars={bars.slice(0, MAX_BAR_COUNT)} noun="note" />
      {bars.length > MAX_BAR_COUNT && (
        <ActionButton
          type="clear"
          title={`See all ${formatCount(bars.length, 'colour')}`}
          onPress={sheet.open}
        />
      )}
      {sheet.isOpen && (
        <Sheet hasList title={TITLE} onClose={sheet.close}>
          <VirtualList
            tabIndex={0}
            data={bars}
            keyExtractor={bar => bar.color}
            renderItem={({item}) => (
              <LegendRow
                color={item.color}
                label={item.label}
                figure={formatCount(item.count, 'note')}
              />
            )}
          />
        </Sheet>
      )}
    </TitledCard>
  );
};

export default ColoursCard;
