import {useEffect, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Animated, View} from 'react-native';

const PULSE_DURATION_MS = 800;

/** One placeholder block. `className` gives its size and radius. */
export function Skeleton({className}: {className: string}) {
  return <View className={`bg-border ${className}`} />;
}

/** Pulses the `Skeleton` blocks inside it, and reads as one loading indicator. */
export function SkeletonGroup({
  children,
  className = 'gap-3',
}: {
  children: ReactNode;
  className?: string;
}) {
  const {t} = useTranslation();
  const [opacity] = useState(() => new Animated.Value(1));

  useEffect(() => {
    // An endless interaction would stop an enclosing FlatList from rendering more rows.
    const createFade = (toValue: number) =>
      Animated.timing(opacity, {
        toValue,
        duration: PULSE_DURATION_MS,
        useNativeDriver: true,
        isInteraction: false,
      });
    const pulse = Animated.loop(Animated.sequence([createFade(0.5), createFade(1)]));
    pulse.start();
    return () => pulse.stop();
  }, [opacity]);

  return (
    <Animated.View accessible role="progressbar" aria-label={t('loading')} style={{opacity}}>
      <View className={className}>{children}</View>
    </Animated.View>
  );
}
