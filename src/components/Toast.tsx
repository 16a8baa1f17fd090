import {Animated, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {TONES, type Tone} from '../theme';
import {Icon} from './Icon';
import {SHADOWS} from './shadows';
import {Text} from './Text';
import {TONE_ICONS} from './toneIcons';
import {useAnnouncement} from './useAnnouncement';
import {useEntrance} from './useEntrance';

export type ToastProps = {message: string; tone?: Tone};

export function Toast({message, tone = 'success'}: ToastProps) {
  const insets = useSafeAreaInsets();
  const progress = useEntrance();
  useAnnouncement(message);
  const translateY = progress.interpolate({inputRange: [0, 1], outputRange: [-16, 0]});
  return (
    <Animated.View
      style={[
        styles.container,
        {marginTop: insets.top, opacity: progress, transform: [{translateY}]},
      ]}>
      <View
        className="flex-row overflow-hidden rounded-input border border-border bg-card"
        style={SHADOWS.raised}>
        <View className={`w-1.5 ${TONES[tone].fillClass}`} />
        <View className="min-h-[52px] flex-1 flex-row items-center gap-2.5 p-3">
          <Icon name={TONE_ICONS[tone]} size={22} color={TONES[tone].color} />
          <Text role="status" weight="semibold" className="flex-1">
            {message}
          </Text>
        </View>
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  container: {position: 'absolute', top: 8, left: 16, right: 16, pointerEvents: 'none'},
});
