import React from 'react';
import {useController, type FieldValues} from 'react-hook-form';
import {buildOptions} from '../options';
import Select from './Select';
import type {FieldProps} from './types';

const EnumField = <Values extends FieldValues>({
  control,
  name,
  label,
  values,
}: FieldProps<Values, string> & {values: readonly string[]}) => {
  const {field} = useController({control, name});
  return (
    <Select
      label={label}
      options={buildOptions(values)}
      value={field.value}
      onChange={field.onChange}
    />
  );
};

export default EnumField;
