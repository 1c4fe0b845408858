import React from 'react';
import {StyleSheet} from 'react-native';
import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import Touchable from '../../components/Touchable';
import {formatTimestamp} from '../../domain/dates';
import {MIN_TOUCH_SIZE} from '../../theme/metrics';

interface ExportPromptProps {
  lastExportAt?: string;
  onPress: () => void;
}

const ExportPrompt: React.FC<ExportPromptProps> = ({lastExportAt, onPress}) => {
  const status = lastExportAt
    ? `Last exported ${formatTimestamp(lastExportAt)}`
    : 'Not exported yet';
  const text = `${status}. Make a backup`;
  return (
    <Touchable aria-label={text} style={styles.row} onPress={onPress}>
      <Icon name="tray-arrow-up" size={18} color="textSecondary" />
      <AppText variant="caption" color="textSecondary" style={styles.text}>
        {text}
      </AppText>
      <Icon name="chevron-right" color="outline" />
    </Touchable>
  );
};

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: 8,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 13,
  },
  text: {flex: 1},
});

export default ExportPrompt;
