import Slider from '@react-native-community/slider';
import {useTheme} from '@rneui/themed';
import {clamp} from 'es-toolkit';
import React from 'react';
import {useController, type FieldValues} from 'react-hook-form';
import {StyleSheet, View, type AccessibilityActionEvent} from 'react-native';
import {MAX_RATING, MIN_RATING} from '../../domain/fields';
import {MIN_TOUCH_SIZE} from '../../theme/metrics';
import AppText from '../AppText';
import type {FieldProps} from './types';

const ADJUST_ACTIONS = [{name: 'increment'}, {name: 'decrement'}];

const RatingField = <Values extends FieldValues>({
  control,
  name,
  label,
  hint,
}: FieldProps<Values, number>) => {
  const {colors} = useTheme().theme;
  const {field} = useController({control, name});
  const rating: number = field.value;

  const handleAdjust = ({nativeEvent}: AccessibilityActionEvent) => {
    const step = nativeEvent.actionName === 'increment' ? 1 : -1;
    field.onChange(clamp(rating + step, MIN_RATING, MAX_RATING));
  };

  return (
    <View>
      <View style={styles.header}>
        <View style={styles.text}>
          <AppText variant="label" color="textSecondary">
            {label}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {hint}
          </AppText>
        </View>
        <AppText variant="title">
          {rating}
          <AppText
            variant="caption"
            color="textSecondary">{` / ${MAX_RATING}`}</AppText>
        </AppText>
      </View>
      {/* On iOS, the slider's own value and adjust actions do not reach VoiceOver. */}
      <View
        accessible
        accessibilityRole="adjustable"
        accessibilityActions={ADJUST_ACTIONS}
        aria-label={label}
        aria-valuemin={MIN_RATING}
        aria-valuemax={MAX_RATING}
        aria-valuenow={rating}
        aria-valuetext={`${rating} out of ${MAX_RATING}`}
        onAccessibilityAction={handleAdjust}>
        <View aria-hidden>
          <Slider
            tapToSeek
            minimumValue={MIN_RATING}
            maximumValue={MAX_RATING}
            step={1}
            value={rating}
            minimumTrackTintColor={colors.primary}
            maximumTrackTintColor={colors.border}
            thumbTintColor={colors.primary}
            style={styles.slider}
            onValueChange={field.onChange}
          />
        </View>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  header: {alignItems: 'center', flexDirection: 'row', gap: 12},
  text: {flex: 1, gap: 2},
  slider: {height: MIN_TOUCH_SIZE},
});

export default RatingField;
