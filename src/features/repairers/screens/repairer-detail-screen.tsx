import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/app-text';
import { Card } from '../../../components/card';
import { StackHeader } from '../../../components/header';
import { Row } from '../../../components/layout';
import { QueryState } from '../../../components/query-state';
import { Screen } from '../../../components/screen';
import { Section } from '../../../components/section';
import { SkeletonCard } from '../../../components/skeleton-card';
import type { Schemas } from '../../../core/api/types';
import type { ScreenProps } from '../../../core/navigation/routes';
import { useUser } from '../../../core/session/use-user';
import { RequestRepairerAction } from '../../cases/components/request-repairer-action';
import { NewEstimateButton } from '../../estimate/components/new-estimate-button';
import { ClaimComparisonLink } from '../../insurance/components/claim-comparison-link';
import { ItemShares } from '../../quotes/components/item-shares';
import { QuoteBreakdown } from '../../quotes/components/quote-breakdown';
import { LatestReviews } from '../../reviews/components/latest-reviews';
import { OfferSummary } from '../components/offer-summary';
import { RepairerIdentityCard } from '../components/repairer-identity-card';
import { ServiceBadge } from '../components/service-badge';
import { useRepairer } from '../data/repairer-queries';

export function RepairerDetailScreen({
  navigation,
  route,
}: ScreenProps<'RepairerDetail'>): ReactElement {
  const { repairerId, estimate } = route.params;
  const { t } = useTranslation(['repairers', 'quotes']);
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
      {/* The quote came with the route, so it stays readable when the profile cannot load. */}
      {estimate && !repairerQuery.data && !repairerQuery.isFetching && (
        <QuoteBreakdown quote={estimate.quote} />
      )}
      <QueryState
        query={repairerQuery}
        skeleton={
          <>
            <SkeletonCard hasPhoto hasAvatar lineCount={1} />
            <SkeletonCard hasFigure lineCount={5} />
          </>
        }
      >
        {(repairer) => (
          <>
            <RepairerIdentityCard repairer={repairer} distanceKm={estimate?.quote.distanceKm} />
            {estimate && <QuoteBreakdown quote={estimate.quote} />}
            {estimate && <ItemShares {...estimate} onQuoteChange={replaceQuote} />}
            {estimate && (
              <AppText variant="secondary" align="center">
                {t('quotes:disclaimer')}
              </AppText>
            )}
            {estimate && <ClaimComparisonLink quote={estimate.quote} />}
            <Section title={t('servicesTitle')}>
              <Card>
                <Row wrap>
                  {repairer.summary.services.map((service) => (
                    <ServiceBadge key={service} service={service} />
                  ))}
                </Row>
              </Card>
            </Section>
            {repairer.offers.length > 0 && (
              <Section title={t('promotions')}>
                {repairer.offers.map((offer) => (
                  <Card key={offer.id}>
                    <OfferSummary offer={offer} description={offer.body} />
                  </Card>
                ))}
              </Section>
            )}
            {repairer.summary.ratingCount > 0 && <LatestReviews repairerId={repairerId} />}
          </>
        )}
      </QueryState>
    </Screen>
  );
}
