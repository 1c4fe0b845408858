import React from 'react';
import {buildYearMonth} from '../../domain/dates';
import type {YearSummary} from '../../domain/yearSummary';
import {useRootNavigation} from '../../hooks/useRootNavigation';
import Averages from './Averages';
import ColoursCard from './ColoursCard';
import FavouriteNoteCard from './FavouriteNoteCard';
import FormatsCard from './FormatsCard';
import NoteTypesCard from './NoteTypesCard';
import RhythmCard from './RhythmCard';
import TopPostcardsCard from './TopPostcardsCard';

interface SummaryBlocksProps {
  year: number;
  summary: YearSummary;
}

const SummaryBlocks: React.FC<SummaryBlocksProps> = ({year, summary}) => {
  const {navigate} = useRootNavigation();
  return (
    <>
      <RhythmCard
        counts={summary.monthlyCounts}
        onMonthPress={monthIndex =>
          navigate('OccasionList', {period: buildYearMonth(year, monthIndex)})
        }
      />
      <FormatsCard formatCounts={summary.formatCounts} />
      <Averages summary={summary} />
      <ColoursCard colourCounts={summary.colourCounts} />
      <NoteTypesCard
        typeCounts={summary.typeCounts}
        onTypePress={type =>
          navigate('BackNoteList', {period: String(year), type})
        }
      />
      <TopPostcardsCard
        activities={summary.topPostcards}
        onPostcardPress={postcardId =>
          navigate('PostcardYear', {postcardId, year})
        }
      />
      <FavouriteNoteCard
        backNote={summary.favouriteNote}
        onPress={editId => navigate('BackNoteForm', {editId})}
      />
    </>
  );
};

export default SummaryBlocks;
