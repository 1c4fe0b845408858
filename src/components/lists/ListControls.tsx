import React from 'react';
import {StyleSheet, View} from 'react-native';
import {SCREEN_MARGIN} from '../../theme/metrics';

/** Holds the search field and filters that stay above a list. */
const ListControls: React.FC<React.PropsWithChildren> = ({children}) => (
  <View style={styles.controls}>{children}</View>
);

const styles = StyleSheet.create({
  controls: {gap: 8, paddingBottom: 2, paddingHorizontal: SCREEN_MARGIN},
});

export default ListControls;
