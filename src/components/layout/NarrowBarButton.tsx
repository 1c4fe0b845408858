import React from 'react';
import {StyleSheet} from 'react-native';
import ActionButton, {type ActionButtonProps} from '../ActionButton';
import {useIsCompact} from './useIsCompact';

/** One of three buttons that share the bottom bar. */
const NarrowBarButton: React.FC<ActionButtonProps> = props => {
  const isCompact = useIsCompact();
  return (
    <ActionButton
      iconPosition={isCompact ? 'top' : 'left'}
      containerStyle={styles.container}
      buttonStyle={styles.button}
      {...props}
    />
  );
};

const styles = StyleSheet.create({
  container: {flexGrow: 1, minWidth: '30%'},
  button: {columnGap: 3, paddingHorizontal: 5},
});

export default NarrowBarButton;
