import type {Control, FieldPathByValue, FieldValues} from 'react-hook-form';

export type FormControl<Values extends FieldValues> = Control<
  Values,
  unknown,
  FieldValues
>;

/** Binds a component to a form field whose value has the type Value. */
export interface FieldBinding<Values extends FieldValues, Value> {
  control: FormControl<Values>;
  name: FieldPathByValue<Values, Value>;
}

export interface FieldProps<
  Values extends FieldValues,
  Value,
> extends FieldBinding<Values, Value> {
  label: string;
  hint?: string;
}
