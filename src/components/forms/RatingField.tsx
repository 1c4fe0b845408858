import Slider from '@react-native-community/slider';
import {useTheme} from '@rneui/themed';
import {range} from 'es-toolkit';
import React from 'react';
import {useController, type FieldValues} from 'react-hook-form';
import {StyleSheet, View} from 'react-native';
import {MAX_RATING, MIN_RATING} from '../../domain/fields';
import {MIN_TOUCH_SIZE} from '../../theme/metrics';
import AppText from '../AppText';
import type {FieldProps} from './types';

// The slider indexes this list by its value, so it starts at 0.
const SPOKEN_VALUES = range(MAX_RATING + 1).map(String);

const RatingField = <Values extends FieldValues>({
  control,
  name,
  label,
  hint,
}: FieldProps<Values, number>) => {
  const {colors} = useTheme().theme;
  const {field} = useController({control, name});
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
          {field.value}
          <AppText
            variant="caption"
            color="textSecondary">{` / ${MAX_RATING}`}</AppText>
        </AppText>
      </View>
      <Slider
        tapToSeek
        accessibilityLabel={label}
        accessibilityUnits="points"
        accessibilityIncrements={SPOKEN_VALUES}
        aria-valuemin={MIN_RATING}
        aria-valuemax={MAX_RATING}
        aria-valuenow={field.value}
        minimumValue={MIN_RATING}
        maximumValue={MAX_RATING}
        step={1}
        value={field.value}
        minimumTrackTintColor={colors.primary}
        maximumTrackTintColor={colors.border}
        thumbTintColor={colors.primary}
        style={styles.slider}
        onValueChange={field.onChange}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  header: {alignItems: 'center', flexDirection: 'row', gap: 12},
  text: {flex: 1, gap: 2},
  slider: {height: MIN_TOUCH_SIZE},
});

export default RatingField;
