import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StackHeader } from '../../../components/header';
import { QueryState } from '../../../components/query-state';
import { Screen } from '../../../components/screen';
import { SkeletonCard } from '../../../components/skeleton-card';
import type { Schemas } from '../../../core/api/types';
import type { ScreenProps } from '../../../core/navigation/routes';
import { useUser } from '../../../core/session/use-user';
import { RequestRepairerAction } from '../../cases/components/request-repairer-action';
import { NewEstimateButton } from '../../estimate/components/new-estimate-button';
import { EstimatedRepairer } from '../components/estimated-repairer';
import { RepairerIdentityCard } from '../components/repairer-identity-card';
import { RepairerProfile } from '../components/repairer-profile';
import { useRepairer } from '../data/repairer-queries';

const SKELETON = (
  <>
    <SkeletonCard hasPhoto hasAvatar lineCount={2} />
    <SkeletonCard lineCount={4} />
  </>
);

export function RepairerDetailScreen({
  navigation,
  route,
}: ScreenProps<'RepairerDetail'>): ReactElement {
  const { repairerId, estimate } = route.params;
  const { t } = useTranslation('repairers');
  const isRepairer = useUser()?.role === 'repairer';
  const repairerQuery = useRepairer(repairerId);
  const summary = repairerQuery.data?.summary ?? estimate?.quote.repairer;

  function replaceQuote(quote: Schemas['Quote']): void {
    navigation.setParams({ estimate: estimate && { ...estimate, quote } });
  }

  return (
    <Screen
      query={repairerQuery}
      header={<StackHeader title={summary?.businessName ?? t('detailTitle')} />}
      footer={
        estimate ? (
          <RequestRepairerAction {...estimate} onQuoteChange={replaceQuote} />
        ) : (
          !isRepairer && <NewEstimateButton />
        )
      }
    >
      {estimate ? (
        <EstimatedRepairer query={repairerQuery} {...estimate} onQuoteChange={replaceQuote} />
      ) : (
        <QueryState query={repairerQuery} skeleton={SKELETON}>
          {(repairer) => (
            <>
              <RepairerIdentityCard repairer={repairer} distanceKm={undefined} />
              <RepairerProfile repairer={repairer} />
            </>
          )}
        </QueryState>
      )}
    </Screen>
  );
}
