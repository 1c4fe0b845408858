import React from 'react';
import {useController, type FieldValues} from 'react-hook-form';
import LabelledInput, {type InputOptions} from './LabelledInput';
import type {FieldProps} from './types';

const TextField = <Values extends FieldValues>({
  control,
  name,
  ...inputProps
}: FieldProps<Values, string> & InputOptions) => {
  const {field, fieldState} = useController({control, name});
  return (
    <LabelledInput
      ref={field.ref}
      value={field.value}
      error={fieldState.error}
      onChangeText={field.onChange}
      {...inputProps}
    />
  );
};

export default TextField;
