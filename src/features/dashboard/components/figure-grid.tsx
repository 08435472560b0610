import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/app-text';
import { Card } from '../../../components/card';
import { Row } from '../../../components/layout';
import { useIsCompact } from '../../../components/use-is-compact';
import type { Schemas } from '../../../core/api/types';
import { useFormatter } from '../../../core/format/use-formatter';

const NO_VALUE = '–';

interface FigureCardProps {
  readonly label: string;
  /** Undefined when the figure's denominator is zero. */
  readonly value: string | undefined;
  readonly detail: string;
}

function FigureCard({ label, value, detail }: FigureCardProps): ReactElement {
  const { t } = useTranslation('dashboard');
  const isCompact = useIsCompact();
  return (
    <Card label={label} style={[styles.card, isCompact && styles.compact]}>
      <AppText variant="secondary">{label}</AppText>
      <AppText variant="figure" numberOfLines={1} adjustsFontSizeToFit>
        {value ?? NO_VALUE}
      </AppText>
      <AppText variant="secondary">{value === undefined ? t('noData') : detail}</AppText>
    </Card>
  );
}

export function FigureGrid({
  dashboard,
}: {
  readonly dashboard: Schemas['Dashboard'];
}): ReactElement {
  const { acceptedCount, answeredCount, bookedRequestCount, quotedRequestCount } = dashboard;
  const { averageTicketCents, ratingAvg, ratingCount } = dashboard;
  const { t } = useTranslation(['dashboard', 'common']);
  const { formatPercent, formatPrice, formatRating } = useFormatter();

  function formatRate(numerator: number, denominator: number): string | undefined {
    return denominator === 0 ? undefined : formatPercent((100 * numerator) / denominator);
  }

  function formatWholeEuros(cents: number): string {
    return formatPrice(Math.round(cents / 100) * 100);
  }

  return (
    <>
      <Row gap="md" align="stretch">
        <FigureCard
          label={t('acceptance.label')}
          value={formatRate(acceptedCount, answeredCount)}
          detail={t('acceptance.detail', { acceptedCount, count: answeredCount })}
        />
        <FigureCard
          label={t('averageTicket')}
          value={
            averageTicketCents === undefined ? undefined : formatWholeEuros(averageTicketCents)
          }
          detail={t('common:inclTax')}
        />
      </Row>
      <Row gap="md" align="stretch">
        <FigureCard
          label={t('conversion.label')}
          value={formatRate(bookedRequestCount, quotedRequestCount)}
          detail={t('conversion.detail', { bookedRequestCount, count: quotedRequestCount })}
        />
        <FigureCard
          label={t('rating.label')}
          value={ratingAvg === undefined ? undefined : formatRating(ratingAvg)}
          detail={t('rating.reviews', { count: ratingCount })}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, gap: 0 },
  compact: { paddingHorizontal: 10 },
});
