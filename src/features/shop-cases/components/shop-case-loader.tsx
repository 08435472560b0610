import type { ReactElement } from 'react';
import { StackHeader } from '../../../components/header';
import { QueryState } from '../../../components/query-state';
import { Screen } from '../../../components/screen';
import { SkeletonCard } from '../../../components/skeleton-card';
import type { Schemas } from '../../../core/api/types';
import { useShopCase } from '../data/shop-case-queries';

const SKELETON = [1, 3].map((lineCount) => (
  <SkeletonCard key={lineCount} hasFigure lineCount={lineCount} />
));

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
    <Screen header={<StackHeader title={title} />}>
      <QueryState query={caseQuery} skeleton={SKELETON}>
        {() => null}
      </QueryState>
    </Screen>
  );
}
