import {useEffect, useState} from 'react';
import {AccessibilityInfo, Animated, View} from 'react-native';
import {Icon, useWindowSize} from '../../../components';
import {useDevice} from '../../../context/DeviceProvider';
import {TONES} from '../../../theme';

/** The shield that springs in, with a haptic, when a handover is recorded. */
export function ReceiptSeal({tone}: {tone: 'success' | 'warning'}) {
  const {triggerHaptic} = useDevice();
  const {isShort} = useWindowSize();
  const [scale] = useState(() => new Animated.Value(0.4));

  useEffect(() => {
    triggerHaptic('success');
    const spring = Animated.spring(scale, {toValue: 1, bounciness: 12, useNativeDriver: true});
    void AccessibilityInfo.isReduceMotionEnabled().then(isReduced =>
      isReduced ? scale.setValue(1) : spring.start(),
    );
    return () => spring.stop();
  }, [scale, triggerHaptic]);

  const {tintClass, fillClass} = TONES[tone];
  return (
    <Animated.View style={{transform: [{scale}]}}>
      <View className={`rounded-full ${isShort ? 'h-20 w-20 p-3' : 'h-32 w-32 p-5'} ${tintClass}`}>
        <View className={`flex-1 items-center justify-center rounded-full ${fillClass}`}>
          <Icon name="shield-checkmark" size={isShort ? 32 : 48} color="on-fill" />
        </View>
      </View>
    </Animated.View>
  );
}
