import React from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

export interface TouchableProps extends PressableProps {
  style?: StyleProp<ViewStyle>;
  children?: React.ReactNode;
}

/** A Pressable with the button role and the app's pressed and disabled states. */
const Touchable: React.FC<TouchableProps> = ({style, ...pressableProps}) => (
  <Pressable
    role="button"
    style={({pressed}) => [
      style,
      pressed && styles.pressed,
      pressableProps.disabled && styles.disabled,
    ]}
    {...pressableProps}
  />
);

const styles = StyleSheet.create({
  pressed: {opacity: 0.6},
  disabled: {opacity: 0.3},
});

export default Touchable;
