import {useRef} from 'react';
import type {UseFormReturn} from 'react-hook-form';
import type {OccasionFormValues} from '../../domain/forms/occasionForm';
import type {OccasionInput, Postcard} from '../../domain/schemas';

const PREFILLED_FIELDS = ['finish', 'noteCount'] as const;

type PrefilledValues = Pick<OccasionFormValues, 'finish' | 'noteCount'>;

/** Returns a function that copies a postcard's finish and note count into the fields not yet edited. */
export const usePostcardPrefill = (
  form: UseFormReturn<OccasionFormValues, unknown, OccasionInput>,
) => {
  const prefilledRef = useRef<PrefilledValues>(form.getValues());

  return ({finish, noteCount}: Postcard) => {
    const values = {finish, noteCount: String(noteCount)};
    for (const name of PREFILLED_FIELDS) {
      if (form.getValues(name) === prefilledRef.current[name]) {
        form.setValue(name, values[name]);
      }
    }
    prefilledRef.current = values;
  };
};
