import {Picker} from '@react-native-picker/picker';
import {makeStyles} from '@rneui/themed';
import React from 'react';
import {View} from 'react-native';
import {TRANSPARENT} from '../../theme/colors';
import {CONTROL_HEIGHT} from '../../theme/metrics';
import {getInputBoxStyle} from '../../theme/surfaces';
import {TYPOGRAPHY} from '../../theme/typography';
import Icon from '../Icon';
import type {ChoiceProps} from '../options';

const DropdownSelect: React.FC<ChoiceProps<string>> = ({
  label,
  options,
  value,
  onChange,
}) => {
  const styles = useStyles();
  return (
    <View style={styles.box}>
      <Icon name="chevron-down" color="textSecondary" style={styles.chevron} />
      <Picker
        mode="dropdown"
        accessibilityLabel={label}
        selectedValue={value}
        dropdownIconColor={TRANSPARENT}
        style={styles.picker}
        onValueChange={selectedValue => onChange(selectedValue)}>
        {options.map(option => (
          <Picker.Item key={option.value} style={styles.item} {...option} />
        ))}
      </Picker>
    </View>
  );
};

const useStyles = makeStyles(({colors}) => ({
  box: {...getInputBoxStyle(colors), overflow: 'hidden'},
  picker: {
    ...TYPOGRAPHY.input,
    color: colors.text,
    flex: 1,
    minHeight: CONTROL_HEIGHT - 2,
  },
  item: {
    ...TYPOGRAPHY.input,
    backgroundColor: colors.surface,
    color: colors.text,
  },
  chevron: {position: 'absolute', right: 8},
}));

export default DropdownSelect;
