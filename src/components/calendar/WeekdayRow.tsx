import React from 'react';
import {StyleSheet, View} from 'react-native';
import AppText from '../AppText';

const WEEKDAY_INITIALS = ['M', 'T', 'W', 'T', 'F', 'S', 'S'];

const WeekdayRow: React.FC = () => (
  <View aria-hidden style={styles.row}>
    {WEEKDAY_INITIALS.map((initial, index) => (
      <AppText
        key={index}
        variant="label"
        color="textSecondary"
        style={styles.initial}>
        {initial}
      </AppText>
    ))}
  </View>
);

const styles = StyleSheet.create({
  row: {flexDirection: 'row', paddingVertical: 6},
  initial: {flex: 1, textAlign: 'center'},
});

export default WeekdayRow;
