import { useNavigation } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../../components/card';
import { HorizontalScroll } from '../../../components/horizontal-scroll';
import { Row } from '../../../components/layout';
import { RetryNotice } from '../../../components/retry-notice';
import { Section } from '../../../components/section';
import { SkeletonCard } from '../../../components/skeleton-card';
import type { Schemas } from '../../../core/api/types';
import { spacing } from '../../../theme/tokens';
import { OfferSummary } from './offer-summary';

interface PromotionSectionProps {
  readonly query: UseQueryResult<Schemas['Promotion'][]>;
}

/** Renders nothing when there is no offer, or none is cached while offline. */
export function PromotionSection({ query }: PromotionSectionProps): ReactElement | null {
  const { t } = useTranslation('repairers');
  const navigation = useNavigation();

  if (query.data ? query.data.length === 0 : query.isPaused) {
    return null;
  }

  return (
    <Section title={t('promotions')}>
      {query.isPending && (
        <Row gap="md" style={styles.skeleton}>
          <SkeletonCard lineCount={1} style={styles.card} />
          <SkeletonCard lineCount={1} style={styles.card} />
        </Row>
      )}
      {query.isLoadingError && (
        <RetryNotice error={query.error} onRetry={() => void query.refetch()} />
      )}
      {query.data && (
        <HorizontalScroll>
          {query.data.map(({ offer, repairer }) => (
            <Card
              key={offer.id}
              style={styles.card}
              onPress={() => navigation.navigate('RepairerDetail', { repairerId: repairer.id })}
            >
              <OfferSummary
                offer={offer}
                description={`${repairer.businessName}, ${repairer.city}`}
              />
            </Card>
          ))}
        </HorizontalScroll>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { width: 244, minHeight: 124 },
  skeleton: { marginRight: -spacing.xl, overflow: 'hidden' },
});
