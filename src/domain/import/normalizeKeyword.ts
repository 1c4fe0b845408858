import {foldText} from '../../utils/text';

const SEPARATOR_PATTERN = /[\s_\-.:?*()]+/g;

/** Makes `On display`, `onDisplay` and `ON_DISPLAY` equal. */
export const normalizeKeyword = (text: string): string =>
  foldText(text).replace(SEPARATOR_PATTERN, '');
