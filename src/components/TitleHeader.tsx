import type {ReactNode} from 'react';
import {View} from 'react-native';
import {Text} from './Text';

type TitleHeaderProps = {title: string; subtitle?: ReactNode; trailing?: ReactNode};

export function TitleHeader({title, subtitle, trailing}: TitleHeaderProps) {
  return (
    <View className="min-h-[68px] flex-row items-center gap-2 px-4 py-2">
      <View className="flex-1">
        <Text role="heading" variant="title">
          {title}
        </Text>
        {subtitle ? <Text variant="caption">{subtitle}</Text> : null}
      </View>
      {trailing}
    </View>
  );
}
