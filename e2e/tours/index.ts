import {ENTRY_TOURS} from './entries';
import {FAILURE_TOURS} from './failures';
import {POSTCARD_TOURS} from './postcards';
import {SETTINGS_TOURS} from './settings';
import {SIZE_TOURS} from './sizes';
import {YEARBOOK_TOURS} from './yearbook';

/** Long enough for a dialog or sheet to finish fading in. */
export const ANIMATION_DURATION_MS = 600;

export const TOURS = [
  ...POSTCARD_TOURS,
  ...ENTRY_TOURS,
  ...YEARBOOK_TOURS,
  ...SETTINGS_TOURS,
  ...SIZE_TOURS,
  ...FAILURE_TOURS,
];
