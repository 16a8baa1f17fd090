import {View} from 'react-native';
import {Card, Skeleton, SkeletonGroup} from '../../../components';

export function ExportSummarySkeleton() {
  return (
    <SkeletonGroup>
      <Card className="gap-4">
        <View className="flex-row items-center gap-3 border-b border-border pb-4">
          <Skeleton className="h-[52px] w-[52px] rounded-button" />
          <View className="flex-1 gap-2">
            <Skeleton className="h-5 w-1/2 rounded-full" />
            <Skeleton className="h-3 w-2/3 rounded-full" />
          </View>
        </View>
        <Skeleton className="h-4 w-full rounded-full" />
        <Skeleton className="h-4 w-5/6 rounded-full" />
        <Skeleton className="h-4 w-2/3 rounded-full" />
      </Card>
      <Skeleton className="h-16 rounded-button" />
    </SkeletonGroup>
  );
}
