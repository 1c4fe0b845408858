import {useTheme} from '@rneui/themed';
import {RoundedRect} from '@shopify/react-native-skia';
import React from 'react';
import {StyleSheet, View} from 'react-native';
import {MONTH_NAMES} from '../../domain/dates';
import {formatCount} from '../../utils/text';
import AppText from '../AppText';
import Touchable from '../Touchable';
import ChartCanvas from './ChartCanvas';
import {computeColumns, scaleCounts} from './geometry';

const PLOT_HEIGHT = 88;
const CORNER_RADIUS = 5;
// Twelve labels share the width of the card.
const LABEL_PROPS = {
  variant: 'labelSmall',
  color: 'textSecondary',
  maxFontSizeMultiplier: 1.3,
  numberOfLines: 1,
  adjustsFontSizeToFit: true,
} as const;

interface MonthlyChartProps {
  counts: number[];
  onMonthPress: (monthIndex: number) => void;
}

const MonthlyChart: React.FC<MonthlyChartProps> = ({counts, onMonthPress}) => {
  const {colors} = useTheme().theme;
  const maxCount = Math.max(...counts);
  const columnHeights = scaleCounts(counts, PLOT_HEIGHT);

  const getColumnColor = (count: number) => {
    if (count === 0) {
      return colors.border;
    }
    return count === maxCount ? colors.red : colors.primary;
  };

  return (
    <View>
      <View style={styles.row}>
        <ChartCanvas style={styles.plot}>
          {size =>
            computeColumns(counts, size).map((column, index) => (
              // The canvas clips the extra height, which squares the bottom corners.
              <RoundedRect
                key={index}
                {...column}
                height={column.height + CORNER_RADIUS}
                r={CORNER_RADIUS}
                color={getColumnColor(counts[index])}
              />
            ))
          }
        </ChartCanvas>
        {counts.map((count, index) => (
          <Touchable
            key={index}
            aria-label={`${MONTH_NAMES[index]}, ${formatCount(count, 'occasion')}`}
            disabled={count === 0}
            style={[styles.column, {paddingBottom: columnHeights[index] + 3}]}
            onPress={() => onMonthPress(index)}>
            {count > 0 && (
              <AppText style={styles.count} {...LABEL_PROPS}>
                {count}
              </AppText>
            )}
          </Touchable>
        ))}
      </View>
      <View aria-hidden style={styles.row}>
        {MONTH_NAMES.map(name => (
          <AppText key={name} style={styles.initial} {...LABEL_PROPS}>
            {name[0]}
          </AppText>
        ))}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row'},
  plot: {bottom: 0, height: PLOT_HEIGHT, position: 'absolute', width: '100%'},
  column: {alignItems: 'center', flex: 1, justifyContent: 'flex-end'},
  count: {letterSpacing: 0},
  initial: {flex: 1, paddingTop: 7, textAlign: 'center'},
});

export default MonthlyChart;
