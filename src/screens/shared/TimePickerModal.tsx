import {useTheme} from '@rneui/themed';
import React from 'react';
import ActionButton from '../../components/ActionButton';
import Sheet from '../../components/layout/Sheet';
import {useServices} from '../../context/ServicesContext';
import type {TimePickerProps} from '../../services/types';

const TimePickerModal: React.FC<
  Omit<TimePickerProps, 'colorScheme'>
> = props => {
  const {timePicker} = useServices();
  const {mode} = useTheme().theme;
  const picker = <timePicker.Component colorScheme={mode} {...props} />;

  if (timePicker.presentation === 'dialog') {
    return picker;
  }
  return (
    <Sheet title="Time" onClose={props.onClose}>
      {picker}
      <ActionButton title="Done" onPress={props.onClose} />
    </Sheet>
  );
};

export default TimePickerModal;
