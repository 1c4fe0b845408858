import {makeStyles} from '@rneui/themed';
import React from 'react';
import {View} from 'react-native';
import type {DateData} from 'react-native-calendars';
import {formatDate} from '../../domain/dates';
import {MIN_TOUCH_SIZE} from '../../theme/metrics';
import {buildAccessibilityLabel} from '../accessibilityLabel';
import AppText from '../AppText';
import Touchable from '../Touchable';

interface CalendarDayProps {
  date?: DateData;
  state?: string;
  marking?: {selected?: boolean; marked?: boolean};
  onPress?: (date?: DateData) => void;
}

const CalendarDay: React.FC<CalendarDayProps> = ({
  date,
  state,
  marking,
  onPress,
}) => {
  const styles = useStyles();
  if (!date) {
    return null;
  }
  const {selected = false, marked = false} = marking ?? {};
  const isToday = state === 'today';

  return (
    <Touchable
      role="radio"
      aria-checked={selected}
      aria-label={buildAccessibilityLabel(
        formatDate(date.dateString, 'D MMMM YYYY'),
        isToday && 'today',
        marked && 'has entries',
      )}
      style={styles.target}
      onPress={() => onPress?.(date)}>
      <View
        style={[
          styles.day,
          isToday && styles.today,
          selected && styles.selected,
        ]}>
        <AppText
          color={selected ? 'onPrimary' : 'text'}
          maxFontSizeMultiplier={1.5}>
          {date.day}
        </AppText>
        {marked && (
          <View style={[styles.dot, selected && styles.selectedDot]} />
        )}
      </View>
    </Touchable>
  );
};

const useStyles = makeStyles(({colors}) => ({
  target: {
    alignItems: 'center',
    alignSelf: 'stretch',
    justifyContent: 'center',
    minHeight: MIN_TOUCH_SIZE,
  },
  day: {
    alignItems: 'center',
    aspectRatio: 1,
    borderRadius: 999,
    justifyContent: 'center',
    width: 40,
  },
  today: {borderColor: colors.outline, borderWidth: 1},
  selected: {backgroundColor: colors.primary, borderColor: colors.primary},
  dot: {
    backgroundColor: colors.red,
    borderRadius: 3,
    bottom: 4,
    height: 5,
    position: 'absolute',
    width: 5,
  },
  selectedDot: {backgroundColor: colors.onPrimary},
}));

export default CalendarDay;
