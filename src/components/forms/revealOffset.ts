const MARGIN = 16;

interface Span {
  top: number;
  height: number;
}

/** Returns the nearest scroll offset that shows field, or its top when it does not fit. */
export const computeRevealOffset = (field: Span, viewport: Span): number => {
  const minOffset = field.top + field.height + MARGIN - viewport.height;
  const maxOffset = field.top - MARGIN;
  return Math.max(0, Math.min(maxOffset, Math.max(minOffset, viewport.top)));
};
