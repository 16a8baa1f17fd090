import type {ReactNode} from 'react';
import {View} from 'react-native';
import {IconBox, Text} from '../../../components';
import {formatShortDate, formatTime, getDayOffset} from '../../../utils/dates';
import type {EventAppearance} from './eventAppearance';

type TimelineRowProps = EventAppearance & {
  title: string;
  at: string;
  isLast: boolean;
  children: ReactNode;
};

export function formatEventTime(at: string): string {
  return getDayOffset(at) === 0 ? formatTime(at) : `${formatShortDate(at)}, ${formatTime(at)}`;
}

export function TimelineRow({icon, tone, title, at, isLast, children}: TimelineRowProps) {
  return (
    <View role="listitem" className="flex-row gap-3">
      <View className="items-center">
        <IconBox icon={icon} tone={tone} size={32} isRound />
        {!isLast && <View className="my-0.5 w-0.5 flex-1 rounded-full bg-border" />}
      </View>
      <View className={`flex-1 ${isLast ? '' : 'pb-4'}`}>
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <Text weight="bold" className="shrink">
            {title}
          </Text>
          <Text variant="caption">{formatEventTime(at)}</Text>
        </View>
        {children}
      </View>
    </View>
  );
}
