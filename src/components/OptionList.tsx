import React from 'react';
import {StyleSheet, View} from 'react-native';
import {CONTROL_HEIGHT} from '../theme/metrics';
import AppText from './AppText';
import Icon from './Icon';
import type {ChoiceProps} from './options';
import Touchable from './Touchable';

const OptionList = <Value,>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>) => (
  <View role="radiogroup" aria-label={label}>
    {options.map(option => {
      const isSelected = option.value === value;
      return (
        <Touchable
          key={option.label}
          role="radio"
          aria-label={option.label}
          aria-checked={isSelected}
          style={styles.option}
          onPress={() => onChange(option.value)}>
          <Icon
            name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
            color={isSelected ? 'link' : 'outline'}
          />
          <AppText variant="input" style={styles.label}>
            {option.label}
          </AppText>
        </Touchable>
      );
    })}
  </View>
);

const styles = StyleSheet.create({
  option: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: 12,
    minHeight: CONTROL_HEIGHT,
  },
  label: {flex: 1},
});

export default OptionList;
