import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
} from '@shopify/flash-list';
import React, {useEffect, useRef} from 'react';
import {StyleSheet} from 'react-native';
import {LIST_BOTTOM_PADDING, SCREEN_MARGIN} from '../../theme/metrics';

// By default FlashList follows the first visible row when the order changes.
const NO_POSITION_TRACKING = {disabled: true};

interface VirtualListProps<Item> extends FlashListProps<Item> {
  /** The list scrolls to the top when this value changes. */
  scrollResetKey?: unknown;
}

// FlashList mutates its layout during render, so data must not come from a
// transition or useDeferredValue: an interrupted render leaves stale indexes.
const VirtualList = <Item,>({
  scrollResetKey,
  ...listProps
}: VirtualListProps<Item>) => {
  const listRef = useRef<FlashListRef<Item>>(null);

  useEffect(() => {
    listRef.current?.scrollToTop({animated: false});
  }, [scrollResetKey]);

  return (
    <FlashList
      ref={listRef}
      contentContainerStyle={styles.content}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={NO_POSITION_TRACKING}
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
