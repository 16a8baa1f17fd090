import type {ReactNode} from 'react';
import {View} from 'react-native';
import {Text} from './Text';

type TitleHeaderProps = {title: string; subtitle?: ReactNode; trailing?: ReactNode};

export function TitleHeader({title, subtitle, trailing}: TitleHeaderProps) {
  return (
    <View className="px-4 py-2">
      <View className="min-h-11 flex-row items-center gap-2">
        <Text role="heading" variant="title" className="flex-1">
          {title}
        </Text>
        {trailing}
      </View>
      {subtitle ? <Text variant="caption">{subtitle}</Text> : null}
    </View>
  );
}
