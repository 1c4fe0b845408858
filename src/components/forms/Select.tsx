import React from 'react';
import {Platform} from 'react-native';
import type {ChoiceProps} from '../options';
import DropdownSelect from './DropdownSelect';
import FieldFrame from './FieldFrame';
import WheelSelect from './WheelSelect';

interface SelectProps extends ChoiceProps<string> {
  hint?: string;
}

// The iOS picker is a 216-point wheel, so it opens in a sheet.
const Select: React.FC<SelectProps> = ({hint, ...choiceProps}) => (
  <FieldFrame label={choiceProps.label} hint={hint}>
    {Platform.OS === 'ios' ? (
      <WheelSelect {...choiceProps} />
    ) : (
      <DropdownSelect {...choiceProps} />
    )}
  </FieldFrame>
);

export default Select;
