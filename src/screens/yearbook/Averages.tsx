import {Card} from '@rneui/themed';
import React from 'react';
import {StyleSheet, View} from 'react-native';
import AppText from '../../components/AppText';
import Columns from '../../components/layout/Columns';
import {MAX_RATING} from '../../domain/fields';
import type {YearSummary} from '../../domain/yearSummary';
import {formatOneDecimal} from '../../utils/numbers';

const SOURCE_LABEL = 'your own notes';

interface AverageCardProps {
  title: string;
  average: number | null;
}

const AverageCard: React.FC<AverageCardProps> = ({title, average}) => {
  const figure = average === null ? '—' : formatOneDecimal(average);
  const spokenFigure =
    average === null ? 'none' : `${figure} out of ${MAX_RATING}`;
  return (
    <Card containerStyle={styles.card}>
      <View
        accessible
        role="group"
        aria-label={`${title}, ${spokenFigure}, ${SOURCE_LABEL}`}>
        <AppText variant="caption">{title}</AppText>
        <View style={styles.figure}>
          <AppText variant="number">{figure}</AppText>
          {average !== null && (
            <AppText
              variant="caption"
              color="textSecondary">{`/ ${MAX_RATING}`}</AppText>
          )}
        </View>
        <AppText variant="quoteSmall" color="textSecondary">
          {SOURCE_LABEL}
        </AppText>
      </View>
    </Card>
  );
};

interface AveragesProps {
  summary: YearSummary;
}

const Averages: React.FC<AveragesProps> = ({summary}) => (
  <Columns>
    <AverageCard
      title="Average Keep match"
      average={summary.averageKeepMatch}
    />
    <AverageCard
      title="Average Back match"
      average={summary.averageBackMatch}
    />
  </Columns>
);

const styles = StyleSheet.create({
  card: {paddingVertical: 12},
  figure: {alignItems: 'baseline', flexDirection: 'row', gap: 4},
});

export default Averages;
