import {uniq} from 'es-toolkit';
import React from 'react';
import {StyleSheet, View} from 'react-native';
import BlankPostcard from '../../components/artwork/BlankPostcard';
import PostcardSwatch from '../../components/artwork/PostcardSwatch';
import type {Postcard} from '../../domain/schemas';

const getLatestPostcards = (postcards: Postcard[]) =>
  postcards.slice(-3).reverse();

interface FeaturedPostcardsProps {
  postcards: Postcard[];
}

/** Shows up to three cards: favourites first, then the latest additions. */
const FeaturedPostcards: React.FC<FeaturedPostcardsProps> = ({postcards}) => {
  const favourites = postcards
    .filter(postcard => postcard.favourite)
    .slice(0, 3);
  const [centre, left, right] = uniq([
    ...favourites,
    ...getLatestPostcards(postcards),
  ]);

  if (!centre) {
    return (
      <View style={styles.placeholder}>
        <BlankPostcard stampIcon="plus" />
      </View>
    );
  }
  return (
    <View style={styles.container}>
      {left && (
        <View style={[styles.side, styles.left]}>
          <PostcardSwatch
            postcard={left}
            width="100%"
            borderWidth={5}
            rotation={-9}
          />
        </View>
      )}
      {right && (
        <View style={[styles.side, styles.right]}>
          <PostcardSwatch
            postcard={right}
            width="100%"
            borderWidth={5}
            rotation={9}
          />
        </View>
      )}
      <PostcardSwatch
        postcard={centre}
        width="54%"
        borderWidth={6}
        rotation={-1}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  placeholder: {alignItems: 'center', paddingTop: 6},
  container: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingBottom: 12,
    paddingTop: 16,
  },
  side: {position: 'absolute', top: 30, width: '43%'},
  left: {left: 0},
  right: {right: 0},
});

export default FeaturedPostcards;
