import {Input, makeStyles, type InputProps} from '@rneui/themed';
import React, {
  useContext,
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import type {TextInput, View} from 'react-native';
import ErrorMessage from '../ErrorMessage';
import FieldFrame from './FieldFrame';
import {RevealFieldContext} from './FormScrollView';

export type InputOptions = Omit<InputProps, 'ref' | 'label'>;

interface LabelledInputProps extends InputOptions {
  /** The form calls focus on the first invalid field. */
  ref?: React.Ref<{focus: () => void}>;
  label: string;
  hint?: string;
  /** message is a noun phrase that names the allowed values. */
  error?: {message?: string};
}

/** A text input that, with its error and children, stays in view while it has focus. */
const LabelledInput: React.FC<LabelledInputProps> = ({
  ref,
  label,
  hint,
  error,
  children,
  ...inputProps
}) => {
  const styles = useStyles();
  const revealField = useContext(RevealFieldContext);
  const frameRef = useRef<View>(null);
  // The themed Input declares its props as the type of its ref.
  const inputRef = useRef<TextInput & InputProps>(null);
  const [isFocused, setIsFocused] = useState(false);

  useImperativeHandle(ref, () => ({
    focus: () => {
      inputRef.current?.focus();
      revealField(frameRef.current);
    },
  }));

  useEffect(() => {
    if (isFocused) {
      revealField(frameRef.current);
    }
  }, [isFocused, error?.message, revealField]);

  return (
    <FieldFrame ref={frameRef} label={label} hint={hint}>
      <Input
        ref={inputRef}
        aria-label={label}
        inputContainerStyle={[
          isFocused && styles.focused,
          error && styles.invalid,
        ]}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        {...inputProps}
      />
      {error && <ErrorMessage message={`Enter ${error.message}.`} />}
      {children}
    </FieldFrame>
  );
};

const useStyles = makeStyles(({colors}) => ({
  focused: {borderColor: colors.link, boxShadow: `0 0 0 1px ${colors.link}`},
  invalid: {borderColor: colors.red, boxShadow: `0 0 0 1px ${colors.red}`},
}));

export default LabelledInput;
