import {View} from 'react-native';
import {RowGroup, Skeleton, SkeletonGroup} from '../../../components';

export function InboxSkeleton({rowCount}: {rowCount: number}) {
  return (
    <SkeletonGroup>
      <RowGroup>
        {Array.from({length: rowCount}, (_value, index) => (
          <View key={index} className="flex-row gap-3 p-3.5">
            <Skeleton className="h-10 w-10 rounded-xl" />
            <View className="flex-1 gap-2">
              <Skeleton className="h-4 w-3/5 rounded" />
              <Skeleton className="h-3 w-4/5 rounded" />
              <Skeleton className="h-3 w-1/4 rounded" />
            </View>
          </View>
        ))}
      </RowGroup>
    </SkeletonGroup>
  );
}
