import {View} from 'react-native';
import {Skeleton, SkeletonGroup} from '../../../components';

export function HandoverSkeleton() {
  return (
    <SkeletonGroup className="gap-4">
      <Skeleton className="h-[74px] rounded-card" />
      <Skeleton className="h-3 w-32 rounded-full" />
      <View className="flex-row gap-2">
        <Skeleton className="h-20 w-20 rounded-button" />
        <Skeleton className="h-20 w-20 rounded-button" />
      </View>
      <Skeleton className="h-6 w-56 rounded-full" />
      <Skeleton className="h-[60px] rounded-input" />
    </SkeletonGroup>
  );
}
