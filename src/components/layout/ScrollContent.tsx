import React from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {
  CARD_GAP,
  LIST_BOTTOM_PADDING,
  SCREEN_MARGIN,
} from '../../theme/metrics';

const ScrollContent: React.FC<
  React.ComponentPropsWithRef<typeof ScrollView>
> = props => (
  <ScrollView
    keyboardShouldPersistTaps="handled"
    contentContainerStyle={styles.content}
    {...props}
  />
);

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: CARD_GAP,
    paddingBottom: LIST_BOTTOM_PADDING,
    paddingHorizontal: SCREEN_MARGIN,
  },
});

export default ScrollContent;
