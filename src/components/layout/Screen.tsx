import {makeStyles} from '@rneui/themed';
import React from 'react';
import {KeyboardAvoidingView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {CARD_GAP, SCREEN_MARGIN} from '../../theme/metrics';

export interface ScreenProps {
  header?: React.ReactNode;
  /** Stays above the safe area and the keyboard. */
  bottomBar?: React.ReactNode;
  /** Floats over the bottom edge of the content. */
  overlay?: React.ReactNode;
  children: React.ReactNode;
}

const Screen: React.FC<ScreenProps> = ({
  header,
  bottomBar,
  overlay,
  children,
}) => {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      // Android does not resize an edge-to-edge window, so both platforms need padding.
      behavior="padding"
      // The keyboard covers the bottom inset.
      keyboardVerticalOffset={-insets.bottom}
      style={[
        styles.screen,
        {
          paddingLeft: insets.left,
          paddingRight: insets.right,
          paddingTop: insets.top,
        },
      ]}>
      {header}
      <View style={styles.content}>
        {children}
        <View pointerEvents="box-none" style={styles.overlay}>
          {overlay}
        </View>
      </View>
      {bottomBar && (
        <View style={[styles.surface, styles.bottomBar]}>
          <View style={styles.buttons}>{bottomBar}</View>
        </View>
      )}
      <View
        style={[Boolean(bottomBar) && styles.surface, {height: insets.bottom}]}
      />
    </KeyboardAvoidingView>
  );
};

const useStyles = makeStyles(({colors}) => ({
  screen: {backgroundColor: colors.background, flex: 1},
  content: {flex: 1},
  overlay: {
    alignItems: 'center',
    bottom: SCREEN_MARGIN,
    flexDirection: 'row',
    gap: CARD_GAP,
    justifyContent: 'flex-end',
    left: SCREEN_MARGIN,
    position: 'absolute',
    right: SCREEN_MARGIN,
  },
  surface: {backgroundColor: colors.surface},
  bottomBar: {
    borderTopColor: colors.border,
    borderTopWidth: 1,
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: CARD_GAP,
  },
  // No padding here: when Yoga wraps a row, it resolves a percent minWidth without it.
  buttons: {flexDirection: 'row', flexWrap: 'wrap', gap: 8},
}));

export default Screen;
