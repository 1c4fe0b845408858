import React from 'react';
import {StyleSheet, View} from 'react-native';
import AppText from './AppText';

interface FigureRowProps {
  figures: {value: string; label: string}[];
}

const FigureRow: React.FC<FigureRowProps> = ({figures}) => (
  <View style={styles.row}>
    {figures.map(({value, label}) => (
      <View
        key={label}
        accessible
        role="group"
        aria-label={`${value} ${label}`}
        style={styles.figure}>
        <AppText variant="headline">{value}</AppText>
        <AppText variant="label" color="textSecondary">
          {label}
        </AppText>
      </View>
    ))}
  </View>
);

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: 6},
  figure: {alignItems: 'center', flexGrow: 1, minWidth: '28%'},
});

export default FigureRow;
