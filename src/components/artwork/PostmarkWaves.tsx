import {useTheme} from '@rneui/themed';
import React from 'react';
import {View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import type {ColorToken} from '../../theme/colors';

const WAVES_PATH = [4, 12, 20, 28]
  .map(y => `M1 ${y}q6 -5 12 0t12 0t12 0t12 0`)
  .join('');

interface PostmarkWavesProps {
  color?: ColorToken;
}

const PostmarkWaves: React.FC<PostmarkWavesProps> = ({color = 'red'}) => {
  const {colors} = useTheme().theme;
  return (
    <View aria-hidden>
      <Svg width={50} height={32}>
        <Path
          d={WAVES_PATH}
          fill="none"
          stroke={colors[color]}
          strokeLinecap="round"
          strokeWidth={1.4}
        />
      </Svg>
    </View>
  );
};

export default PostmarkWaves;
