import React from 'react';
import {useSheet} from '../../components/layout/useSheet';
import IconRow from '../../components/lists/IconRow';
import {useAppDispatch} from '../../hooks/store';
import {changeReminderTime} from '../../store/reminderThunks';
import TimePickerModal from '../shared/TimePickerModal';

interface ReminderTimeRowProps {
  time: string;
}

const ReminderTimeRow: React.FC<ReminderTimeRowProps> = ({time}) => {
  const dispatch = useAppDispatch();
  const picker = useSheet();
  return (
    <>
      <IconRow
        icon="clock-outline"
        title="Time"
        value={time}
        onPress={picker.open}
      />
      {picker.isOpen && (
        <TimePickerModal
          time={time}
          onChange={value => dispatch(changeReminderTime(value))}
          onClose={picker.close}
        />
      )}
    </>
  );
};

export default ReminderTimeRow;
