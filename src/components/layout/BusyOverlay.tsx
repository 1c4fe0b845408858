import {makeStyles, useTheme} from '@rneui/themed';
import React from 'react';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {SHADOWS} from '../../theme/metrics';
import {getCardStyle} from '../../theme/surfaces';
import AppText from '../AppText';
import {useAnnouncement} from '../useAnnouncement';

interface BusyOverlayProps {
  label: string;
}

// Not a Modal: iOS presents no picker or share sheet over a closing one.
const BusyOverlay: React.FC<BusyOverlayProps> = ({label}) => {
  const styles = useStyles();
  const {colors} = useTheme().theme;
  useAnnouncement(label);
  return (
    <View
      style={[StyleSheet.absoluteFill, styles.backdrop]}
      onStartShouldSetResponder={() => true}>
      <View style={styles.panel}>
        <ActivityIndicator aria-label={label} color={colors.link} />
        <AppText style={styles.label}>{label}</AppText>
      </View>
    </View>
  );
};

const useStyles = makeStyles(({colors}) => ({
  backdrop: {alignItems: 'center', justifyContent: 'center', padding: 24},
  panel: {
    ...getCardStyle(colors),
    alignItems: 'center',
    boxShadow: SHADOWS.raised,
    flexDirection: 'row',
    gap: 14,
    padding: 22,
  },
  label: {flexShrink: 1},
}));

export default BusyOverlay;
