import {Button, type ButtonProps} from '@rneui/themed';
import React from 'react';
import {StyleSheet} from 'react-native';
import type {ColorToken} from '../theme/colors';
import AppText from './AppText';
import Icon, {type IconName} from './Icon';

export interface ActionButtonProps extends Pick<
  ButtonProps,
  | 'type'
  | 'disabled'
  | 'iconPosition'
  | 'buttonStyle'
  | 'containerStyle'
  | 'aria-label'
> {
  title: string;
  icon?: IconName;
  isDestructive?: boolean;
  onPress: () => void;
}

const getTitleColor = ({
  type = 'solid',
  disabled,
  isDestructive,
}: ActionButtonProps): ColorToken => {
  if (disabled) {
    return 'textSecondary';
  }
  if (type === 'solid') {
    return 'onPrimary';
  }
  return isDestructive ? 'red' : 'link';
};

const ActionButton: React.FC<ActionButtonProps> = props => {
  const {title, icon, onPress, ...buttonProps} = props;
  const color = getTitleColor(props);
  return (
    <Button aria-label={title} onPress={() => onPress()} {...buttonProps}>
      {icon && <Icon name={icon} size={19} color={color} />}
      <AppText variant="button" color={color} style={styles.title}>
        {title}
      </AppText>
    </Button>
  );
};

const styles = StyleSheet.create({
  title: {flexShrink: 1, textAlign: 'center'},
});

export default ActionButton;
