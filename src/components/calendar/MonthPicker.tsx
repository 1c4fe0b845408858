import {range} from 'es-toolkit';
import React, {useState} from 'react';
import {
  buildYearMonth,
  getCurrentYear,
  getMonthIndex,
  getYear,
  MIN_YEAR,
  MONTH_NAMES,
} from '../../domain/dates';
import CalendarHeader from './CalendarHeader';
import OptionGrid from './OptionGrid';

const YEARS_PER_PAGE = 25;
const MONTH_OPTIONS = MONTH_NAMES.map((label, value) => ({label, value}));

interface MonthPickerProps {
  yearMonth: string;
  onSelect: (yearMonth: string) => void;
}

/** Asks for a year, then for a month of that year. */
const MonthPicker: React.FC<MonthPickerProps> = ({yearMonth, onSelect}) => {
  const maxYear = getCurrentYear();
  const initialYear = getYear(yearMonth);
  const [year, setYear] = useState<number | null>(null);
  // Page 0 ends at maxYear, and higher pages go back in time.
  const [pageIndex, setPageIndex] = useState(
    Math.floor((maxYear - initialYear) / YEARS_PER_PAGE),
  );

  if (year === null) {
    const lastYear = maxYear - pageIndex * YEARS_PER_PAGE;
    const firstYear = Math.max(MIN_YEAR, lastYear - YEARS_PER_PAGE + 1);
    const yearOptions = range(firstYear, lastYear + 1).map(value => ({
      value,
      label: String(value),
    }));
    return (
      <>
        <CalendarHeader
          title={`${firstYear}–${lastYear}`}
          titleAction="back to the days"
          stepName="years"
          hasPrevious={firstYear > MIN_YEAR}
          hasNext={lastYear < maxYear}
          onStep={direction => setPageIndex(pageIndex - direction)}
          onTitlePress={() => onSelect(yearMonth)}
        />
        <OptionGrid
          label="Year"
          columnCount={5}
          options={yearOptions}
          value={initialYear}
          onChange={setYear}
        />
      </>
    );
  }

  return (
    <>
      <CalendarHeader
        title={String(year)}
        titleAction="choose a year"
        stepName="year"
        hasPrevious={year > MIN_YEAR}
        hasNext={year < maxYear}
        onStep={direction => setYear(year + direction)}
        onTitlePress={() => setYear(null)}
      />
      <OptionGrid
        label="Month"
        columnCount={3}
        options={MONTH_OPTIONS}
        value={year === initialYear ? getMonthIndex(yearMonth) : undefined}
        onChange={monthIndex => onSelect(buildYearMonth(year, monthIndex))}
      />
    </>
  );
};

export default MonthPicker;
