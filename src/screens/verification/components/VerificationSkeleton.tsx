import {Skeleton, SkeletonGroup} from '../../../components';

export function VerificationSkeleton() {
  return (
    <SkeletonGroup className="items-center gap-3 pt-3">
      <Skeleton className="h-28 w-28 rounded-full" />
      <Skeleton className="mt-2 h-6 w-3/4 rounded-full" />
      <Skeleton className="h-4 w-5/6 rounded-full" />
      <Skeleton className="mt-4 h-36 w-full rounded-card" />
    </SkeletonGroup>
  );
}
