import {Card} from '@rneui/themed';
import React, {useMemo} from 'react';
import {StyleSheet} from 'react-native';
import AppText from '../../components/AppText';
import MonthCalendar from '../../components/calendar/MonthCalendar';
import SectionedList from '../../components/lists/SectionedList';
import {formatDate, getDate} from '../../domain/dates';
import {filterByPeriod} from '../../domain/entryQueries';
import type {Entry} from '../../domain/schemas';
import {formatCount} from '../../utils/text';
import type {EntryListProps} from './MonthGroupedList';

interface EntryCalendarProps<Item> extends EntryListProps<Item> {
  selectedDate: string;
  onSelect: (date: string) => void;
}

const EntryCalendar = <Item extends Entry>({
  entries,
  noun,
  Row,
  selectedDate,
  onSelect,
}: EntryCalendarProps<Item>) => {
  const items = useMemo(
    () => filterByPeriod(entries, selectedDate),
    [entries, selectedDate],
  );
  const section = {
    title: formatDate(selectedDate, 'dddd D MMMM'),
    summary: formatCount(items.length, noun),
    items,
  };

  const handleMonthChange = (yearMonth: string) => {
    const earliestEntry = filterByPeriod(entries, yearMonth).at(-1);
    onSelect(earliestEntry ? getDate(earliestEntry.at) : `${yearMonth}-01`);
  };

  return (
    <SectionedList
      sections={[section]}
      Row={Row}
      header={
        <Card containerStyle={styles.card} wrapperStyle={styles.calendar}>
          <MonthCalendar
            entries={entries}
            selectedDate={selectedDate}
            onSelect={onSelect}
            onMonthChange={handleMonthChange}
          />
        </Card>
      }
      footer={
        items.length === 0 ? (
          <AppText color="textSecondary">
            Nothing on this day. Tap + to add to it.
          </AppText>
        ) : undefined
      }
    />
  );
};

const styles = StyleSheet.create({
  card: {marginVertical: 8, paddingHorizontal: 2, paddingVertical: 8},
  calendar: {gap: 0},
});

export default EntryCalendar;
