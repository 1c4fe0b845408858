import React from 'react';
import {StyleSheet, View} from 'react-native';
import AppText from '../../../components/AppText';
import PostcardSwatch from '../../../components/artwork/PostcardSwatch';
import Tag from '../../../components/records/Tag';
import {formatCatalogueLabel} from '../../../domain/labels';
import type {Postcard} from '../../../domain/schemas';

interface PostcardHeadingProps {
  postcard: Postcard;
}

const PostcardHeading: React.FC<PostcardHeadingProps> = ({postcard}) => (
  <View style={styles.heading}>
    <View style={styles.swatch}>
      <PostcardSwatch
        postcard={postcard}
        width={268}
        borderWidth={9}
        rotation={-2}
      />
    </View>
    <View style={styles.labels}>
      <AppText variant="label" color="textSecondary">
        {formatCatalogueLabel(postcard.catalogueNo)}
      </AppText>
      <Tag value={postcard.status} />
    </View>
    <AppText role="heading" variant="headline">
      {postcard.name}
    </AppText>
  </View>
);

const styles = StyleSheet.create({
  heading: {gap: 4},
  swatch: {alignItems: 'center', paddingBottom: 12, paddingTop: 8},
  labels: {
    alignItems: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 10,
  },
});

export default PostcardHeading;
