import { Skeleton, SkeletonList } from '../../../components';

const TIMELINE_HEIGHT = 240;

export function OrderSkeleton() {
  return (
    <>
      <Skeleton height={TIMELINE_HEIGHT} />
      <SkeletonList count={3} />
    </>
  );
}
