import {View} from 'react-native';
import {Card, Skeleton, SkeletonGroup} from '../../../components';

export function ParcelListSkeleton({cardCount}: {cardCount: number}) {
  return (
    <SkeletonGroup>
      {Array.from({length: cardCount}, (_value, index) => (
        <Card key={index} className="gap-3">
          <View className="flex-row items-center gap-3">
            <Skeleton className="h-14 w-14 rounded-input" />
            <View className="flex-1 gap-2">
              <View className="flex-row justify-between">
                <Skeleton className="h-4 w-24 rounded-full" />
                <Skeleton className="h-4 w-16 rounded-full" />
              </View>
              <Skeleton className="h-3 w-3/4 rounded-full" />
              <Skeleton className="h-3 w-1/2 rounded-full" />
            </View>
          </View>
          <Skeleton className="h-1.5 rounded-full" />
          <Skeleton className="h-3 w-2/5 rounded-full" />
        </Card>
      ))}
    </SkeletonGroup>
  );
}
