import React from 'react';
import {StyleSheet, View} from 'react-native';
import {buildAccessibilityLabel} from '../../components/accessibilityLabel';
import AppText from '../../components/AppText';
import PostcardSwatch from '../../components/artwork/PostcardSwatch';
import Icon from '../../components/Icon';
import TitledCard from '../../components/TitledCard';
import Touchable from '../../components/Touchable';
import {listEntryCounts} from '../../domain/labels';
import type {PostcardActivity} from '../../domain/yearSummary';
import {MIN_TOUCH_SIZE} from '../../theme/metrics';
import {joinParts} from '../../utils/text';

interface TopPostcardsCardProps {
  activities: PostcardActivity[];
  onPostcardPress: (postcardId: string) => void;
}

const TopPostcardsCard: React.FC<TopPostcardsCardProps> = ({
  activities,
  onPostcardPress,
}) => (
  <TitledCard title="Top postcards">
    {activities.map(({postcard, occasionCount, backNoteCount}, index) => {
      const counts = joinParts(
        ...listEntryCounts(occasionCount, backNoteCount),
      );
      return (
        <Touchable
          key={postcard.id}
          aria-label={buildAccessibilityLabel(
            String(index + 1),
            postcard.name,
            counts,
          )}
          style={styles.row}
          onPress={() => onPostcardPress(postcard.id)}>
          <AppText variant="label" color="textSecondary">
            {index + 1}
          </AppText>
          <PostcardSwatch postcard={postcard} width={60} />
          <View style={styles.text}>
            <AppText variant="subtitle" numberOfLines={2}>
              {postcard.name}
            </AppText>
            <AppText variant="caption" color="textSecondary">
              {counts}
            </AppText>
          </View>
          <Icon name="chevron-right" size={20} color="outline" />
        </Touchable>
      );
    })}
  </TitledCard>
);

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: 11,
    marginRight: -6,
    minHeight: MIN_TOUCH_SIZE,
  },
  text: {flex: 1},
});

export default TopPostcardsCard;
