import React from 'react';
import ActionButton from '../../components/ActionButton';
import EnumFilterChip from '../../components/lists/EnumFilterChip';
import {filterOccasions} from '../../domain/entryQueries';
import {OCCASION_STATES} from '../../domain/enums';
import {useAppSelector} from '../../hooks/store';
import type {RootScreenProps} from '../../navigation/types';
import {selectSortedOccasions} from '../../store/selectors';
import EntryListLayout from '../entries/EntryListLayout';
import {useEntryFilter} from '../entries/useEntryFilter';
import EmptyScreen from '../shared/EmptyScreen';
import OccasionRow from './OccasionRow';

const OccasionListScreen: React.FC<RootScreenProps<'OccasionList'>> = ({
  navigation,
  route,
}) => {
  const occasions = useAppSelector(selectSortedOccasions);
  const {filter, results, updateFilter, clearFilter} = useEntryFilter(
    occasions,
    filterOccasions,
    route.params,
  );

  const handleAdd = (date?: string) =>
    navigation.navigate('OccasionForm', {postcardId: filter.postcardId, date});

  if (occasions.length === 0) {
    return (
      <EmptyScreen
        screenTitle="Occasions"
        icon="calendar-blank-outline"
        title="No occasions yet"
        message="Note the days when you send a card, receive one or take one out to look at.">
        <ActionButton icon="plus" title="Log occasion" onPress={handleAdd} />
      </EmptyScreen>
    );
  }

  return (
    <EntryListLayout
      title="Occasions"
      noun="occasion"
      addLabel="Log occasion"
      searchPlaceholder="Postcard, place or note"
      entries={results}
      Row={OccasionRow}
      filter={filter}
      filterChip={
        <EnumFilterChip
          label="State"
          values={OCCASION_STATES}
          value={filter.state}
          onChange={state => updateFilter({state})}
        />
      }
      onFilterChange={updateFilter}
      onClearFilter={clearFilter}
      onAdd={handleAdd}
    />
  );
};

export default OccasionListScreen;
