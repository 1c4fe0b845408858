import type {ViewStyle} from 'react-native';
import type {Palette} from './colors';
import {CARD_RADIUS, CONTROL_HEIGHT, CONTROL_RADIUS, SHADOWS} from './metrics';

export const getCardStyle = (colors: Palette): ViewStyle => ({
  backgroundColor: colors.surface,
  borderColor: colors.border,
  borderRadius: CARD_RADIUS,
  borderWidth: 1,
  boxShadow: SHADOWS.card,
});

export const getInputBoxStyle = (colors: Palette): ViewStyle => ({
  alignItems: 'center',
  backgroundColor: colors.surface,
  borderColor: colors.outline,
  borderRadius: CONTROL_RADIUS,
  borderWidth: 1,
  flexDirection: 'row',
  minHeight: CONTROL_HEIGHT,
});
