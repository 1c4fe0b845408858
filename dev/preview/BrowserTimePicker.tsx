import React from 'react';
import type {TimePickerProps} from '../../src/services/types';

const BrowserTimePicker: React.FC<TimePickerProps> = ({
  time,
  colorScheme,
  onChange,
}) => (
  <input
    type="time"
    aria-label="Hour and minute"
    className="time-picker"
    style={{colorScheme}}
    defaultValue={time}
    onChange={({target}) => target.value && onChange(target.value)}
  />
);

export default BrowserTimePicker;
