import {uniq} from 'es-toolkit';
import React, {useMemo, useState} from 'react';
import ActionButton from '../../components/ActionButton';
import EmptyState from '../../components/EmptyState';
import ScreenHeader from '../../components/layout/ScreenHeader';
import ScrollContent from '../../components/layout/ScrollContent';
import {getCurrentYear} from '../../domain/dates';
import {computeYearSummary} from '../../domain/yearSummary';
import {useAppSelector} from '../../hooks/store';
import type {RootScreenProps} from '../../navigation/types';
import {selectDrawer, selectEntryYears} from '../../store/selectors';
import AppScreen from '../shared/AppScreen';
import Averages from './Averages';
import SummaryBlocks from './SummaryBlocks';
import YearSelector from './YearSelector';
import YearTotals from './YearTotals';

const YearbookScreen: React.FC<RootScreenProps<'Yearbook'>> = ({
  navigation,
}) => {
  const drawer = useAppSelector(selectDrawer);
  const entryYears = useAppSelector(selectEntryYears);
  const [year, setYear] = useState(getCurrentYear);
  const summary = useMemo(
    () => computeYearSummary(drawer, year),
    [drawer, year],
  );

  const years = uniq([getCurrentYear(), year, ...entryYears]).sort(
    (left, right) => right - left,
  );
  const hasEntries = entryYears.includes(year);
  const [latestEntryYear] = entryYears;

  return (
    <AppScreen
      header={<ScreenHeader title="Yearbook" onBack={navigation.goBack} />}>
      <ScrollContent>
        <YearSelector years={years} year={year} onChange={setYear}>
          {hasEntries && <YearTotals summary={summary} />}
        </YearSelector>
        {hasEntries ? (
          <SummaryBlocks year={year} summary={summary} />
        ) : (
          <>
            <EmptyState
              icon="calendar-blank-outline"
              title="Nothing logged in this year"
              message="Occasions and back notes fill these pages as you add them.">
              {latestEntryYear ? (
                <ActionButton
                  type="outline"
                  title={`Go to ${latestEntryYear}`}
                  onPress={() => setYear(latestEntryYear)}
                />
              ) : (
                <ActionButton
                  icon="plus"
                  title="Log occasion"
                  onPress={() => navigation.navigate('OccasionForm')}
                />
              )}
            </EmptyState>
            <Averages summary={summary} />
          </>
        )}
      </ScrollContent>
    </AppScreen>
  );
};

export default YearbookScreen;
