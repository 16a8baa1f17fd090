import type {ReactNode} from 'react';
import {View} from 'react-native';
import {Card, IconBox, Text, type IconName} from '../../../components';

type PendingCardProps = {icon: IconName; title: string; status: string; children: ReactNode};

export function PendingCard({icon, title, status, children}: PendingCardProps) {
  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-3">
        <IconBox icon={icon} tone="warning" />
        <View className="flex-1">
          <Text role="heading" weight="bold">
            {title}
          </Text>
          <Text variant="caption" weight="semibold" color="warning">
            {status}
          </Text>
        </View>
      </View>
      {children}
    </Card>
  );
}
