import {useEffect, useState} from 'react';
import {AccessibilityInfo, Animated, Easing} from 'react-native';

const DURATION_MS = 200;

async function skipIfMotionIsReduced(progress: Animated.Value) {
  if (await AccessibilityInfo.isReduceMotionEnabled()) progress.setValue(1);
}

/** Returns a value that animates from 0 to 1 on mount. */
export function useEntrance(): Animated.Value {
  const [progress] = useState(() => new Animated.Value(0));
  useEffect(() => {
    const animation = Animated.timing(progress, {
      toValue: 1,
      duration: DURATION_MS,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: true,
    });
    animation.start();
    void skipIfMotionIsReduced(progress);
    return () => animation.stop();
  }, [progress]);
  return progress;
}
