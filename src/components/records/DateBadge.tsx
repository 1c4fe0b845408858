import {useTheme} from '@rneui/themed';
import React from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {formatDate} from '../../domain/dates';
import type {ColorToken} from '../../theme/colors';
import AppText from '../AppText';

const BASE_SIZE = 48;
const MAX_FONT_SCALE = 1.5;
const CAPTION_TEMPLATES = {weekday: 'ddd', month: 'MMM'};

export type DateBadgeCaption = keyof typeof CAPTION_TEMPLATES;

interface DateBadgeProps {
  at: string;
  caption: DateBadgeCaption;
  color?: ColorToken;
}

const DateBadge: React.FC<DateBadgeProps> = ({
  at,
  caption,
  color = 'textSecondary',
}) => {
  const {colors} = useTheme().theme;
  const {fontScale} = useWindowDimensions();
  const size = BASE_SIZE * Math.min(fontScale, MAX_FONT_SCALE);
  const textProps = {color, maxFontSizeMultiplier: MAX_FONT_SCALE};
  return (
    <View
      style={[
        styles.badge,
        {borderColor: colors[color], minHeight: size, minWidth: size},
      ]}>
      <AppText variant="subtitle" style={styles.day} {...textProps}>
        {formatDate(at, 'D')}
      </AppText>
      <AppText variant="labelSmall" {...textProps}>
        {formatDate(at, CAPTION_TEMPLATES[caption])}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  badge: {
    alignItems: 'center',
    borderRadius: 999,
    borderWidth: 1,
    justifyContent: 'center',
    transform: [{rotate: '-7deg'}],
  },
  day: {marginVertical: -3},
});

export default DateBadge;
