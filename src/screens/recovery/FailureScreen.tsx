import React from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import EmptyState from '../../components/EmptyState';
import Screen from '../../components/layout/Screen';
import {SCREEN_MARGIN} from '../../theme/metrics';

interface FailureScreenProps {
  title: string;
  message: string;
  /** The actions. */
  children: React.ReactNode;
}

const FailureScreen: React.FC<FailureScreenProps> = ({
  title,
  message,
  children,
}) => (
  <Screen>
    <ScrollView contentContainerStyle={styles.content}>
      <EmptyState icon="help" title={title} message={message} />
      {children}
    </ScrollView>
  </Screen>
);

const styles = StyleSheet.create({
  content: {flexGrow: 1, gap: 8, padding: SCREEN_MARGIN},
});

export default FailureScreen;
