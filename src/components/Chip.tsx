import {makeStyles} from '@rneui/themed';
import React from 'react';
import {View} from 'react-native';
import {MIN_TOUCH_SIZE} from '../theme/metrics';
import AppText from './AppText';
import Icon, {type IconName} from './Icon';
import Touchable, {type TouchableProps} from './Touchable';

interface ChipProps extends TouchableProps {
  label: string;
  icon?: IconName;
  trailingIcon?: IconName;
  isSelected?: boolean;
}

const Chip: React.FC<ChipProps> = ({
  label,
  icon,
  trailingIcon,
  isSelected = false,
  role = 'button',
  ...touchableProps
}) => {
  const styles = useStyles();
  const color = isSelected ? 'onPrimary' : 'text';
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : isSelected}
      style={styles.target}
      {...touchableProps}>
      <View style={[styles.chip, isSelected && styles.selected]}>
        {icon && <Icon name={icon} size={17} color={color} />}
        <AppText
          variant="chip"
          color={color}
          numberOfLines={1}
          style={styles.label}>
          {label}
        </AppText>
        {trailingIcon && <Icon name={trailingIcon} size={17} color={color} />}
      </View>
    </Touchable>
  );
};

const useStyles = makeStyles(({colors}) => ({
  target: {
    justifyContent: 'center',
    maxWidth: '100%',
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    paddingVertical: 4,
  },
  chip: {
    alignItems: 'center',
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderRadius: 999,
    borderWidth: 1,
    flexDirection: 'row',
    gap: 5,
    paddingHorizontal: 12,
    paddingVertical: 7,
  },
  selected: {backgroundColor: colors.primary, borderColor: colors.primary},
  label: {flexShrink: 1},
}));

export default Chip;
