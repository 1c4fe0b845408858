import React from 'react';
import {StyleSheet, View, type ViewProps} from 'react-native';

const ChipGroup: React.FC<ViewProps> = props => (
  <View style={styles.group} {...props} />
);

const styles = StyleSheet.create({
  group: {columnGap: 8, flexDirection: 'row', flexWrap: 'wrap'},
});

export default ChipGroup;
