import {sum} from 'es-toolkit';

const MIN_BAR_LENGTH = 6;
const EMPTY_COLUMN_HEIGHT = 2;
const COLUMN_GAP = 5;
const BAR_THICKNESS = 14;
const ARC_GAP_DEGREES = 2.5;

export interface Size {
  width: number;
  height: number;
}

interface Rectangle extends Size {
  x: number;
  y: number;
}

/** The largest count gets maxLength, and every other non-zero count stays visible. */
export const scaleCounts = (counts: number[], maxLength: number): number[] => {
  const maxCount = Math.max(...counts);
  return counts.map(count =>
    count === 0
      ? EMPTY_COLUMN_HEIGHT
      : Math.max(MIN_BAR_LENGTH, (count / maxCount) * maxLength),
  );
};

export const computeColumns = (
  counts: number[],
  {width, height}: Size,
): Rectangle[] => {
  const slotWidth = width / counts.length;
  return scaleCounts(counts, height).map((columnHeight, index) => ({
    x: index * slotWidth + COLUMN_GAP / 2,
    y: height - columnHeight,
    width: slotWidth - COLUMN_GAP,
    height: columnHeight,
  }));
};

/** Leaves 1 point at each end for the outline. */
export const computeBars = (
  counts: number[],
  {width, height}: Size,
): Rectangle[] => {
  const rowHeight = height / counts.length;
  return scaleCounts(counts, width - 2).map((barWidth, index) => ({
    x: 1,
    y: index * rowHeight + (rowHeight - BAR_THICKNESS) / 2,
    width: barWidth,
    height: BAR_THICKNESS,
  }));
};

/** Angles are in degrees, clockwise from 3 o'clock. The first arc starts at the top. */
export const computeArcs = (
  counts: number[],
): {startAngle: number; sweepAngle: number}[] => {
  const gap = counts.length > 1 ? ARC_GAP_DEGREES : 0;
  const degreesPerCount = (360 - gap * counts.length) / sum(counts);
  return counts.map((count, index) => ({
    startAngle:
      -90 + gap * (index + 0.5) + sum(counts.slice(0, index)) * degreesPerCount,
    sweepAngle: count * degreesPerCount,
  }));
};
