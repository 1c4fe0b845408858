import React from 'react';
import BackNoteListItem from '../../../components/records/BackNoteListItem';
import {formatDate} from '../../../domain/dates';
import {BACK_NOTE_TYPES} from '../../../domain/enums';
import {useAppDispatch, useAppSelector} from '../../../hooks/store';
import {useRootNavigation} from '../../../hooks/useRootNavigation';
import {setBackNoteFavourite} from '../../../store/recordThunks';
import {selectBackNotes} from '../../../store/selectors';
import LinkedEntries from './LinkedEntries';

interface LinkedBackNotesProps {
  postcardId: string;
}

const LinkedBackNotes: React.FC<LinkedBackNotesProps> = ({postcardId}) => {
  const dispatch = useAppDispatch();
  const navigation = useRootNavigation();
  const backNotes = useAppSelector(selectBackNotes);

  return (
    <LinkedEntries
      title="Back notes"
      postcardId={postcardId}
      allEntries={backNotes}
      categories={BACK_NOTE_TYPES}
      getCategory={backNote => backNote.type}
      renderEntry={backNote => (
        <BackNoteListItem
          backNote={backNote}
          dateLabel={formatDate(backNote.at)}
          onPress={() =>
            navigation.navigate('BackNoteForm', {editId: backNote.id})
          }
          onFavouriteChange={favourite =>
            dispatch(setBackNoteFavourite(backNote, favourite))
          }
        />
      )}
      onSeeAll={() => navigation.navigate('BackNoteList', {postcardId})}
    />
  );
};

export default LinkedBackNotes;
