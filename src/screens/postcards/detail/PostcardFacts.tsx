import {Card, makeStyles} from '@rneui/themed';
import React from 'react';
import {View} from 'react-native';
import AppText from '../../../components/AppText';
import {useIsCompact} from '../../../components/layout/useIsCompact';
import {formatColour} from '../../../domain/colours';
import {formatTimestamp} from '../../../domain/dates';
import {formatEnumLabel} from '../../../domain/labels';
import type {Postcard} from '../../../domain/schemas';

const MAX_SIDE_NOTE_LENGTH = 100;

const listFacts = (postcard: Postcard) => [
  ['Kept since', String(postcard.keptSinceYear)],
  ['Stock', formatEnumLabel(postcard.paperStock)],
  ['Format', formatEnumLabel(postcard.format)],
  ['Finish', formatEnumLabel(postcard.finish)],
  ['Colour', formatColour(postcard.colour)],
  ['Note count', String(postcard.noteCount)],
  ['Added', formatTimestamp(postcard.createdAt)],
  ['Edited', formatTimestamp(postcard.updatedAt)],
];

interface PostcardFactsProps {
  postcard: Postcard;
}

const PostcardFacts: React.FC<PostcardFactsProps> = ({postcard}) => {
  const styles = useStyles();
  const isCompact = useIsCompact();
  const note = postcard.note.trim();
  const hasColumns =
    note !== '' && note.length <= MAX_SIDE_NOTE_LENGTH && !isCompact;

  return (
    <Card
      containerStyle={styles.card}
      wrapperStyle={[hasColumns && styles.columns]}>
      {note !== '' && (
        <AppText
          selectable
          variant="quote"
          style={hasColumns && styles.noteColumn}>
          {note}
        </AppText>
      )}
      <View style={hasColumns && styles.factsColumn}>
        {listFacts(postcard).map(([label, value], index) => (
          <View
            key={label}
            accessible
            style={[styles.fact, index > 0 && styles.divider]}>
            <AppText variant="labelSmall" color="textSecondary">
              {label}
            </AppText>
            <AppText variant="chip">{value}</AppText>
          </View>
        ))}
      </View>
    </Card>
  );
};

const useStyles = makeStyles(({colors}) => ({
  card: {borderRadius: 6, paddingVertical: 12},
  columns: {flexDirection: 'row'},
  noteColumn: {flex: 3},
  factsColumn: {
    borderLeftColor: colors.border,
    borderLeftWidth: 1,
    flex: 4,
    paddingLeft: 14,
  },
  fact: {
    alignItems: 'center',
    columnGap: 8,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    paddingVertical: 4,
  },
  divider: {borderTopColor: colors.border, borderTopWidth: 1},
}));

export default PostcardFacts;
