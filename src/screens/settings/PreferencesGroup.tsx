import React from 'react';
import IconRow from '../../components/lists/IconRow';
import RowGroup from '../../components/lists/RowGroup';
import {buildOptions} from '../../components/options';
import SegmentedControl from '../../components/SegmentedControl';
import {COLOR_SCHEMES, TEMPERATURE_UNITS} from '../../domain/enums';
import {formatUnit} from '../../domain/temperature';
import {useAppDispatch, useAppSelector} from '../../hooks/store';
import {settingsUpdated} from '../../store/drawerSlice';
import {selectColorScheme, selectSettings} from '../../store/selectors';
import ReminderRow from './ReminderRow';
import ReminderTimeRow from './ReminderTimeRow';

const PreferencesGroup: React.FC = () => {
  const dispatch = useAppDispatch();
  const settings = useAppSelector(selectSettings);
  const selectedColorScheme = useAppSelector(selectColorScheme);

  return (
    <RowGroup title="Reminder and display">
      <ReminderRow isOn={settings.reminderOn} />
      {settings.reminderOn && <ReminderTimeRow time={settings.reminderTime} />}
      <IconRow icon="thermometer" title="Temperature">
        <SegmentedControl
          label="Temperature"
          options={buildOptions(TEMPERATURE_UNITS, formatUnit)}
          value={settings.tempUnit}
          onChange={tempUnit => dispatch(settingsUpdated({tempUnit}))}
        />
      </IconRow>
      <IconRow icon="theme-light-dark" title="Appearance">
        <SegmentedControl
          label="Appearance"
          options={buildOptions(COLOR_SCHEMES)}
          value={selectedColorScheme}
          onChange={colorScheme => dispatch(settingsUpdated({colorScheme}))}
        />
      </IconRow>
    </RowGroup>
  );
};

export default PreferencesGroup;
