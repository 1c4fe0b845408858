import React from 'react';
import {StyleSheet, View, type DimensionValue} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import type {Format} from '../../domain/enums';
import {getIllustration} from '../../domain/records';
import type {Postcard} from '../../domain/schemas';
import {SHADOWS} from '../../theme/metrics';
import {getSwatchTones, SWATCH_BORDER_COLOR} from '../../theme/swatch';
import {ILLUSTRATION_LAYERS} from './illustrationLayers';

const FRAME_ASPECT_RATIO = 1.5;

const ASPECT_RATIOS: Record<Format, number> = {
  standard: 1.56,
  continental: 1.42,
  panoramic: 2.2,
  square: 1,
  oversize: 1.3,
  other: 1.5,
};

export type SwatchPostcard = Pick<
  Postcard,
  'catalogueNo' | 'colour' | 'format' | 'illustration'
>;

interface PostcardSwatchProps {
  postcard: SwatchPostcard;
  /** The width of a 3:2 frame, in which a card of any format is centred. */
  width: DimensionValue;
  borderWidth?: number;
  /** In degrees. A rotated card casts a deeper shadow. */
  rotation?: number;
}

const PostcardSwatch: React.FC<PostcardSwatchProps> = ({
  postcard,
  width,
  borderWidth = 3,
  rotation = 0,
}) => {
  const aspectRatio = ASPECT_RATIOS[postcard.format];
  const widthPercent = Math.min(100, (100 * aspectRatio) / FRAME_ASPECT_RATIO);
  const tones = getSwatchTones(postcard.colour);

  return (
    <View aria-hidden style={[styles.frame, {width}]}>
      <View
        style={[
          styles.card,
          rotation !== 0 && styles.raised,
          {
            aspectRatio,
            padding: borderWidth,
            transform: [{rotate: `${rotation}deg`}],
            width: `${widthPercent}%`,
          },
        ]}>
        <View style={styles.picture}>
          <Svg
            width="100%"
            height="100%"
            viewBox="0 0 150 100"
            preserveAspectRatio="xMidYMid slice"
            style={StyleSheet.absoluteFill}>
            {ILLUSTRATION_LAYERS[getIllustration(postcard)].map(
              ({tone, path}, index) => (
                <Path key={index} d={path} fill={tones[tone]} />
              ),
            )}
          </Svg>
        </View>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    aspectRatio: FRAME_ASPECT_RATIO,
    justifyContent: 'center',
  },
  card: {
    backgroundColor: SWATCH_BORDER_COLOR,
    borderRadius: 2,
    boxShadow: SHADOWS.swatch,
  },
  raised: {boxShadow: `${SHADOWS.swatch}, ${SHADOWS.raised}`},
  picture: {flex: 1, overflow: 'hidden'},
});

export default React.memo(PostcardSwatch);
