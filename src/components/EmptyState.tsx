import React from 'react';
import {StyleSheet, View} from 'react-native';
import AppText from './AppText';
import BlankPostcard from './artwork/BlankPostcard';
import type {IconName} from './Icon';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  /** The actions. */
  children?: React.ReactNode;
}

const EmptyState: React.FC<EmptyStateProps> = ({
  icon,
  title,
  message,
  children,
}) => (
  <View style={styles.container}>
    <BlankPostcard stampIcon={icon} />
    <AppText role="heading" variant="headline" style={styles.text}>
      {title}
    </AppText>
    <AppText color="textSecondary" style={styles.text}>
      {message}
    </AppText>
    <View style={styles.actions}>{children}</View>
  </View>
);

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    flexGrow: 1,
    gap: 12,
    justifyContent: 'center',
    paddingTop: 12,
  },
  text: {maxWidth: 320, textAlign: 'center', width: '100%'},
  actions: {alignItems: 'center', gap: 8, marginTop: 4},
});

export default EmptyState;
