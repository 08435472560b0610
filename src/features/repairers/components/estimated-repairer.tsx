import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/app-text';
import { FadeInView } from '../../../components/fade-in-view';
import { RetryNotice } from '../../../components/retry-notice';
import { SkeletonCard } from '../../../components/skeleton-card';
import type { Schemas } from '../../../core/api/types';
import { ClaimComparisonLink } from '../../insurance/components/claim-comparison-link';
import { ItemShares } from '../../quotes/components/item-shares';
import { QuoteBreakdown } from '../../quotes/components/quote-breakdown';
import { RepairerIdentityCard } from './repairer-identity-card';
import { RepairerProfile } from './repairer-profile';

interface EstimatedRepairerProps {
  readonly query: UseQueryResult<Schemas['Repairer']>;
  readonly requestId: string;
  readonly quote: Schemas['Quote'];
  readonly onQuoteChange: (quote: Schemas['Quote']) => void;
}

/** A repairer with its quote, which stays readable while the profile loads or when it cannot. */
export function EstimatedRepairer({ query, ...estimate }: EstimatedRepairerProps): ReactElement {
  const { t } = useTranslation(['repairers', 'quotes']);
  const { quote } = estimate;
  const repairer = query.data;
  return (
    <>
      {query.isLoading && <SkeletonCard hasPhoto hasAvatar lineCount={2} />}
      {repairer && (
        <FadeInView>
          <RepairerIdentityCard repairer={repairer} distanceKm={quote.distanceKm} />
        </FadeInView>
      )}
      <QuoteBreakdown quote={quote} />
      {query.isLoadingError && (
        <RetryNotice
          title={t('profileFailed')}
          error={query.error}
          onRetry={() => void query.refetch()}
        />
      )}
      <ItemShares {...estimate} />
      <AppText variant="secondary" align="center">
        {t('quotes:disclaimer')}
      </AppText>
      <ClaimComparisonLink quote={quote} />
      {repairer && <RepairerProfile repairer={repairer} />}
    </>
  );
}
