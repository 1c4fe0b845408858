import React from 'react';
import {StyleSheet, View} from 'react-native';
import {formatDate} from '../../domain/dates';
import {formatEnumLabel} from '../../domain/labels';
import type {Occasion} from '../../domain/schemas';
import {buildAccessibilityLabel} from '../accessibilityLabel';
import AppText from '../AppText';
import Icon from '../Icon';
import {useIsCompact} from '../layout/useIsCompact';
import Touchable from '../Touchable';
import DateBadge, {type DateBadgeCaption} from './DateBadge';
import Tag from './Tag';

interface OccasionListItemProps {
  occasion: Occasion;
  title: string;
  details: string;
  badgeCaption: DateBadgeCaption;
  onPress: () => void;
}

const OccasionListItem: React.FC<OccasionListItemProps> = ({
  occasion,
  title,
  details,
  badgeCaption,
  onPress,
}) => {
  const isCompact = useIsCompact();
  return (
    <Touchable
      aria-label={buildAccessibilityLabel(
        formatDate(occasion.at),
        title,
        details,
        formatEnumLabel(occasion.state),
        occasion.favourite && 'Favourite',
      )}
      style={styles.row}
      onPress={onPress}>
      <DateBadge at={occasion.at} caption={badgeCaption} />
      <View style={[styles.body, !isCompact && styles.horizontal]}>
        <View style={!isCompact && styles.text}>
          <AppText variant="subtitle" numberOfLines={2}>
            {title}
          </AppText>
          <AppText variant="caption" color="textSecondary" numberOfLines={3}>
            {details}
          </AppText>
        </View>
        <View style={[styles.marks, isCompact && styles.horizontal]}>
          <Tag value={occasion.state} />
          {occasion.favourite && <Icon name="star" size={18} color="gold" />}
        </View>
      </View>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: 12,
    paddingHorizontal: 14,
    paddingVertical: 12,
  },
  body: {flex: 1, gap: 6},
  text: {flex: 1},
  marks: {alignItems: 'flex-end', gap: 4},
  horizontal: {alignItems: 'center', flexDirection: 'row'},
});

export default OccasionListItem;
