import { useNavigation } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/button';
import { Card } from '../../../components/card';
import { HorizontalScroll } from '../../../components/horizontal-scroll';
import { Notice } from '../../../components/notice';
import { Section } from '../../../components/section';
import { SkeletonCard } from '../../../components/skeleton-card';
import type { Schemas } from '../../../core/api/types';
import { useErrorMessage } from '../../../core/api/use-error-message';
import { OfferSummary } from './offer-summary';

interface PromotionSectionProps {
  readonly query: UseQueryResult<Schemas['Promotion'][]>;
}

/** Renders nothing when there is no offer, or none is cached while offline. */
export function PromotionSection({ query }: PromotionSectionProps): ReactElement | null {
  const { t } = useTranslation(['repairers', 'common']);
  const navigation = useNavigation();
  const getErrorMessage = useErrorMessage();
  if (query.data ? query.data.length === 0 : query.isPaused) {
    return null;
  }

  return (
    <Section title={t('promotions')}>
      {query.isPending && <SkeletonCard lineCount={2} />}
      {query.isLoadingError && (
        <Notice tone="neutral" message={getErrorMessage(query.error)}>
          <Button
            compact
            variant="secondary"
            label={t('common:actions.retry')}
            onPress={() => void query.refetch()}
          />
        </Notice>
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
  card: { width: 244 },
});
