import {View} from 'react-native';
import {TONES, type Tone} from '../theme';

type ProgressBarProps = {
  label: string;
  value: number;
  max: number;
  tone?: Tone;
  /** Draws `max` separate segments; for small values of `max`. */
  isSegmented?: boolean;
  /** Uses colours that are legible on `bg-hero`. */
  isOnHero?: boolean;
};

export function ProgressBar({
  label,
  value,
  max,
  tone = 'accent',
  isSegmented = false,
  isOnHero = false,
}: ProgressBarProps) {
  const clampedValue = Math.min(Math.max(value, 0), max);
  const fillClass = isOnHero ? 'bg-on-hero' : TONES[tone].fillClass;
  const trackClass = isOnHero ? 'bg-on-hero/25' : 'bg-border';
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={max}
      aria-valuenow={clampedValue}
      className="h-1.5 flex-row gap-1">
      {isSegmented ? (
        Array.from({length: max}, (_value, index) => (
          <View
            key={index}
            className={`flex-1 rounded-full ${index < clampedValue ? fillClass : trackClass}`}
          />
        ))
      ) : (
        <View className={`flex-1 overflow-hidden rounded-full ${trackClass}`}>
          <View
            className={`h-full rounded-full ${fillClass}`}
            style={{width: `${max > 0 ? (clampedValue / max) * 100 : 0}%`}}
          />
        </View>
      )}
    </View>
  );
}
