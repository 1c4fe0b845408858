import {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import React, {useEffect, useEffectEvent} from 'react';
import type {TimePickerProps} from '../types';
import {createDateAtTime, formatTimeOfDay} from './timeOfDay';

const AndroidTimePicker: React.FC<TimePickerProps> = ({
  time,
  onChange,
  onClose,
}) => {
  const handleClose = useEffectEvent(() => onClose());

  const handleConfirm = useEffectEvent((date: Date) => {
    onChange(formatTimeOfDay(date));
    onClose();
  });

  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode: 'time',
      is24Hour: true,
      value: createDateAtTime(time),
      onValueChange: (_event, date) => handleConfirm(date),
      onDismiss: () => handleClose(),
      onError: () => handleClose(),
    }),
  );

  // Runs once: a second open call resets the selection in the visible dialog.
  useEffect(() => {
    openDialog();
    return () => {
      DateTimePickerAndroid.dismiss('time');
    };
  }, []);

  return null;
};

export default AndroidTimePicker;
