import React from 'react';
import {StyleSheet, View} from 'react-native';
import {buildAccessibilityLabel} from '../../components/accessibilityLabel';
import AppText from '../../components/AppText';
import AirmailStripe from '../../components/artwork/AirmailStripe';
import PostmarkWaves from '../../components/artwork/PostmarkWaves';
import LinkCard from '../../components/LinkCard';
import DateBadge from '../../components/records/DateBadge';
import TitledCard from '../../components/TitledCard';
import {formatDate} from '../../domain/dates';
import {formatEnumLabel} from '../../domain/labels';
import type {BackNote} from '../../domain/schemas';
import {useAppSelector} from '../../hooks/store';
import {selectPostcardById} from '../../store/selectors';
import {joinParts} from '../../utils/text';

const TITLE = 'Favourite note';

interface FavouriteNoteCardProps {
  backNote: BackNote | null;
  onPress: (backNoteId: string) => void;
}

const FavouriteNoteCard: React.FC<FavouriteNoteCardProps> = ({
  backNote,
  onPress,
}) => {
  const postcard = useAppSelector(state =>
    selectPostcardById(state, backNote?.postcardId),
  );

  if (!backNote) {
    return <TitledCard title={TITLE} caption="No favourite yet" />;
  }

  const text = backNote.note || formatEnumLabel(backNote.type);
  const caption = joinParts(postcard?.name, `Interest ${backNote.interest}`);

  return (
    <LinkCard
      aria-label={buildAccessibilityLabel(
        TITLE,
        formatDate(backNote.at),
        text,
        caption,
      )}
      style={styles.card}
      onPress={() => onPress(backNote.id)}>
      <View style={styles.header}>
        <AppText variant="title" style={styles.title}>
          {TITLE}
        </AppText>
        <PostmarkWaves />
        <DateBadge at={backNote.at} caption="month" color="red" />
      </View>
      <AppText variant="quote" numberOfLines={8}>
        {text}
      </AppText>
      <AppText variant="caption" color="textSecondary" style={styles.caption}>
        {caption}
      </AppText>
      <AirmailStripe edge="bottom" />
    </LinkCard>
  );
};

const styles = StyleSheet.create({
  card: {borderRadius: 6, gap: 6},
  header: {alignItems: 'center', flexDirection: 'row'},
  title: {flex: 1},
  caption: {marginBottom: 8},
});

export default FavouriteNoteCard;
