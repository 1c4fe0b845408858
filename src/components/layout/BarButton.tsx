import React from 'react';
import {StyleSheet} from 'react-native';
import ActionButton, {type ActionButtonProps} from '../ActionButton';
import {useIsCompact} from './useIsCompact';

/** One of up to two buttons in a bar. It moves to the next line when its title does not fit. */
const BarButton: React.FC<ActionButtonProps> = props => {
  const isCompact = useIsCompact();
  return (
    <ActionButton
      containerStyle={[styles.container, !isCompact && styles.half]}
      buttonStyle={styles.button}
      {...props}
    />
  );
};

const styles = StyleSheet.create({
  container: {flexGrow: 1, maxWidth: '100%', minWidth: '28%'},
  half: {minWidth: '46%'},
  button: {paddingHorizontal: 4},
});

export default BarButton;
