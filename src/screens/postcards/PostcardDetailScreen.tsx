import React from 'react';
import FavouriteButton from '../../components/FavouriteButton';
import IconButton from '../../components/IconButton';
import BarButton from '../../components/layout/BarButton';
import ScreenHeader from '../../components/layout/ScreenHeader';
import ScrollContent from '../../components/layout/ScrollContent';
import {useAppDispatch, useAppSelector} from '../../hooks/store';
import type {RootScreenProps} from '../../navigation/types';
import {editPostcard} from '../../store/recordThunks';
import {selectPostcardById} from '../../store/selectors';
import AppScreen from '../shared/AppScreen';
import MissingPostcardScreen from '../shared/MissingPostcardScreen';
import LinkedBackNotes from './detail/LinkedBackNotes';
import LinkedOccasions from './detail/LinkedOccasions';
import PostcardFacts from './detail/PostcardFacts';
import PostcardHeading from './detail/PostcardHeading';
import {useDeletePostcards} from './useDeletePostcards';

const PostcardDetailScreen: React.FC<RootScreenProps<'PostcardDetail'>> = ({
  navigation,
  route,
}) => {
  const {postcardId} = route.params;
  const dispatch = useAppDispatch();
  const postcard = useAppSelector(state =>
    selectPostcardById(state, postcardId),
  );
  const deletePostcards = useDeletePostcards();

  if (!postcard) {
    return <MissingPostcardScreen />;
  }

  return (
    <AppScreen
      header={
        <ScreenHeader onBack={navigation.goBack}>
          <FavouriteButton
            isFavourite={postcard.favourite}
            onChange={favourite =>
              dispatch(editPostcard(postcardId, {favourite}))
            }
          />
          <IconButton
            icon="pencil-outline"
            label="Edit"
            onPress={() =>
              navigation.navigate('PostcardForm', {editId: postcardId})
            }
          />
          <IconButton
            icon="content-copy"
            label="Duplicate"
            onPress={() =>
              navigation.navigate('PostcardForm', {duplicateId: postcardId})
            }
          />
          <IconButton
            icon="trash-can-outline"
            label="Delete"
            onPress={() =>
              deletePostcards(new Set([postcardId]), navigation.goBack)
            }
          />
        </ScreenHeader>
      }
      bottomBar={
        <>
          <BarButton
            icon="calendar-plus-outline"
            title="Log occasion"
            onPress={() => navigation.navigate('OccasionForm', {postcardId})}
          />
          <BarButton
            type="outline"
            icon="fountain-pen-tip"
            title="Add back note"
            onPress={() => navigation.navigate('BackNoteForm', {postcardId})}
          />
        </>
      }>
      <ScrollContent>
        <PostcardHeading postcard={postcard} />
        <PostcardFacts postcard={postcard} />
        <LinkedOccasions postcardId={postcardId} />
        <LinkedBackNotes postcardId={postcardId} />
      </ScrollContent>
    </AppScreen>
  );
};

export default PostcardDetailScreen;
