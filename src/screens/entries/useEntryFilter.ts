import {useMemo, useState} from 'react';
import type {EntryFilter} from '../../domain/entryQueries';
import type {PostcardIndex} from '../../domain/records';
import {useAppSelector} from '../../hooks/store';
import {selectPostcardIndex} from '../../store/selectors';

export const useEntryFilter = <Item, Filter extends EntryFilter>(
  entries: Item[],
  applyFilter: (
    entries: Item[],
    postcardIndex: PostcardIndex,
    filter: Partial<Filter>,
  ) => Item[],
  initialFilter: Filter | undefined,
) => {
  const postcardIndex = useAppSelector(selectPostcardIndex);
  const [filter, setFilter] = useState<Partial<Filter>>(initialFilter ?? {});
  const results = useMemo(
    () => applyFilter(entries, postcardIndex, filter),
    [applyFilter, entries, postcardIndex, filter],
  );

  return {
    filter,
    results,
    updateFilter: (changes: Partial<Filter>) =>
      setFilter({...filter, ...changes}),
    clearFilter: () => setFilter({}),
  };
};
