import {useTheme} from '@rneui/themed';
import React, {useState} from 'react';
import {StyleSheet, Switch, View} from 'react-native';
import ActionButton from '../../components/ActionButton';
import ErrorMessage from '../../components/ErrorMessage';
import IconRow from '../../components/lists/IconRow';
import {useServices} from '../../context/ServicesContext';
import {useAppDispatch, useAppSelector} from '../../hooks/store';
import {disableReminder, enableReminder} from '../../store/reminderThunks';
import {selectStatus} from '../../store/selectors';
import type {ReminderError} from '../../store/statusSlice';

const TITLE = 'Morning reminder';

const ERROR_MESSAGES: Record<ReminderError, string> = {
  permissionDenied:
    'Notifications are off for Deckle. Allow them in the system settings, then turn the reminder on.',
  schedulingFailed:
    'The reminder could not be set, so it is off. Try turning it on again.',
  cancellingFailed: 'The reminder could not be turned off. Try again.',
};

interface ReminderRowProps {
  isOn: boolean;
}

const ReminderRow: React.FC<ReminderRowProps> = ({isOn}) => {
  const dispatch = useAppDispatch();
  const {colors} = useTheme().theme;
  const {systemUi} = useServices();
  const {reminderError} = useAppSelector(selectStatus);
  // Holds the switch in its new position while the permission prompt is open.
  const [pendingValue, setPendingValue] = useState<boolean | null>(null);

  const handleChange = async (value: boolean) => {
    setPendingValue(value);
    await dispatch(value ? enableReminder() : disableReminder());
    setPendingValue(null);
  };

  return (
    <>
      <IconRow icon="bell-outline" title={TITLE}>
        <Switch
          accessibilityLabel={TITLE}
          value={pendingValue ?? isOn}
          hitSlop={10}
          ios_backgroundColor={colors.outline}
          thumbColor={colors.onPrimary}
          trackColor={{false: colors.outline, true: colors.primary}}
          onValueChange={handleChange}
        />
      </IconRow>
      {reminderError && (
        <View style={styles.error}>
          <ErrorMessage message={ERROR_MESSAGES[reminderError]} />
          {reminderError === 'permissionDenied' && (
            <ActionButton
              type="outline"
              title="Open system settings"
              onPress={() => systemUi.openSettings()}
            />
          )}
        </View>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  error: {gap: 10, paddingBottom: 14},
});

export default ReminderRow;
