import React, {useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import {buildAccessibilityLabel} from '../../components/accessibilityLabel';
import AppText from '../../components/AppText';
import PostcardSwatch from '../../components/artwork/PostcardSwatch';
import LinkCard from '../../components/LinkCard';
import {getYear} from '../../domain/dates';
import {formatEnumLabel} from '../../domain/labels';
import {findOnThisDayEntry} from '../../domain/onThisDay';
import {isOccasion} from '../../domain/records';
import {useAppSelector} from '../../hooks/store';
import {useRootNavigation} from '../../hooks/useRootNavigation';
import {
  selectBackNotes,
  selectOccasions,
  selectPostcardById,
} from '../../store/selectors';
import {joinParts} from '../../utils/text';

interface OnThisDayCardProps {
  date: string;
}

const OnThisDayCard: React.FC<OnThisDayCardProps> = ({date}) => {
  const navigation = useRootNavigation();
  const occasions = useAppSelector(selectOccasions);
  const backNotes = useAppSelector(selectBackNotes);
  const entry = useMemo(
    () => findOnThisDayEntry({occasions, backNotes}, date),
    [occasions, backNotes, date],
  );
  const postcard = useAppSelector(state =>
    selectPostcardById(state, entry?.postcardId),
  );

  if (!entry || !postcard) {
    return null;
  }

  const heading = joinParts('On this day', String(getYear(entry.at)));
  const text = entry.note || postcard.name;
  const caption = joinParts(
    entry.note && postcard.name,
    isOccasion(entry)
      ? entry.location || formatEnumLabel(entry.mood)
      : formatEnumLabel(entry.type),
  );

  return (
    <LinkCard
      aria-label={buildAccessibilityLabel(heading, text, caption)}
      style={styles.card}
      onPress={() =>
        navigation.navigate(
          isOccasion(entry) ? 'OccasionForm' : 'BackNoteForm',
          {editId: entry.id},
        )
      }>
      <View style={styles.text}>
        <AppText variant="label" color="red">
          {heading}
        </AppText>
        <AppText variant="quote" numberOfLines={3}>
          {text}
        </AppText>
        <AppText variant="caption" color="textSecondary" numberOfLines={2}>
          {caption}
        </AppText>
      </View>
      <PostcardSwatch postcard={postcard} width={82} rotation={4} />
    </LinkCard>
  );
};

const styles = StyleSheet.create({
  card: {alignItems: 'center', flexDirection: 'row', gap: 12},
  text: {flex: 1, gap: 5},
});

export default OnThisDayCard;
