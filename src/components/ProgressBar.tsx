import {makeStyles} from '@rneui/themed';
import React from 'react';
import {View} from 'react-native';
import AppText from './AppText';

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. */
  progress: number;
}

const ProgressBar: React.FC<ProgressBarProps> = ({label, progress}) => {
  const styles = useStyles();
  const percent = Math.round(progress * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.container}>
      <AppText
        variant="label"
        color="textSecondary">{`${label} · ${percent}%`}</AppText>
      <View style={styles.track}>
        <View style={[styles.fill, {width: `${percent}%`}]} />
      </View>
    </View>
  );
};

const useStyles = makeStyles(({colors}) => ({
  container: {flexGrow: 1, gap: 8, paddingVertical: 8},
  track: {backgroundColor: colors.surfaceVariant, borderRadius: 4},
  fill: {backgroundColor: colors.primary, borderRadius: 4, height: 8},
}));

export default ProgressBar;
