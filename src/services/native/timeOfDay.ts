import dayjs from 'dayjs';

/** Returns timeHHMM in the device's zone, dayOffset calendar days from today. */
export const createDateAtTime = (timeHHMM: string, dayOffset = 0): Date => {
  const [hour, minute] = timeHHMM.split(':').map(Number);
  const now = new Date();
  return new Date(
    now.getFullYear(),
    now.getMonth(),
    now.getDate() + dayOffset,
    hour,
    minute,
  );
};

export const formatTimeOfDay = (date: Date): string =>
  dayjs(date).format('HH:mm');
