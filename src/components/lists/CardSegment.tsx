import {makeStyles} from '@rneui/themed';
import React from 'react';
import {View} from 'react-native';
import {CARD_RADIUS} from '../../theme/metrics';

export interface SegmentPosition {
  isFirst: boolean;
  isLast: boolean;
}

/** One row of a card that spans several list items. By default, a whole card. */
const CardSegment: React.FC<
  React.PropsWithChildren<Partial<SegmentPosition>>
> = ({isFirst = true, isLast = true, children}) => {
  const styles = useStyles();
  return (
    <View
      style={[styles.segment, isFirst && styles.first, isLast && styles.last]}>
      {!isFirst && <View style={styles.divider} />}
      {children}
    </View>
  );
};

const useStyles = makeStyles(({colors}) => ({
  segment: {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    overflow: 'hidden',
  },
  first: {
    borderTopLeftRadius: CARD_RADIUS,
    borderTopRightRadius: CARD_RADIUS,
    borderTopWidth: 1,
  },
  last: {
    borderBottomLeftRadius: CARD_RADIUS,
    borderBottomRightRadius: CARD_RADIUS,
    borderBottomWidth: 1,
    marginBottom: 10,
  },
  divider: {backgroundColor: colors.border, height: 1, marginHorizontal: 14},
}));

export default CardSegment;
