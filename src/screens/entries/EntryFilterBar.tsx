import React from 'react';
import Chip from '../../components/Chip';
import {useSheet} from '../../components/layout/useSheet';
import FilterBar from '../../components/lists/FilterBar';
import RemovableFilterChip from '../../components/lists/RemovableFilterChip';
import {formatPeriod} from '../../domain/dates';
import type {EntryFilter} from '../../domain/entryQueries';
import {useAppSelector} from '../../hooks/store';
import {selectPostcardById} from '../../store/selectors';
import PostcardPickerSheet from './PostcardPickerSheet';

interface EntryFilterBarProps {
  filter: EntryFilter;
  onChange: (changes: EntryFilter) => void;
  children: React.ReactNode;
}

const EntryFilterBar: React.FC<EntryFilterBarProps> = ({
  filter,
  onChange,
  children,
}) => {
  const postcard = useAppSelector(state =>
    selectPostcardById(state, filter.postcardId),
  );
  const picker = useSheet();

  return (
    <>
      <FilterBar
        favouritesOnly={filter.favouritesOnly}
        onFavouritesOnlyChange={favouritesOnly => onChange({favouritesOnly})}>
        {filter.period && (
          <RemovableFilterChip
            label={formatPeriod(filter.period)}
            onRemove={() => onChange({period: undefined})}
          />
        )}
        {children}
        {filter.postcardId ? (
          <RemovableFilterChip
            label={postcard?.name ?? 'Postcard'}
            onRemove={() => onChange({postcardId: undefined})}
          />
        ) : (
          <Chip
            label="Postcard"
            trailingIcon="chevron-down"
            onPress={picker.open}
          />
        )}
      </FilterBar>
      {picker.isOpen && (
        <PostcardPickerSheet
          onSelect={({id}) => onChange({postcardId: id})}
          onClose={picker.close}
        />
      )}
    </>
  );
};

export default EntryFilterBar;
