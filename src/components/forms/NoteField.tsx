import React from 'react';
import type {FieldValues} from 'react-hook-form';
import {StyleSheet} from 'react-native';
import {TYPOGRAPHY} from '../../theme/typography';
import TextField from './TextField';
import type {FieldBinding} from './types';

const NoteField = <Values extends FieldValues>(
  props: FieldBinding<Values, string> & {placeholder: string},
) => (
  <TextField
    multiline
    label="Note"
    textAlignVertical="top"
    inputStyle={styles.input}
    {...props}
  />
);

const styles = StyleSheet.create({
  // A longer note scrolls inside the input, which keeps the cursor above the keyboard.
  input: {
    ...TYPOGRAPHY.quote,
    maxHeight: 140,
    minHeight: 124,
    paddingBottom: 10,
    paddingTop: 10,
  },
});

export default NoteField;
