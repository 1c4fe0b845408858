import React from 'react';
import {useController, type FieldValues} from 'react-hook-form';
import {StyleSheet, View} from 'react-native';
import {
  COLOUR_PRESETS,
  formatColour,
  isPresetColour,
} from '../../domain/colours';
import {joinParts} from '../../utils/text';
import Icon from '../Icon';
import ColourOption from './ColourOption';
import FieldFrame from './FieldFrame';
import LabelledInput from './LabelledInput';
import type {FieldBinding} from './types';

const ColourField = <Values extends FieldValues>(
  binding: FieldBinding<Values, string>,
) => {
  const {field, fieldState} = useController(binding);
  const colour: string = field.value;
  // A typed code is held without `#`, so it never matches a preset while it is edited.
  const digits = colour.replace('#', '');
  const isCustom = !isPresetColour(colour);

  return (
    <>
      <FieldFrame
        label={joinParts('Colour', !isCustom && formatColour(colour))}>
        <View role="radiogroup" aria-label="Colour" style={styles.options}>
          {Object.entries(COLOUR_PRESETS).map(([name, preset]) => (
            <ColourOption
              key={name}
              label={name}
              colour={preset}
              isSelected={preset === colour.toUpperCase()}
              onPress={() => field.onChange(preset)}
            />
          ))}
          <ColourOption
            label="Another colour"
            isSelected={isCustom}
            onPress={() => field.onChange(digits)}
          />
        </View>
      </FieldFrame>
      {isCustom && (
        <LabelledInput
          ref={field.ref}
          label="Colour code"
          value={digits}
          error={fieldState.error}
          autoCapitalize="characters"
          autoCorrect={false}
          selectTextOnFocus
          leftIcon={
            <Icon
              name="pound"
              size={18}
              color="textSecondary"
              style={styles.prefix}
            />
          }
          onChangeText={text => field.onChange(text.replaceAll('#', ''))}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  options: {
    columnGap: 3,
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginHorizontal: -3,
    rowGap: 2,
  },
  prefix: {marginLeft: 12, marginRight: -6},
});

export default ColourField;
