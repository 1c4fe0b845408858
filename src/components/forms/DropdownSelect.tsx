import {Picker} from '@react-native-picker/picker';
import {makeStyles} from '@rneui/themed';
import React from 'react';
import {View} from 'react-native';
import {CONTROL_RADIUS} from '../../theme/metrics';
import {TYPOGRAPHY} from '../../theme/typography';
import {getOptionLabel, type ChoiceProps} from '../options';
import FieldBox from './FieldBox';

// The closed Android picker cannot be styled, so a FieldBox covers it and lets touches through.
const DropdownSelect: React.FC<ChoiceProps<string>> = ({
  label,
  options,
  value,
  onChange,
}) => {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <Picker
        mode="dropdown"
        accessibilityLabel={label}
        selectedValue={value}
        style={styles.picker}
        onValueChange={selectedValue => onChange(selectedValue)}>
        {options.map(option => (
          <Picker.Item key={option.value} style={styles.item} {...option} />
        ))}
      </Picker>
      <View aria-hidden pointerEvents="none">
        <FieldBox text={getOptionLabel(options, value)} />
      </View>
    </View>
  );
};

const useStyles = makeStyles(({colors}) => ({
  container: {borderRadius: CONTROL_RADIUS, overflow: 'hidden'},
  picker: {height: '100%', position: 'absolute', width: '100%'},
  item: {
    ...TYPOGRAPHY.input,
    backgroundColor: colors.surface,
    color: colors.text,
  },
}));

export default DropdownSelect;
