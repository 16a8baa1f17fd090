import {useWindowDimensions} from 'react-native';

const SHORT_WINDOW_HEIGHT = 680;
const NARROW_WINDOW_WIDTH = 340;

export function useWindowSize() {
  const {width, height, fontScale} = useWindowDimensions();
  return {
    /** Decoration would push a screen's content out of view. */
    isShort: height < SHORT_WINDOW_HEIGHT,
    /** At the current text size, a long word does not fit in half of a row. */
    isNarrow: width / fontScale < NARROW_WINDOW_WIDTH,
  };
}
