import React from 'react';
import {formatEnumLabel} from '../../domain/labels';
import Chip from '../Chip';
import Sheet from '../layout/Sheet';
import {useSheet} from '../layout/useSheet';
import OptionList from '../OptionList';
import {buildOptions} from '../options';

interface EnumFilterChipProps<Value> {
  label: string;
  values: readonly Value[];
  value: Value | undefined;
  onChange: (value: Value | undefined) => void;
}

const EnumFilterChip = <Value extends string>({
  label,
  values,
  value,
  onChange,
}: EnumFilterChipProps<Value>) => {
  const sheet = useSheet();
  const anyOption = {value: undefined, label: `Any ${label.toLowerCase()}`};

  const handleChange = (selectedValue: Value | undefined) => {
    onChange(selectedValue);
    sheet.close();
  };

  return (
    <>
      <Chip
        label={value ? formatEnumLabel(value) : label}
        aria-label={value ? `${label}: ${formatEnumLabel(value)}` : label}
        trailingIcon="chevron-down"
        isSelected={value !== undefined}
        onPress={sheet.open}
      />
      {sheet.isOpen && (
        <Sheet title={label} onClose={sheet.close}>
          <OptionList
            label={label}
            options={[anyOption, ...buildOptions(values)]}
            value={value}
            onChange={handleChange}
          />
        </Sheet>
      )}
    </>
  );
};

export default EnumFilterChip;
