import React from 'react';
import {StyleSheet, View} from 'react-native';
import {formatColour} from '../../domain/colours';
import {formatEnumLabel} from '../../domain/labels';
import type {BackNote} from '../../domain/schemas';
import {formatOneDecimal} from '../../utils/numbers';
import {formatCount, joinParts} from '../../utils/text';
import {buildAccessibilityLabel} from '../accessibilityLabel';
import AppText from '../AppText';
import ColourDot from '../ColourDot';
import FavouriteButton from '../FavouriteButton';
import Touchable from '../Touchable';

interface BackNoteListItemProps {
  backNote: BackNote;
  dateLabel: string;
  postcardName?: string;
  onPress: () => void;
  onFavouriteChange: (favourite: boolean) => void;
}

const BackNoteListItem: React.FC<BackNoteListItemProps> = ({
  backNote,
  dateLabel,
  postcardName,
  onPress,
  onFavouriteChange,
}) => {
  const heading = joinParts(formatEnumLabel(backNote.type), dateLabel);
  const details = joinParts(
    `${formatOneDecimal(backNote.widthCm)} cm`,
    formatCount(backNote.folds, 'fold'),
    formatEnumLabel(backNote.condition),
  );

  return (
    <View>
      <Touchable
        aria-label={buildAccessibilityLabel(
          heading,
          backNote.note,
          postcardName,
          details,
          formatColour(backNote.colour),
        )}
        style={styles.content}
        onPress={onPress}>
        <View style={styles.heading}>
          <ColourDot colour={backNote.colour} />
          <AppText variant="label" color="textSecondary" style={styles.shrink}>
            {heading}
          </AppText>
        </View>
        {backNote.note !== '' && (
          <AppText variant="quote" numberOfLines={4}>
            {backNote.note}
          </AppText>
        )}
        <View style={styles.footer}>
          {postcardName !== undefined && (
            <AppText
              variant="captionBold"
              numberOfLines={2}
              style={styles.shrink}>
              {postcardName}
            </AppText>
          )}
          <AppText
            variant="caption"
            color="textSecondary"
            style={styles.shrink}>
            {details}
          </AppText>
        </View>
      </Touchable>
      <FavouriteButton
        isFavourite={backNote.favourite}
        recordName={buildAccessibilityLabel(heading)}
        style={styles.favourite}
        onChange={onFavouriteChange}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  content: {gap: 7, padding: 14},
  heading: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: 8,
    paddingRight: 32,
  },
  footer: {
    columnGap: 12,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
  shrink: {flexShrink: 1},
  favourite: {position: 'absolute', right: 2, top: 0},
});

export default BackNoteListItem;
