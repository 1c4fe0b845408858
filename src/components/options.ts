import {formatEnumLabel} from '../domain/labels';

export interface Option<Value> {
  value: Value;
  label: string;
}

/** The props of every control that selects one of several options. */
export interface ChoiceProps<Value> {
  label: string;
  options: Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

export const buildOptions = <Value extends string>(
  values: readonly Value[],
  formatLabel: (value: Value) => string = formatEnumLabel,
): Option<Value>[] => values.map(value => ({value, label: formatLabel(value)}));

export const getOptionLabel = <Value>(
  options: Option<Value>[],
  value: Value | undefined,
): string => options.find(option => option.value === value)?.label ?? '';
