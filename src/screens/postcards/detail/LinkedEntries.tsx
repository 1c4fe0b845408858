import {countBy} from 'es-toolkit';
import React, {useMemo} from 'react';
import {View} from 'react-native';
import ActionButton from '../../../components/ActionButton';
import SectionHeader from '../../../components/layout/SectionHeader';
import CardSegment from '../../../components/lists/CardSegment';
import {sortNewestFirst} from '../../../domain/entryQueries';
import type {Entry} from '../../../domain/schemas';
import {formatInteger} from '../../../utils/numbers';
import {joinParts} from '../../../utils/text';

const MAX_ROW_COUNT = 3;

interface LinkedEntriesProps<Item> {
  title: string;
  postcardId: string;
  allEntries: Item[];
  /** The categories that the entries are counted by, in display order. */
  categories: readonly string[];
  getCategory: (entry: Item) => string;
  renderEntry: (entry: Item) => React.ReactElement;
  onSeeAll: () => void;
}

const LinkedEntries = <Item extends Entry>({
  title,
  postcardId,
  allEntries,
  categories,
  getCategory,
  renderEntry,
  onSeeAll,
}: LinkedEntriesProps<Item>) => {
  const entries = useMemo(
    () =>
      sortNewestFirst(
        allEntries.filter(entry => entry.postcardId === postcardId),
      ),
    [allEntries, postcardId],
  );
  const latestEntries = entries.slice(0, MAX_ROW_COUNT);
  const counts = countBy(entries, getCategory);
  const summary = joinParts(
    ...categories.map(
      category =>
        category in counts && `${formatInteger(counts[category])} ${category}`,
    ),
  );

  return (
    <View>
      <SectionHeader title={title} summary={summary || 'None yet'} />
      {latestEntries.map((entry, index) => (
        <CardSegment
          key={entry.id}
          isFirst={index === 0}
          isLast={index === latestEntries.length - 1}>
          {renderEntry(entry)}
        </CardSegment>
      ))}
      {entries.length > 0 && (
        <ActionButton
          type="clear"
          title={`See all ${title.toLowerCase()}`}
          onPress={onSeeAll}
        />
      )}
    </View>
  );
};

export default LinkedEntries;
