import React from 'react';
import {StyleSheet, View} from 'react-native';
import AppText from '../../components/AppText';
import ColourDot from '../../components/ColourDot';

interface LegendRowProps {
  color: string;
  label: string;
  figure: string;
}

const LegendRow: React.FC<LegendRowProps> = ({color, label, figure}) => (
  <View
    accessible
    role="group"
    aria-label={`${label}, ${figure}`}
    style={styles.row}>
    <ColourDot colour={color} />
    <AppText variant="chip" style={styles.label}>
      {label}
    </AppText>
    <AppText variant="label" color="textSecondary">
      {figure}
    </AppText>
  </View>
);

const styles = StyleSheet.create({
  row: {alignItems: 'center', flexDirection: 'row', gap: 8, paddingVertical: 3},
  label: {flex: 1},
});

export default LegendRow;
