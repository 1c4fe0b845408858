import React from 'react';
import {StyleSheet, View} from 'react-native';
import AppText from '../AppText';

interface FieldFrameProps {
  ref?: React.Ref<View>;
  label: string;
  hint?: string;
  children: React.ReactNode;
}

const FieldFrame: React.FC<FieldFrameProps> = ({
  ref,
  label,
  hint,
  children,
}) => (
  <View ref={ref} collapsable={false} style={styles.frame}>
    <AppText variant="label" color="textSecondary">
      {label}
    </AppText>
    {children}
    {Boolean(hint) && (
      <AppText variant="caption" color="textSecondary">
        {hint}
      </AppText>
    )}
  </View>
);

const styles = StyleSheet.create({
  frame: {gap: 6},
});

export default FieldFrame;
