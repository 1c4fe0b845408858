import React from 'react';
import {useController, type FieldValues} from 'react-hook-form';
import {StyleSheet, View} from 'react-native';
import ActionButton from '../../components/ActionButton';
import MonthCalendar from '../../components/calendar/MonthCalendar';
import FieldButton from '../../components/forms/FieldButton';
import FieldFrame from '../../components/forms/FieldFrame';
import type {FieldBinding} from '../../components/forms/types';
import Columns from '../../components/layout/Columns';
import Sheet from '../../components/layout/Sheet';
import {useSheet} from '../../components/layout/useSheet';
import {
  buildDateTime,
  formatDate,
  getCurrentDate,
  getDate,
  getTime,
} from '../../domain/dates';
import TimePickerModal from '../shared/TimePickerModal';

const DateTimeField = <Values extends FieldValues>(
  binding: FieldBinding<Values, string>,
) => {
  const {field} = useController(binding);
  const datePicker = useSheet();
  const timePicker = useSheet();
  const date = getDate(field.value);
  const time = getTime(field.value);

  // An unchanged value keeps the UTC offset that it was written with.
  const setDateTime = (nextDate: string, nextTime: string) => {
    if (nextDate !== date || nextTime !== time) {
      field.onChange(buildDateTime(nextDate, nextTime));
    }
  };

  const handleDateSelect = (selectedDate: string) => {
    setDateTime(selectedDate, time);
    datePicker.close();
  };

  return (
    <View>
      <Columns>
        <FieldFrame label="Date">
          <FieldButton
            label="Date"
            icon="calendar-blank-outline"
            text={formatDate(date)}
            onPress={datePicker.open}
          />
        </FieldFrame>
        <FieldFrame label="Time">
          <FieldButton
            label="Time"
            icon="clock-outline"
            text={time}
            onPress={timePicker.open}
          />
        </FieldFrame>
      </Columns>
      {datePicker.isOpen && (
        <Sheet title="Date" onClose={datePicker.close}>
          <View style={styles.calendar}>
            <MonthCalendar selectedDate={date} onSelect={handleDateSelect} />
          </View>
          <ActionButton
            type="outline"
            title="Today"
            onPress={() => handleDateSelect(getCurrentDate())}
          />
        </Sheet>
      )}
      {timePicker.isOpen && (
        <TimePickerModal
          time={time}
          onChange={selectedTime => setDateTime(date, selectedTime)}
          onClose={timePicker.close}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  // minHeight fits six week rows, so the arrows keep their position in every month.
  calendar: {marginHorizontal: -10, minHeight: 350},
});

export default DateTimeField;
