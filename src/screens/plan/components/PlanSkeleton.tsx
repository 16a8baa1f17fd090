import {View} from 'react-native';
import {Card, Skeleton, SkeletonGroup} from '../../../components';

function OfferSkeleton() {
  return (
    <Card className="gap-3">
      <View className="mb-1 flex-row justify-between">
        <Skeleton className="h-5 w-1/4 rounded" />
        <Skeleton className="h-5 w-2/5 rounded" />
      </View>
      <Skeleton className="h-3.5 w-1/2 rounded" />
      <Skeleton className="h-3.5 w-2/5 rounded" />
    </Card>
  );
}

export function PlanSkeleton() {
  return (
    <SkeletonGroup>
      <Skeleton className="h-36 rounded-card" />
      <OfferSkeleton />
      <OfferSkeleton />
      <Skeleton className="mt-1 h-14 rounded-button" />
    </SkeletonGroup>
  );
}
