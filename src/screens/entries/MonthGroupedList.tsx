import React, {useMemo} from 'react';
import SectionedList, {
  type SectionRowProps,
} from '../../components/lists/SectionedList';
import {formatPeriod} from '../../domain/dates';
import {groupByMonth} from '../../domain/entryQueries';
import type {Entry} from '../../domain/schemas';
import {formatCount} from '../../utils/text';

export interface EntryListProps<Item> {
  /** Newest first. */
  entries: Item[];
  /** What a section header counts. */
  noun: string;
  Row: React.ComponentType<SectionRowProps<Item>>;
}

const MonthGroupedList = <Item extends Entry>({
  entries,
  noun,
  Row,
  scrollResetKey,
}: EntryListProps<Item> & {scrollResetKey?: unknown}) => {
  const sections = useMemo(
    () =>
      groupByMonth(entries).map(group => ({
        title: formatPeriod(group.yearMonth),
        summary: formatCount(group.entries.length, noun),
        items: group.entries,
      })),
    [entries, noun],
  );
  return (
    <SectionedList
      sections={sections}
      Row={Row}
      scrollResetKey={scrollResetKey}
    />
  );
};

export default MonthGroupedList;
