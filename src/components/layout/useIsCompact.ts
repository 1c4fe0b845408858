import {useWindowDimensions} from 'react-native';

const MIN_TWO_COLUMN_WIDTH = 345;

/** True when the screen is too narrow, or the font too large, for two columns of text. */
export const useIsCompact = (): boolean => {
  const {width, fontScale} = useWindowDimensions();
  return width / fontScale < MIN_TWO_COLUMN_WIDTH;
};
