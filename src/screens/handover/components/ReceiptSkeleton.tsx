import {Skeleton, SkeletonGroup} from '../../../components';

export function ReceiptSkeleton() {
  return (
    <SkeletonGroup className="items-center gap-5 pt-10">
      <Skeleton className="h-32 w-32 rounded-full" />
      <Skeleton className="h-7 w-56 rounded-full" />
      <Skeleton className="h-44 w-full rounded-card" />
    </SkeletonGroup>
  );
}
