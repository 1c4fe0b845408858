import {useTheme} from '@rneui/themed';
import {sumBy} from 'es-toolkit';
import React from 'react';
import {StyleSheet, View} from 'react-native';
import AppText from '../../components/AppText';
import RingChart from '../../components/charts/RingChart';
import {useIsCompact} from '../../components/layout/useIsCompact';
import TitledCard from '../../components/TitledCard';
import type {Format} from '../../domain/enums';
import {formatEnumLabel} from '../../domain/labels';
import type {ValueCount} from '../../domain/yearSummary';
import type {ColorToken} from '../../theme/colors';
import {formatInteger} from '../../utils/numbers';
import {pluralizeNoun} from '../../utils/text';
import LegendRow from './LegendRow';

const FORMAT_COLORS: Record<Format, ColorToken> = {
  standard: 'blue',
  continental: 'red',
  panoramic: 'green',
  square: 'gold',
  oversize: 'purple',
  other: 'outline',
};

const formatShare = (count: number, total: number): string => {
  const percent = Math.round((100 * count) / total);
  return percent === 0 ? '<1%' : `${percent}%`;
};

interface FormatsCardProps {
  formatCounts: ValueCount<Format>[];
}

const FormatsCard: React.FC<FormatsCardProps> = ({formatCounts}) => {
  const {colors} = useTheme().theme;
  const isCompact = useIsCompact();
  const total = sumBy(formatCounts, ({count}) => count);
  const segments = formatCounts.map(({value, count}) => ({
    label: formatEnumLabel(value),
    count,
    color: colors[FORMAT_COLORS[value]],
  }));

  return (
    <TitledCard title="Formats">
      <View style={[styles.content, !isCompact && styles.row]}>
        <RingChart segments={segments}>
          <AppText variant="number">{formatInteger(total)}</AppText>
          <AppText variant="caption" color="textSecondary">
            {pluralizeNoun(total, 'postcard')}
          </AppText>
        </RingChart>
        <View style={styles.legend}>
          {segments.map(({label, count, color}) => (
            <LegendRow
              key={label}
              color={color}
              label={label}
              figure={formatShare(count, total)}
            />
          ))}
        </View>
      </View>
    </TitledCard>
  );
};

const styles = StyleSheet.create({
  content: {gap: 20},
  row: {alignItems: 'center', flexDirection: 'row'},
  legend: {flexGrow: 1},
});

export default FormatsCard;
