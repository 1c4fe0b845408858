import React, {useState} from 'react';
import IconButton from '../../components/IconButton';
import AddButton from '../../components/layout/AddButton';
import ScreenHeader from '../../components/layout/ScreenHeader';
import ListControls from '../../components/lists/ListControls';
import NoMatches from '../../components/lists/NoMatches';
import ResultCount from '../../components/lists/ResultCount';
import SearchField from '../../components/lists/SearchField';
import {getCurrentDate, getDate} from '../../domain/dates';
import type {EntryFilter} from '../../domain/entryQueries';
import type {Entry} from '../../domain/schemas';
import {useRootNavigation} from '../../hooks/useRootNavigation';
import {formatCount} from '../../utils/text';
import AppScreen from '../shared/AppScreen';
import EntryCalendar from './EntryCalendar';
import EntryFilterBar from './EntryFilterBar';
import MonthGroupedList, {type EntryListProps} from './MonthGroupedList';

interface EntryListLayoutProps<Item> extends EntryListProps<Item> {
  title: string;
  addLabel: string;
  searchPlaceholder: string;
  filter: EntryFilter;
  /** The filter that only this kind of entry has. */
  filterChip: React.ReactNode;
  onFilterChange: (changes: EntryFilter) => void;
  onClearFilter: () => void;
  /** date is the selected day of the calendar view. */
  onAdd: (date?: string) => void;
}

const EntryListLayout = <Item extends Entry>({
  title,
  addLabel,
  searchPlaceholder,
  filter,
  filterChip,
  onFilterChange,
  onClearFilter,
  onAdd,
  ...listProps
}: EntryListLayoutProps<Item>) => {
  const navigation = useRootNavigation();
  // Undefined in the list view.
  const [selectedDate, setSelectedDate] = useState<string>();
  const [latestEntry] = listProps.entries;
  const isFiltered = Object.values(filter).some(Boolean);

  const handleShowCalendar = () => {
    setSelectedDate(
      filter.period && latestEntry ? getDate(latestEntry.at) : getCurrentDate(),
    );
    // The calendar view has no search field, and chooses its own period.
    onFilterChange({query: undefined, period: undefined});
  };

  return (
    <AppScreen
      header={
        <ScreenHeader title={title} onBack={navigation.goBack}>
          {selectedDate ? (
            <IconButton
              icon="view-agenda-outline"
              label="Show as list"
              onPress={() => setSelectedDate(undefined)}
            />
          ) : (
            <IconButton
              icon="calendar-month-outline"
              label="Show calendar"
              onPress={handleShowCalendar}
            />
          )}
        </ScreenHeader>
      }
      overlay={
        <AddButton label={addLabel} onPress={() => onAdd(selectedDate)} />
      }>
      <ListControls>
        {!selectedDate && (
          <SearchField
            placeholder={searchPlaceholder}
            value={filter.query}
            onChange={query => onFilterChange({query})}
          />
        )}
        <EntryFilterBar filter={filter} onChange={onFilterChange}>
          {filterChip}
        </EntryFilterBar>
        {!selectedDate && isFiltered && (
          <ResultCount
            text={`${formatCount(listProps.entries.length, listProps.noun)} found`}
          />
        )}
      </ListControls>
      {selectedDate && (
        <EntryCalendar
          {...listProps}
          selectedDate={selectedDate}
          onSelect={setSelectedDate}
        />
      )}
      {!selectedDate &&
        (latestEntry ? (
          <MonthGroupedList {...listProps} scrollResetKey={filter} />
        ) : (
          <NoMatches onClear={onClearFilter} />
        ))}
    </AppScreen>
  );
};

export default EntryListLayout;
