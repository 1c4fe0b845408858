import {useTheme} from '@rneui/themed';
import {Group, RoundedRect} from '@shopify/react-native-skia';
import React from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {MIN_TOUCH_SIZE} from '../../theme/metrics';
import {formatInteger} from '../../utils/numbers';
import {formatCount} from '../../utils/text';
import AppText from '../AppText';
import Icon from '../Icon';
import Touchable from '../Touchable';
import ChartCanvas from './ChartCanvas';
import {computeBars} from './geometry';

const LABEL_WIDTH = 76;
const COUNT_WIDTH = 32;
const CHEVRON_WIDTH = 24;

interface Bar {
  label: string;
  count: number;
  color: string;
  onPress?: () => void;
}

interface BarChartProps {
  bars: Bar[];
  /** What is counted, for a screen reader. */
  noun: string;
}

const BarChart: React.FC<BarChartProps> = ({bars, noun}) => {
  const {colors} = useTheme().theme;
  const {fontScale} = useWindowDimensions();
  const plotInsets = {
    left: LABEL_WIDTH * fontScale,
    right: COUNT_WIDTH * fontScale + CHEVRON_WIDTH,
  };
  const counts = bars.map(({count}) => count);

  return (
    <View>
      <ChartCanvas style={[StyleSheet.absoluteFill, plotInsets]}>
        {size =>
          computeBars(counts, size).map((bar, index) => (
            <Group key={index}>
              <RoundedRect {...bar} r={4} color={bars[index].color} />
              <RoundedRect
                {...bar}
                r={4}
                color={colors.outline}
                style="stroke"
                strokeWidth={0.75}
              />
            </Group>
          ))
        }
      </ChartCanvas>
      {bars.map(({label, count, onPress}) => {
        const accessibilityLabel = `${label}, ${formatCount(count, noun)}`;
        const figures = (
          <>
            <AppText variant="chip" style={styles.label}>
              {label}
            </AppText>
            <AppText variant="label" color="textSecondary">
              {formatInteger(count)}
            </AppText>
          </>
        );
        return onPress ? (
          <Touchable
            key={label}
            aria-label={accessibilityLabel}
            style={[styles.row, styles.pressableRow]}
            onPress={onPress}>
            {figures}
            <Icon name="chevron-right" size={20} color="outline" />
          </Touchable>
        ) : (
          <View
            key={label}
            accessible
            role="group"
            aria-label={accessibilityLabel}
            style={styles.row}>
            {figures}
          </View>
        );
      })}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {alignItems: 'center', flexDirection: 'row', gap: 2, minHeight: 30},
  pressableRow: {marginRight: -6, minHeight: MIN_TOUCH_SIZE},
  label: {flex: 1},
});

export default BarChart;
