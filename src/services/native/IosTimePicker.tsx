import DateTimePicker from '@react-native-community/datetimepicker';
import React from 'react';
import {StyleSheet} from 'react-native';
import type {TimePickerProps} from '../types';
import {createDateAtTime, formatTimeOfDay} from './timeOfDay';

// UIDatePicker takes its hour cycle from the locale; is24Hour is Android-only.
const LOCALE_WITH_24_HOUR_CLOCK = 'en-GB';

const IosTimePicker: React.FC<TimePickerProps> = ({
  time,
  colorScheme,
  onChange,
}) => (
  <DateTimePicker
    mode="time"
    display="spinner"
    locale={LOCALE_WITH_24_HOUR_CLOCK}
    themeVariant={colorScheme}
    value={createDateAtTime(time)}
    onValueChange={(_event, date) => onChange(formatTimeOfDay(date))}
    style={styles.picker}
  />
);

const styles = StyleSheet.create({
  picker: {alignSelf: 'center'},
});

export default IosTimePicker;
