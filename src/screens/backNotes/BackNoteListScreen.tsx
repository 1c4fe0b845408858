import React from 'react';
import ActionButton from '../../components/ActionButton';
import EnumFilterChip from '../../components/lists/EnumFilterChip';
import {filterBackNotes} from '../../domain/entryQueries';
import {BACK_NOTE_TYPES} from '../../domain/enums';
import {useAppSelector} from '../../hooks/store';
import type {RootScreenProps} from '../../navigation/types';
import {selectSortedBackNotes} from '../../store/selectors';
import EntryListLayout from '../entries/EntryListLayout';
import {useEntryFilter} from '../entries/useEntryFilter';
import EmptyScreen from '../shared/EmptyScreen';
import BackNoteRow from './BackNoteRow';

const BackNoteListScreen: React.FC<RootScreenProps<'BackNoteList'>> = ({
  navigation,
  route,
}) => {
  const backNotes = useAppSelector(selectSortedBackNotes);
  const {filter, results, updateFilter, clearFilter} = useEntryFilter(
    backNotes,
    filterBackNotes,
    route.params,
  );

  const handleAdd = (date?: string) =>
    navigation.navigate('BackNoteForm', {postcardId: filter.postcardId, date});

  if (backNotes.length === 0) {
    return (
      <EmptyScreen
        screenTitle="Back Notes"
        icon="fountain-pen-tip"
        title="No back notes yet"
        message="Turn a card over and note what is there: a message, a stamp, a postmark.">
        <ActionButton icon="plus" title="Add back note" onPress={handleAdd} />
      </EmptyScreen>
    );
  }

  return (
    <EntryListLayout
      title="Back Notes"
      noun="note"
      addLabel="Add back note"
      searchPlaceholder="Postcard or note"
      entries={results}
      Row={BackNoteRow}
      filter={filter}
      filterChip={
        <EnumFilterChip
          label="Type"
          values={BACK_NOTE_TYPES}
          value={filter.type}
          onChange={type => updateFilter({type})}
        />
      }
      onFilterChange={updateFilter}
      onClearFilter={clearFilter}
      onAdd={handleAdd}
    />
  );
};

export default BackNoteListScreen;
