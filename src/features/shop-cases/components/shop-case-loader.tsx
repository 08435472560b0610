import type { ReactElement } from 'react';
import { StackHeader } from '../../../components/header';
import { PlaceholderScreen } from '../../../components/placeholder-screen';
import { SkeletonCard } from '../../../components/skeleton-card';
import type { Schemas } from '../../../core/api/types';
import { useShopCase } from '../data/shop-case-queries';

const SKELETON = (
  <>
    <SkeletonCard hasAvatar />
    <SkeletonCard lineCount={4} />
  </>
);

interface ShopCaseLoaderProps {
  readonly submissionId: string;
  readonly title: string;
  readonly children: (shopCase: Schemas['ShopCase']) => ReactElement;
}

/** Renders a form's screen once its case is loaded, and the loading, error or offline state before. */
export function ShopCaseLoader({
  submissionId,
  title,
  children,
}: ShopCaseLoaderProps): ReactElement {
  const caseQuery = useShopCase(submissionId);
  if (caseQuery.data) {
    return children(caseQuery.data);
  }
  return (
    <PlaceholderScreen
      header={<StackHeader title={title} />}
      query={caseQuery}
      skeleton={SKELETON}
    />
  );
}
