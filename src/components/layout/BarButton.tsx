import React from 'react';
import {StyleSheet} from 'react-native';
import ActionButton, {type ActionButtonProps} from '../ActionButton';

/** A button of the bottom bar. It moves to the next line when its title does not fit. */
const BarButton: React.FC<ActionButtonProps> = props => (
  <ActionButton
    containerStyle={styles.container}
    buttonStyle={styles.button}
    {...props}
  />
);

const styles = StyleSheet.create({
  container: {flexGrow: 1, maxWidth: '100%', minWidth: '42%'},
  button: {paddingHorizontal: 4},
});

export default BarButton;
