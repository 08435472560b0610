import type { ReactElement } from 'react';
import { SkeletonCard } from '../../../components/skeleton-card';

export function ShopSkeleton(): ReactElement {
  return (
    <>
      <SkeletonCard hasAvatar lineCount={1} />
      <SkeletonCard lineCount={4} />
    </>
  );
}
