import type { ReactElement } from 'react';
import { SkeletonCard } from '../../../components/skeleton-card';

export function ShopSkeleton(): ReactElement {
  return (
    <>
      <SkeletonCard hasPhoto hasFigure />
      <SkeletonCard lineCount={4} />
    </>
  );
}
