import React from 'react';
import {useController} from 'react-hook-form';
import {StyleSheet} from 'react-native';
import AppText from '../../components/AppText';
import LabelledInput from '../../components/forms/LabelledInput';
import Icon from '../../components/Icon';
import IconButton from '../../components/IconButton';
import Touchable from '../../components/Touchable';
import {
  toggleTemperatureSign,
  toggleTemperatureUnit,
} from '../../domain/forms/temperatureInput';
import {formatUnit} from '../../domain/temperature';
import {MIN_TOUCH_SIZE} from '../../theme/metrics';
import type {OccasionFieldProps} from './types';

const TemperatureField: React.FC<OccasionFieldProps> = ({control}) => {
  const {field, fieldState} = useController({control, name: 'temperatureC'});
  const input = field.value;
  const inputInOtherUnit = toggleTemperatureUnit(input);

  return (
    <LabelledInput
      ref={field.ref}
      label="Temperature"
      value={input.text}
      error={fieldState.error}
      keyboardType="decimal-pad"
      inputStyle={styles.input}
      leftIcon={
        // The decimal pad has no minus key.
        <IconButton
          icon="plus-minus-variant"
          label="Change sign"
          color="textSecondary"
          onPress={() => field.onChange(toggleTemperatureSign(input))}
        />
      }
      rightIcon={
        <Touchable
          aria-label={`${formatUnit(input.unit)}, switch to ${formatUnit(inputInOtherUnit.unit)}`}
          style={styles.unitButton}
          onPress={() => field.onChange(inputInOtherUnit)}>
          <AppText variant="button" color="link">
            {formatUnit(input.unit)}
          </AppText>
          <Icon name="unfold-more-horizontal" size={16} color="textSecondary" />
        </Touchable>
      }
      onChangeText={text => field.onChange({text, unit: input.unit})}
    />
  );
};

const styles = StyleSheet.create({
  input: {paddingHorizontal: 0},
  unitButton: {
    alignItems: 'center',
    flexDirection: 'row',
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    paddingHorizontal: 6,
  },
});

export default TemperatureField;
