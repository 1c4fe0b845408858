import {zodResolver} from '@hookform/resolvers/zod';
import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useRef} from 'react';
import {useForm, type DefaultValues, type FieldValues} from 'react-hook-form';
import type {z} from 'zod';
import {useDialogs} from './useDialogs';
import {useSingleFlight} from './useSingleFlight';

const DISCARD_CONFIRMATION = {
  title: 'Discard changes?',
  message: 'What you entered here has not been saved.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
};

/** A form that asks before discarding changes, and saves once on a double tap. */
export const useRecordForm = <
  Values extends FieldValues,
  Input extends FieldValues,
>(
  schema: z.ZodType<Input, Values>,
  defaultValues: NoInfer<DefaultValues<Values>>,
) => {
  const navigation = useNavigation();
  const {confirmAction} = useDialogs();
  const form = useForm<Values, unknown, Input>({
    resolver: zodResolver(schema),
    defaultValues,
  });
  const runSingleFlight = useSingleFlight();
  const isClosingRef = useRef(false);

  /** Leaves without the discard confirmation. */
  const closeForm = (navigate = () => navigation.goBack()) => {
    isClosingRef.current = true;
    navigate();
  };

  usePreventRemove(form.formState.isDirty, async ({data}) => {
    if (isClosingRef.current || (await confirmAction(DISCARD_CONFIRMATION))) {
      navigation.dispatch(data.action);
    }
  });

  const submitForm = async (saveInput: (input: Input) => Promise<void>) => {
    if (!isClosingRef.current) {
      await runSingleFlight(form.handleSubmit(saveInput));
    }
  };

  return {form, submitForm, closeForm};
};
