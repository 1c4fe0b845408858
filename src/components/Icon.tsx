import MaterialDesignIcons, {
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import {useTheme} from '@rneui/themed';
import React from 'react';
import type {StyleProp, TextStyle} from 'react-native';
import type {ColorToken} from '../theme/colors';

export type IconName = MaterialDesignIconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorToken;
  style?: StyleProp<TextStyle>;
}

const Icon: React.FC<IconProps> = ({
  name,
  size = 22,
  color = 'text',
  style,
}) => {
  const {colors} = useTheme().theme;
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={colors[color]}
      style={style}
    />
  );
};

export default Icon;
