import {useCallback, useState} from 'react';
import {getCurrentDate} from '../domain/dates';
import {useOnForeground} from './useOnForeground';

/** A phone can keep the app suspended for days. */
export const useCurrentDate = (): string => {
  const [date, setDate] = useState(getCurrentDate);
  useOnForeground(useCallback(() => setDate(getCurrentDate()), []));
  return date;
};
