export const SCREEN_MARGIN = 16;
export const CARD_GAP = 12;
export const CARD_PADDING = 16;
export const CARD_RADIUS = 14;
export const CONTROL_HEIGHT = 48;
export const CONTROL_RADIUS = 11;
export const MIN_TOUCH_SIZE = 44;
/** A header does not scroll away, so its text grows less than the rest. */
export const MAX_HEADER_FONT_SCALE = 1.4;
/** Keeps the end of a list clear of the add button and the snackbar. */
export const LIST_BOTTOM_PADDING = 96;

export const SHADOWS = {
  card: '0 1px 2px #2E211812',
  swatch: '0 1px 3px #1D130B4D',
  raised: '0 5px 14px #1D130B40',
};
