import React from 'react';
import FavouriteField from '../../components/forms/FavouriteField';
import {
  getOccasionDefaults,
  getOccasionFormValues,
  occasionFormSchema,
} from '../../domain/forms/occasionForm';
import {buildRecord} from '../../domain/records';
import type {OccasionInput} from '../../domain/schemas';
import {useAppDispatch, useAppSelector} from '../../hooks/store';
import {useDemoExit} from '../../hooks/useDemoExit';
import {useRecordForm} from '../../hooks/useRecordForm';
import type {RootScreenProps} from '../../navigation/types';
import {occasionSaved} from '../../store/drawerSlice';
import {noticeShown} from '../../store/noticeSlice';
import {deleteOccasion} from '../../store/recordThunks';
import {selectOccasions, selectTempUnit} from '../../store/selectors';
import EntryFormLayout from '../entries/EntryFormLayout';
import PostcardGuard from '../entries/PostcardGuard';
import {useDefaultPostcard} from '../entries/useDefaultPostcard';
import OccasionFields from './OccasionFields';
import {usePostcardPrefill} from './usePostcardPrefill';

type Props = RootScreenProps<'OccasionForm'>;

const NEW_TITLE = 'Log occasion';

const OccasionForm: React.FC<Props> = ({navigation, route}) => {
  const {editId, duplicateId, postcardId, date} = route.params ?? {};
  const dispatch = useAppDispatch();
  const exitDemo = useDemoExit();
  const unit = useAppSelector(selectTempUnit);
  const defaultPostcard = useDefaultPostcard(postcardId);
  const source = useAppSelector(selectOccasions).find(
    ({id}) => id === (editId ?? duplicateId),
  );
  const existing = editId ? source : undefined;
  const {form, submitForm, closeForm} = useRecordForm(
    occasionFormSchema,
    getOccasionFormValues(
      source ?? getOccasionDefaults(defaultPostcard, date),
      unit,
    ),
  );
  const prefillFromPostcard = usePostcardPrefill(form);

  const saveInput = async (input: OccasionInput) => {
    if (existing || (await exitDemo(input.postcardId))) {
      dispatch(occasionSaved(buildRecord(input, existing)));
      dispatch(noticeShown({message: 'Occasion saved'}));
      closeForm();
    }
  };

  const editActions = existing && {
    onDuplicate: () =>
      navigation.replace('OccasionForm', {duplicateId: existing.id}),
    onDelete: () => {
      dispatch(deleteOccasion(existing));
      closeForm();
    },
  };

  return (
    <EntryFormLayout
      title={editId ? 'Occasion' : NEW_TITLE}
      favouriteField={
        <FavouriteField control={form.control} name="favourite" />
      }
      editActions={editActions}
      onSave={() => submitForm(saveInput)}>
      <OccasionFields
        control={form.control}
        onPostcardSelect={source ? undefined : prefillFromPostcard}
      />
    </EntryFormLayout>
  );
};

const OccasionFormScreen: React.FC<Props> = props => (
  <PostcardGuard screenTitle={NEW_TITLE}>
    <OccasionForm {...props} />
  </PostcardGuard>
);

export default OccasionFormScreen;
