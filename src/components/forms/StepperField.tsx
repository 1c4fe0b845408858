import {clamp} from 'es-toolkit';
import React from 'react';
import {useController, type FieldValues} from 'react-hook-form';
import {StyleSheet} from 'react-native';
import {parseDecimal} from '../../utils/numbers';
import IconButton from '../IconButton';
import TextField from './TextField';
import type {FieldProps} from './types';

const StepperField = <Values extends FieldValues>({
  max,
  ...fieldProps
}: FieldProps<Values, string> & {max: number}) => {
  const {field} = useController(fieldProps);
  const count = Math.round(parseDecimal(field.value)) || 0;
  const noun = fieldProps.label.toLowerCase();

  const addToCount = (step: number) =>
    field.onChange(String(clamp(count + step, 0, max)));

  return (
    <TextField
      {...fieldProps}
      selectTextOnFocus
      keyboardType="number-pad"
      inputStyle={styles.input}
      leftIcon={
        <IconButton
          icon="minus"
          label={`Decrease ${noun}`}
          color="textSecondary"
          disabled={count <= 0}
          onPress={() => addToCount(-1)}
        />
      }
      rightIcon={
        <IconButton
          icon="plus"
          label={`Increase ${noun}`}
          color="textSecondary"
          disabled={count >= max}
          onPress={() => addToCount(1)}
        />
      }
    />
  );
};

const styles = StyleSheet.create({
  input: {paddingHorizontal: 0, textAlign: 'center'},
});

export default StepperField;
