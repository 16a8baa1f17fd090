import {View} from 'react-native';
import {Card, Skeleton, SkeletonGroup} from '../../../components';

const PLACEHOLDER_INDEXES = [0, 1, 2];

function RowSkeleton({leadingClass}: {leadingClass: string}) {
  return (
    <View className="flex-row items-center gap-3">
      <Skeleton className={leadingClass} />
      <View className="flex-1 gap-2">
        <Skeleton className="h-3.5 w-3/5 rounded-full" />
        <Skeleton className="h-3 w-2/5 rounded-full" />
      </View>
    </View>
  );
}

export function TimelineSkeleton() {
  return (
    <Card className="gap-5">
      {PLACEHOLDER_INDEXES.map(index => (
        <RowSkeleton key={index} leadingClass="h-8 w-8 rounded-full" />
      ))}
    </Card>
  );
}

export function ParcelDetailSkeleton() {
  return (
    <SkeletonGroup>
      <Card className="gap-3">
        <Skeleton className="h-6 w-24 rounded-full" />
        <Skeleton className="h-6 w-3/4 rounded-full" />
        <Skeleton className="h-3.5 w-1/2 rounded-full" />
        <View className="mt-1 flex-row justify-around">
          {PLACEHOLDER_INDEXES.map(index => (
            <View key={index} className="items-center gap-2">
              <Skeleton className="h-10 w-10 rounded-full" />
              <Skeleton className="h-3 w-14 rounded-full" />
              <Skeleton className="h-2.5 w-10 rounded-full" />
            </View>
          ))}
        </View>
      </Card>
      <Card>
        <RowSkeleton leadingClass="h-11 w-11 rounded-input" />
      </Card>
      <View className="mt-7">
        <TimelineSkeleton />
      </View>
    </SkeletonGroup>
  );
}
