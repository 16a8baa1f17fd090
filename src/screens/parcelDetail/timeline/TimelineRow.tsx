import type {ReactNode} from 'react';
import {View} from 'react-native';
import {IconBox, Text} from '../../../components';
import {formatTime} from '../../../utils/dates';
import type {EventAppearance} from './eventAppearance';

type TimelineRowProps = EventAppearance & {
  title: string;
  at: string;
  /** Set on the first row of each calendar day. */
  dayLabel: string | undefined;
  hasConnector: boolean;
  children: ReactNode;
};

export function TimelineRow({
  icon,
  tone,
  title,
  at,
  dayLabel,
  hasConnector,
  children,
}: TimelineRowProps) {
  return (
    <View role="listitem" className="gap-3">
      {dayLabel && (
        <View className="flex-row items-center gap-3">
          <Text variant="label">{dayLabel}</Text>
          <View className="h-px flex-1 bg-border" />
        </View>
      )}
      <View className="flex-row gap-3">
        <View className="items-center">
          <IconBox icon={icon} tone={tone} size={32} isRound />
          {hasConnector && <View className="my-0.5 w-0.5 flex-1 rounded-full bg-border" />}
        </View>
        <View className="flex-1 pb-4">
          <View className="flex-row items-baseline gap-2">
            <Text weight="bold" className="flex-1">
              {title}
            </Text>
            <Text variant="caption">{formatTime(at)}</Text>
          </View>
          {children}
        </View>
      </View>
    </View>
  );
}
