import React from 'react';
import {StyleSheet, View} from 'react-native';
import AppText from '../AppText';

interface SectionHeaderProps {
  title: string;
  summary: string;
}

const SectionHeader: React.FC<SectionHeaderProps> = ({title, summary}) => (
  <View style={styles.header}>
    <AppText role="heading" variant="title" style={styles.text}>
      {title}
    </AppText>
    <AppText variant="label" color="textSecondary" style={styles.text}>
      {summary}
    </AppText>
  </View>
);

const styles = StyleSheet.create({
  header: {
    alignItems: 'baseline',
    columnGap: 12,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    paddingBottom: 10,
    paddingTop: 8,
  },
  text: {maxWidth: '100%'},
});

export default SectionHeader;
