import React, {useState} from 'react';
import FavouriteField from '../../components/forms/FavouriteField';
import FormScrollView from '../../components/forms/FormScrollView';
import BarButton from '../../components/layout/BarButton';
import ScreenHeader from '../../components/layout/ScreenHeader';
import {getCurrentYear} from '../../domain/dates';
import {
  createPostcardFormSchema,
  getNextPostcardFormValues,
  getPostcardFormValues,
} from '../../domain/forms/postcardForm';
import {formatCatalogueLabel} from '../../domain/labels';
import {getIllustration} from '../../domain/records';
import type {PostcardInput} from '../../domain/schemas';
import {useAppDispatch, useAppSelector} from '../../hooks/store';
import {useDemoExit} from '../../hooks/useDemoExit';
import {useRecordForm} from '../../hooks/useRecordForm';
import type {RootScreenProps} from '../../navigation/types';
import {noticeShown} from '../../store/noticeSlice';
import {addPostcard, editPostcard} from '../../store/recordThunks';
import {selectPostcardById, selectSettings} from '../../store/selectors';
import AppScreen from '../shared/AppScreen';
import PostcardFields from './form/PostcardFields';
import PostcardPreview from './form/PostcardPreview';

const PostcardFormScreen: React.FC<RootScreenProps<'PostcardForm'>> = ({
  navigation,
  route,
}) => {
  const {editId, duplicateId, isForEntry} = route.params ?? {};
  const dispatch = useAppDispatch();
  const exitDemo = useDemoExit();
  const {nextCatalogueNo} = useAppSelector(selectSettings);
  const source = useAppSelector(state =>
    selectPostcardById(state, editId ?? duplicateId),
  );
  const [schema] = useState(() => createPostcardFormSchema(getCurrentYear()));
  const {form, submitForm, closeForm} = useRecordForm(
    schema,
    getPostcardFormValues(
      source && {...source, illustration: getIllustration(source)},
    ),
  );

  const saveAndClose = async (input: PostcardInput) => {
    if (editId) {
      dispatch(editPostcard(editId, input));
      closeForm();
    } else if (await exitDemo()) {
      const {id} = dispatch(addPostcard(input));
      closeForm(
        isForEntry
          ? navigation.goBack
          : () => navigation.replace('PostcardDetail', {postcardId: id}),
      );
    }
  };

  const saveAndReset = async (input: PostcardInput) => {
    if (await exitDemo()) {
      const {catalogueNo} = dispatch(addPostcard(input));
      dispatch(
        noticeShown({message: `Filed as ${formatCatalogueLabel(catalogueNo)}`}),
      );
      form.reset(getNextPostcardFormValues(input), {keepFieldsRef: true});
      form.setFocus('name');
    }
  };

  return (
    <AppScreen
      isUndoHidden
      header={
        <ScreenHeader
          title={editId ? 'Edit postcard' : 'New postcard'}
          closeLabel="Cancel"
          onBack={navigation.goBack}>
          <FavouriteField control={form.control} name="favourite" />
        </ScreenHeader>
      }
      bottomBar={
        <>
          {!editId && !isForEntry && (
            <BarButton
              type="outline"
              title="Save and add another"
              onPress={() => submitForm(saveAndReset)}
            />
          )}
          <BarButton title="Save" onPress={() => submitForm(saveAndClose)} />
        </>
      }>
      <FormScrollView>
        <PostcardPreview
          control={form.control}
          caption={editId ? 'Filed as' : 'Will be filed as'}
          catalogueNo={editId && source ? source.catalogueNo : nextCatalogueNo}
        />
        <PostcardFields control={form.control} shouldFocusName={!editId} />
      </FormScrollView>
    </AppScreen>
  );
};

export default PostcardFormScreen;
