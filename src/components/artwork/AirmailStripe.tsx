import {useTheme} from '@rneui/themed';
import {range} from 'es-toolkit';
import React from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {CARD_PADDING} from '../../theme/metrics';

const PERIOD = 52;
const MAX_WIDTH = 1400;

const buildStripePath = (offset: number): string =>
  range(offset, MAX_WIDTH, PERIOD)
    .map(x => `M${x} 6l4 -6h15l-4 6z`)
    .join('');

const RED_PATH = buildStripePath(0);
const BLUE_PATH = buildStripePath(PERIOD / 2);

interface AirmailStripeProps {
  /** The edge of the enclosing card that the stripe runs along. */
  edge: 'top' | 'bottom';
}

const AirmailStripe: React.FC<AirmailStripeProps> = ({edge}) => {
  const {colors} = useTheme().theme;
  return (
    <View aria-hidden style={styles[edge]}>
      <Svg width="100%" height={6}>
        <Path d={RED_PATH} fill={colors.red} />
        <Path d={BLUE_PATH} fill={colors.blue} />
      </Svg>
    </View>
  );
};

const styles = StyleSheet.create({
  top: {marginHorizontal: -CARD_PADDING, marginTop: -CARD_PADDING},
  bottom: {marginBottom: -CARD_PADDING, marginHorizontal: -CARD_PADDING},
});

export default AirmailStripe;
