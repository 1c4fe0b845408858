import React, {useEffect, useRef} from 'react';
import {FlatList, Keyboard, StyleSheet, type FlatListProps} from 'react-native';
import {LIST_BOTTOM_PADDING, SCREEN_MARGIN} from '../../theme/metrics';

// In viewport heights. Every mounted row can be replaced on a search keystroke.
const WINDOW_SIZE = 5;

interface VirtualListProps<Item> extends FlatListProps<Item> {
  /** The list scrolls to the top when this value changes. */
  scrollResetKey?: unknown;
}

// Not FlashList: version 2.3 throws on a stale row index when a search shortens data.
const VirtualList = <Item,>({
  scrollResetKey,
  ...listProps
}: VirtualListProps<Item>) => {
  const listRef = useRef<FlatList<Item>>(null);

  useEffect(() => {
    listRef.current?.scrollToOffset({offset: 0, animated: false});
  }, [scrollResetKey]);

  return (
    <FlatList
      ref={listRef}
      contentContainerStyle={styles.content}

      keyboardShouldPersistTaps="handled"
      windowSize={WINDOW_SIZE}
      onScrollBeginDrag={Keyboard.dismiss}
      {...listProps}
    />
  );
};

const styles = StyleSheet.create({
  content: {
    paddingBottom: LIST_BOTTOM_PADDING,
    paddingHorizontal: SCREEN_MARGIN,
  },
});

export default VirtualList;
