import {Picker} from '@react-native-picker/picker';
import {useTheme} from '@rneui/themed';
import React from 'react';
import {StyleSheet} from 'react-native';
import {TYPOGRAPHY} from '../../theme/typography';
import ActionButton from '../ActionButton';
import Sheet from '../layout/Sheet';
import {useSheet} from '../layout/useSheet';
import {getOptionLabel, type ChoiceProps} from '../options';
import FieldButton from './FieldButton';

const WheelSelect: React.FC<ChoiceProps<string>> = ({
  label,
  options,
  value,
  onChange,
}) => {
  const {colors} = useTheme().theme;
  const sheet = useSheet();

  return (
    <>
      <FieldButton
        label={label}
        text={getOptionLabel(options, value)}
        onPress={sheet.open}
      />
      {sheet.isOpen && (
        <Sheet title={label} onClose={sheet.close}>
          <Picker
            accessibilityLabel={label}
            selectedValue={value}
            itemStyle={[styles.item, {color: colors.text}]}
            onValueChange={selectedValue => onChange(selectedValue)}>
            {options.map(option => (
              <Picker.Item key={option.value} color={colors.text} {...option} />
            ))}
          </Picker>
          <ActionButton title="Done" onPress={sheet.close} />
        </Sheet>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  item: {...TYPOGRAPHY.input, fontSize: 20},
});

export default WheelSelect;
