import {makeStyles} from '@rneui/themed';
import React from 'react';
import {View} from 'react-native';
import {TRANSPARENT} from '../theme/colors';
import {CONTROL_HEIGHT, CONTROL_RADIUS, SHADOWS} from '../theme/metrics';
import AppText from './AppText';
import type {ChoiceProps} from './options';
import Touchable from './Touchable';

interface SegmentedControlProps<Value> extends ChoiceProps<Value> {
  /** Yoga gives a row with growing children all the available width. */
  isFullWidth?: boolean;
}

const SegmentedControl = <Value extends string>({
  label,
  options,
  value,
  isFullWidth,
  onChange,
}: SegmentedControlProps<Value>) => {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            style={[styles.target, isFullWidth && styles.growing]}
            onPress={() => onChange(option.value)}>
            <View style={[styles.segment, isSelected && styles.selected]}>
              <AppText
                variant={isSelected ? 'button' : 'body'}
                color={isSelected ? 'text' : 'textSecondary'}>
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
};

const useStyles = makeStyles(({colors}) => ({
  track: {
    backgroundColor: colors.surfaceVariant,
    borderRadius: CONTROL_RADIUS,
    flexDirection: 'row',
    flexWrap: 'wrap',
  },
  target: {minWidth: 56, padding: 3},
  growing: {flexGrow: 1},
  segment: {
    alignItems: 'center',
    borderColor: TRANSPARENT,
    borderRadius: CONTROL_RADIUS - 2,
    borderWidth: 1,
    justifyContent: 'center',
    minHeight: CONTROL_HEIGHT - 6,
    paddingHorizontal: 8,
  },
  selected: {
    backgroundColor: colors.surface,
    borderColor: colors.outline,
    boxShadow: SHADOWS.card,
  },
}));

export default SegmentedControl;
