import dayjs from 'dayjs';
import type {Drawer} from './schemas';

const MAX_DAYS_WITHOUT_EXPORT = 30;

/** Counts from the last export or, when there is none, from the oldest postcard. */
export const isExportOverdue = (
  {settings, postcards}: Drawer,
  date: string,
): boolean => {
  if (settings.isDemo || postcards.length === 0) {
    return false;
  }
  const cutoff = dayjs(date)
    .subtract(MAX_DAYS_WITHOUT_EXPORT, 'day')
    .endOf('day')
    .valueOf();
  return settings.lastExportAt
    ? Date.parse(settings.lastExportAt) <= cutoff
    : postcards.some(({createdAt}) => Date.parse(createdAt) <= cutoff);
};
