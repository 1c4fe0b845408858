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
  const corners = [
    isFirst && styles.topCorners,
    isLast && styles.bottomCorners,
  ];
  return (
    // iOS draws a partial border behind the children, so an inner view clips them.
    <View
      style={[
        styles.border,
        isFirst && styles.first,
        isLast && styles.last,
        corners,
      ]}>
      <View style={[styles.content, corners]}>
        {!isFirst && <View style={styles.divider} />}
        {children}
      </View>
    </View>
  );
};

const useStyles = makeStyles(({colors}) => ({
  border: {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderLeftWidth: 1,
    borderRightWidth: 1,
  },
  content: {overflow: 'hidden'},
  first: {borderTopWidth: 1},
  last: {borderBottomWidth: 1, marginBottom: 10},
  topCorners: {
    borderTopLeftRadius: CARD_RADIUS,
    borderTopRightRadius: CARD_RADIUS,
  },
  bottomCorners: {
    borderBottomLeftRadius: CARD_RADIUS,
    borderBottomRightRadius: CARD_RADIUS,
  },
  divider: {backgroundColor: colors.border, height: 1, marginHorizontal: 14},
}));

export default CardSegment;
