import React from 'react';
import {StyleSheet, View} from 'react-native';
import {CARD_GAP} from '../../theme/metrics';
import {useIsCompact} from './useIsCompact';

/** Gives each child an equal column, or stacks them in a compact layout. */
const Columns: React.FC<React.PropsWithChildren> = ({children}) => {
  const isCompact = useIsCompact();
  return (
    <View style={[styles.container, !isCompact && styles.row]}>
      {React.Children.map(children, child => (
        <View style={!isCompact && styles.column}>{child}</View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  container: {gap: CARD_GAP},
  row: {flexDirection: 'row'},
  column: {flex: 1},
});

export default Columns;
