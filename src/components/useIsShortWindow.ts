import {useWindowDimensions} from 'react-native';

const SHORT_WINDOW_HEIGHT = 680;

/** True when decoration would push a screen's content out of view. */
export function useIsShortWindow(): boolean {
  return useWindowDimensions().height < SHORT_WINDOW_HEIGHT;
}
