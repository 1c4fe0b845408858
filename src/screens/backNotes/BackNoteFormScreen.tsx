import React from 'react';
import FavouriteField from '../../components/forms/FavouriteField';
import {
  backNoteFormSchema,
  getBackNoteFormDefaults,
  getBackNoteFormValues,
} from '../../domain/forms/backNoteForm';
import {buildRecord} from '../../domain/records';
import type {BackNoteInput} from '../../domain/schemas';
import {useAppDispatch, useAppSelector} from '../../hooks/store';
import {useDemoExit} from '../../hooks/useDemoExit';
import {useRecordForm} from '../../hooks/useRecordForm';
import type {RootScreenProps} from '../../navigation/types';
import {backNoteSaved} from '../../store/drawerSlice';
import {noticeShown} from '../../store/noticeSlice';
import {deleteBackNote} from '../../store/recordThunks';
import {selectBackNotes} from '../../store/selectors';
import EntryFormLayout from '../entries/EntryFormLayout';
import PostcardGuard from '../entries/PostcardGuard';
import {useDefaultPostcard} from '../entries/useDefaultPostcard';
import BackNoteFields from './BackNoteFields';

type Props = RootScreenProps<'BackNoteForm'>;

const NEW_TITLE = 'New back note';

const BackNoteForm: React.FC<Props> = ({navigation, route}) => {
  const {editId, duplicateId, postcardId, date} = route.params ?? {};
  const dispatch = useAppDispatch();
  const exitDemo = useDemoExit();
  const defaultPostcard = useDefaultPostcard(postcardId);
  const source = useAppSelector(selectBackNotes).find(
    ({id}) => id === (editId ?? duplicateId),
  );
  const existing = editId ? source : undefined;
  const {form, submitForm, closeForm} = useRecordForm(
    backNoteFormSchema,
    source
      ? getBackNoteFormValues(source)
      : getBackNoteFormDefaults(defaultPostcard?.id, date),
  );

  const saveInput = async (input: BackNoteInput) => {
    if (existing || (await exitDemo(input.postcardId))) {
      dispatch(backNoteSaved(buildRecord(input, existing)));
      dispatch(noticeShown({message: 'Back note saved'}));
      closeForm();
    }
  };

  const editActions = existing && {
    onDuplicate: () =>
      navigation.replace('BackNoteForm', {duplicateId: existing.id}),
    onDelete: () => {
      dispatch(deleteBackNote(existing));
      closeForm();
    },
  };

  return (
    <EntryFormLayout
      title={editId ? 'Back note' : NEW_TITLE}
      favouriteField={
        <FavouriteField control={form.control} name="favourite" />
      }
      editActions={editActions}
      onSave={() => submitForm(saveInput)}>
      <BackNoteFields control={form.control} />
    </EntryFormLayout>
  );
};

const BackNoteFormScreen: React.FC<Props> = props => (
  <PostcardGuard screenTitle={NEW_TITLE}>
    <BackNoteForm {...props} />
  </PostcardGuard>
);

export default BackNoteFormScreen;
