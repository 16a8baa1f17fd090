import {Skeleton, SkeletonGroup} from '../../../components';

export function PlanSkeleton() {
  return (
    <SkeletonGroup>
      <Skeleton className="h-36 rounded-card" />
      <Skeleton className="h-28 rounded-card" />
      <Skeleton className="h-32 rounded-card" />
      <Skeleton className="mt-1 h-14 rounded-button" />
    </SkeletonGroup>
  );
}
