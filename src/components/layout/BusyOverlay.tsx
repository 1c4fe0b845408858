import {makeStyles, useTheme} from '@rneui/themed';
import React, {useEffect, useState} from 'react';
import {ActivityIndicator, Animated, StyleSheet, View} from 'react-native';
import {SHADOWS} from '../../theme/metrics';
import {getCardStyle} from '../../theme/surfaces';
import AppText from '../AppText';
import {useAnnouncement} from '../useAnnouncement';

// A task that ends within the delay shows no flash.
const FADE_IN = {toValue: 1, delay: 150, duration: 150, useNativeDriver: true};

interface BusyOverlayProps {
  label: string;
}

// Not a Modal: iOS presents no picker or share sheet over a closing one.
const BusyOverlay: React.FC<BusyOverlayProps> = ({label}) => {
  const styles = useStyles();
  const {colors} = useTheme().theme;
  const [opacity] = useState(() => new Animated.Value(0));
  useAnnouncement(label);

  useEffect(() => {
    const animation = Animated.timing(opacity, FADE_IN);
    animation.start();
    return () => animation.stop();
  }, [opacity]);

  return (
    // The outer view blocks touches: iOS does not hit-test a view with opacity 0.
    <View collapsable={false} style={StyleSheet.absoluteFill}>
      <Animated.View style={[styles.backdrop, {opacity}]}>
        <View style={styles.panel}>
          <ActivityIndicator aria-label={label} color={colors.link} />
          <AppText style={styles.label}>{label}</AppText>
        </View>
      </Animated.View>
    </View>
  );
};

const useStyles = makeStyles(({colors}) => ({
  backdrop: {
    alignItems: 'center',
    backgroundColor: colors.scrim,
    flex: 1,
    justifyContent: 'center',
    padding: 24,
  },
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
