import React from 'react';
import {TextInput} from 'react-native';
import type {TimePickerProps} from '../src/services/types';

const FakeTimePicker: React.FC<TimePickerProps> = ({time, onChange}) => (
  <TextInput
    aria-label="Hour and minute"
    value={time}
    onChangeText={onChange}
  />
);

export default FakeTimePicker;
