import React from 'react';
import {StyleSheet, View} from 'react-native';
import AppText from './AppText';
import Icon from './Icon';
import {useAnnouncement} from './useAnnouncement';

interface ErrorMessageProps {
  message: string;
}

const ErrorMessage: React.FC<ErrorMessageProps> = ({message}) => {
  useAnnouncement(message);
  return (
    <View style={styles.row}>
      <Icon name="alert-circle-outline" size={17} color="red" />
      <AppText role="alert" variant="caption" color="red" style={styles.text}>
        {message}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: 5},
  text: {flex: 1},
});

export default ErrorMessage;
