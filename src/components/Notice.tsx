import type {ReactNode} from 'react';
import {View} from 'react-native';
import {TONES, type Tone} from '../theme';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';
import {TONE_ICONS} from './toneIcons';
import {useAnnouncement} from './useAnnouncement';

type NoticeProps = {
  message: string;
  title?: string;
  /** A `danger` notice is announced. */
  tone?: Tone;
  icon?: IconName;
  /** Actions, shown under the message. */
  children?: ReactNode;
};

export function Notice({
  message,
  title,
  tone = 'accent',
  icon = TONE_ICONS[tone],
  children,
}: NoticeProps) {
  const {color, tintClass} = TONES[tone];
  const isError = tone === 'danger';
  useAnnouncement(isError ? message : undefined);
  return (
    <View className={`gap-3 rounded-button p-3.5 ${tintClass}`}>
      <View className="flex-row gap-2.5">
        <Icon name={icon} color={color} />
        <View className="flex-1 justify-center gap-0.5">
          {title ? (
            <Text weight="bold" color={color}>
              {title}
            </Text>
          ) : null}
          <Text
            role={isError ? 'alert' : undefined}
            variant="caption"
            weight={title ? 'medium' : 'semibold'}
            color={title ? 'foreground' : color}>
            {message}
          </Text>
        </View>
      </View>
      {children}
    </View>
  );
}
