import dayjs from 'dayjs';
import {clamp} from 'es-toolkit';
import React, {useMemo, useState} from 'react';
import {Calendar} from 'react-native-calendars';
import {
  buildYearMonth,
  formatPeriod,
  getCurrentYear,
  getDate,
  getMonthIndex,
  getYear,
  MIN_YEAR,
} from '../../domain/dates';
import {filterByPeriod} from '../../domain/entryQueries';
import type {Entry} from '../../domain/schemas';
import {TRANSPARENT} from '../../theme/colors';
import CalendarDay from './CalendarDay';
import CalendarHeader from './CalendarHeader';
import MonthPicker from './MonthPicker';
import WeekdayRow from './WeekdayRow';

// The library reads its theme only at mount, so it holds no theme colour.
const CALENDAR_THEME = {calendarBackground: TRANSPARENT, weekVerticalMargin: 1};

interface MonthCalendarProps {
  selectedDate: string;
  /** The days of these entries are marked. */
  entries?: Entry[];
  onSelect: (date: string) => void;
  onMonthChange?: (yearMonth: string) => void;
}

const MonthCalendar: React.FC<MonthCalendarProps> = ({
  selectedDate,
  entries,
  onSelect,
  onMonthChange,
}) => {
  const maxYear = getCurrentYear();
  const [isMonthPickerOpen, setIsMonthPickerOpen] = useState(false);
  const [yearMonth, setYearMonth] = useState(
    buildYearMonth(
      clamp(getYear(selectedDate), MIN_YEAR, maxYear),
      getMonthIndex(selectedDate),
    ),
  );

  const markedDates = useMemo(() => {
    const marks = Object.fromEntries(
      filterByPeriod(entries ?? [], yearMonth).map(({at}) => [
        getDate(at),
        {marked: true},
      ]),
    );
    return {...marks, [selectedDate]: {...marks[selectedDate], selected: true}};
  }, [entries, yearMonth, selectedDate]);

  const showMonth = (nextYearMonth: string) => {
    setIsMonthPickerOpen(false);
    if (nextYearMonth !== yearMonth) {
      setYearMonth(nextYearMonth);
      onMonthChange?.(nextYearMonth);
    }
  };

  if (isMonthPickerOpen) {
    return <MonthPicker yearMonth={yearMonth} onSelect={showMonth} />;
  }

  const firstDate = `${yearMonth}-01`;
  return (
    <>
      <CalendarHeader
        title={formatPeriod(yearMonth)}
        titleAction="choose a year and month"
        stepName="month"
        hasPrevious={yearMonth > `${MIN_YEAR}-01`}
        hasNext={yearMonth < `${maxYear}-12`}
        onStep={direction =>
          showMonth(dayjs(firstDate).add(direction, 'month').format('YYYY-MM'))
        }
        onTitlePress={() => setIsMonthPickerOpen(true)}
      />
      <Calendar
        hideExtraDays
        firstDay={1}
        initialDate={firstDate}
        markedDates={markedDates}
        theme={CALENDAR_THEME}
        customHeader={WeekdayRow}
        dayComponent={CalendarDay}
        onDayPress={day => onSelect(day.dateString)}
      />
    </>
  );
};

export default MonthCalendar;
