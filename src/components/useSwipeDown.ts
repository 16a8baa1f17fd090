import {useEffect, useRef, useState} from 'react';
import {Animated, PanResponder} from 'react-native';

const START_DISTANCE = 8;
const COMMIT_DISTANCE = 80;

/** Tracks a downward drag in `offset`, and calls `onSwipe` on release past `COMMIT_DISTANCE`. */
export function useSwipeDown(onSwipe: () => void) {
  const onSwipeRef = useRef(onSwipe);
  useEffect(() => {
    onSwipeRef.current = onSwipe;
  }, [onSwipe]);

  const [swipe] = useState(() => {
    const offset = new Animated.Value(0);
    const resetOffset = () =>
      Animated.spring(offset, {toValue: 0, overshootClamping: true, useNativeDriver: true}).start();
    const {panHandlers} = PanResponder.create({
      onMoveShouldSetPanResponder: (_event, {dy}) => dy > START_DISTANCE,
      onPanResponderMove: (_event, {dy}) => offset.setValue(Math.max(0, dy)),
      onPanResponderTerminate: resetOffset,
      onPanResponderRelease: (_event, {dy}) => {
        resetOffset();
        if (dy > COMMIT_DISTANCE) onSwipeRef.current();
      },
    });
    return {offset, panHandlers};
  });
  return swipe;
}
