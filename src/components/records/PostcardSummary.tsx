import React from 'react';
import {StyleSheet, View} from 'react-native';
import {formatCatalogueLabel, formatEnumLabel} from '../../domain/labels';
import type {PostcardInput} from '../../domain/schemas';
import AppText from '../AppText';
import PostcardSwatch from '../artwork/PostcardSwatch';
import {useIsCompact} from '../layout/useIsCompact';
import Tag from './Tag';

interface PostcardSummaryProps {
  postcard: PostcardInput & {catalogueNo: number};
  /** Adds the status and format. */
  isDetailed?: boolean;
}

const PostcardSummary: React.FC<PostcardSummaryProps> = ({
  postcard,
  isDetailed,
}) => {
  const isCompact = useIsCompact();
  return (
    <View style={styles.row}>
      <PostcardSwatch
        postcard={postcard}
        width={isDetailed && !isCompact ? 84 : 64}
      />
      <View style={styles.text}>
        <AppText variant="label" color="textSecondary">
          {formatCatalogueLabel(postcard.catalogueNo)}
        </AppText>
        <AppText variant="subtitle" numberOfLines={2}>
          {postcard.name}
        </AppText>
        {isDetailed && (
          <View style={styles.details}>
            <Tag value={postcard.status} />
            <AppText variant="caption" color="textSecondary">
              {formatEnumLabel(postcard.format)}
            </AppText>
          </View>
        )}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    flexGrow: 1,
    flexShrink: 1,
    gap: 12,
  },
  text: {flex: 1, gap: 1},
  details: {
    alignItems: 'center',
    columnGap: 8,
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginTop: 1,
  },
});

export default PostcardSummary;
