import React from 'react';
import {StyleSheet, View} from 'react-native';
import AppText from '../../../components/AppText';
import PostcardSwatch from '../../../components/artwork/PostcardSwatch';
import {formatCatalogueLabel, formatEnumLabel} from '../../../domain/labels';
import type {Postcard} from '../../../domain/schemas';
import {joinParts} from '../../../utils/text';

interface PostcardTileProps {
  postcard: Postcard;
}

const PostcardTile: React.FC<PostcardTileProps> = ({postcard}) => (
  <View style={styles.tile}>
    <AppText variant="label" color="textSecondary">
      {formatCatalogueLabel(postcard.catalogueNo)}
    </AppText>
    <PostcardSwatch postcard={postcard} width="100%" borderWidth={5} />
    <View>
      <AppText variant="subtitle" numberOfLines={2}>
        {postcard.name}
      </AppText>
      <AppText variant="caption" color="textSecondary">
        {joinParts(
          formatEnumLabel(postcard.status),
          formatEnumLabel(postcard.format),
        )}
      </AppText>
    </View>
  </View>
);

const styles = StyleSheet.create({
  tile: {gap: 9, paddingTop: 2},
});

export default PostcardTile;
