import React, {useCallback, useMemo} from 'react';
import type {ListRenderItem} from 'react-native';
import SectionHeader from '../layout/SectionHeader';
import type {SegmentPosition} from './CardSegment';
import VirtualList from './VirtualList';

interface Section<Item> {
  title: string;
  summary: string;
  items: Item[];
}

export interface SectionRowProps<Item> extends SegmentPosition {
  item: Item;
}

interface SectionedListProps<Item> {
  sections: Section<Item>[];
  Row: React.ComponentType<SectionRowProps<Item>>;
  header?: React.ReactElement;
  footer?: React.ReactElement;
  scrollResetKey?: unknown;
}

const isSection = <Item extends object>(
  row: Item | Section<Item>,
): row is Section<Item> => 'items' in row;

const SectionedList = <Item extends {id: string}>({
  sections,
  Row,
  header,
  footer,
  scrollResetKey,
}: SectionedListProps<Item>) => {
  const rows = useMemo(
    () => sections.flatMap(section => [section, ...section.items]),
    [sections],
  );

  const renderItem: ListRenderItem<Item | Section<Item>> = useCallback(
    ({item, index}) =>
      isSection(item) ? (
        <SectionHeader title={item.title} summary={item.summary} />
      ) : (
        <Row
          item={item}
          isFirst={isSection(rows[index - 1])}
          isLast={index === rows.length - 1 || isSection(rows[index + 1])}
        />
      ),
    [Row, rows],
  );

  return (
    <VirtualList
      data={rows}
      renderItem={renderItem}
      keyExtractor={row => (isSection(row) ? row.title : row.id)}

      ListHeaderComponent={header}
      ListFooterComponent={footer}
      scrollResetKey={scrollResetKey}
    />
  );
};

export default SectionedList;
