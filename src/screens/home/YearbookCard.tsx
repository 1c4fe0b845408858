import {makeStyles} from '@rneui/themed';
import {sum} from 'es-toolkit';
import React, {useMemo} from 'react';
import {View} from 'react-native';
import AppText from '../../components/AppText';
import {scaleCounts} from '../../components/charts/geometry';
import Icon from '../../components/Icon';
import LinkCard from '../../components/LinkCard';
import {filterByPeriod} from '../../domain/entryQueries';
import type {Occasion} from '../../domain/schemas';
import {countByMonth} from '../../domain/yearSummary';
import {formatCount} from '../../utils/text';

const SPARKLINE_HEIGHT = 36;

interface YearbookCardProps {
  occasions: Occasion[];
  year: number;
  onPress: () => void;
}

const YearbookCard: React.FC<YearbookCardProps> = ({
  occasions,
  year,
  onPress,
}) => {
  const styles = useStyles();
  const counts = useMemo(
    () => countByMonth(filterByPeriod(occasions, String(year))),
    [occasions, year],
  );
  const summary = `${formatCount(sum(counts), 'occasion')} in ${year}`;

  return (
    <LinkCard
      aria-label={`Yearbook, ${summary}`}
      style={styles.card}
      onPress={onPress}>
      <View style={styles.text}>
        <AppText variant="title">Yearbook</AppText>
        <AppText variant="caption" color="textSecondary">
          {summary}
        </AppText>
      </View>
      <View style={styles.sparkline}>
        {scaleCounts(counts, SPARKLINE_HEIGHT).map((height, index) => (
          <View
            key={index}
            style={[
              styles.column,
              height === SPARKLINE_HEIGHT && styles.maxColumn,
              {height},
            ]}
          />
        ))}
      </View>
      <Icon name="chevron-right" color="outline" />
    </LinkCard>
  );
};

const useStyles = makeStyles(({colors}) => ({
  card: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: 8,
    paddingRight: 12,
    paddingVertical: 14,
  },
  text: {flex: 1},
  sparkline: {
    alignItems: 'flex-end',
    flexDirection: 'row',
    gap: 3,
    width: '31%',
  },
  column: {backgroundColor: colors.outline, borderRadius: 3, flex: 1},
  maxColumn: {backgroundColor: colors.red},
}));

export default YearbookCard;
