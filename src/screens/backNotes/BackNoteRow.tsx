import React from 'react';
import CardSegment from '../../components/lists/CardSegment';
import type {SectionRowProps} from '../../components/lists/SectionedList';
import SwipeActions from '../../components/lists/SwipeActions';
import BackNoteListItem from '../../components/records/BackNoteListItem';
import {formatDate} from '../../domain/dates';
import type {BackNote} from '../../domain/schemas';
import {useAppDispatch, useAppSelector} from '../../hooks/store';
import {useRootNavigation} from '../../hooks/useRootNavigation';
import {deleteBackNote, setBackNoteFavourite} from '../../store/recordThunks';
import {selectPostcardById} from '../../store/selectors';

const BackNoteRow: React.FC<SectionRowProps<BackNote>> = ({item: backNote}) => {
  const dispatch = useAppDispatch();
  const navigation = useRootNavigation();
  const postcard = useAppSelector(state =>
    selectPostcardById(state, backNote.postcardId),
  );
  const {id, at} = backNote;

  return (
    <CardSegment>
      <SwipeActions
        onDuplicate={() =>
          navigation.navigate('BackNoteForm', {duplicateId: id})
        }
        onDelete={() => dispatch(deleteBackNote(backNote))}>
        <BackNoteListItem
          backNote={backNote}
          dateLabel={formatDate(at, 'D MMM')}
          postcardName={postcard?.name}
          onPress={() => navigation.navigate('BackNoteForm', {editId: id})}
          onFavouriteChange={favourite =>
            dispatch(setBackNoteFavourite(backNote, favourite))
          }
        />
      </SwipeActions>
    </CardSegment>
  );
};

export default React.memo(BackNoteRow);
