import React from 'react';
import {StyleSheet} from 'react-native';
import type {ColorToken} from '../theme/colors';
import {MIN_TOUCH_SIZE} from '../theme/metrics';
import Icon, {type IconName} from './Icon';
import Touchable, {type TouchableProps} from './Touchable';

interface IconButtonProps extends TouchableProps {
  icon: IconName;
  label: string;
  color?: ColorToken;
}

const IconButton: React.FC<IconButtonProps> = ({
  icon,
  label,
  color,
  style,
  ...touchableProps
}) => (
  <Touchable
    aria-label={label}
    style={[styles.button, style]}
    {...touchableProps}>
    <Icon name={icon} size={23} color={color} />
  </Touchable>
);

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    height: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    width: MIN_TOUCH_SIZE,
  },
});

export default IconButton;
