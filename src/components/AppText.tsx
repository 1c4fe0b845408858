import {useTheme} from '@rneui/themed';
import React from 'react';
import {Text, type TextProps} from 'react-native';
import type {ColorToken} from '../theme/colors';
import {TYPOGRAPHY, type TextVariant} from '../theme/typography';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorToken;
}

const AppText: React.FC<AppTextProps> = ({
  variant = 'body',
  color = 'text',
  style,
  ...textProps
}) => {
  const {colors} = useTheme().theme;
  return (
    <Text
      style={[TYPOGRAPHY[variant], {color: colors[color]}, style]}
      {...textProps}
    />
  );
};

export default AppText;
