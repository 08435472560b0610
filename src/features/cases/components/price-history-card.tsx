import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/app-text';
import { Badge } from '../../../components/badge';
import { Card } from '../../../components/card';
import { Column, Divider, Row } from '../../../components/layout';
import { PhotoStrip } from '../../../components/photo-strip';
import { ValueRow } from '../../../components/value-row';
import type { Schemas } from '../../../core/api/types';
import { useFormatter } from '../../../core/format/use-formatter';
import type { Tone } from '../../../theme/tokens';
import { getCurrentTotalCents } from '../domain/prices';
import { TotalRow } from './total-row';

const PHOTO_HEIGHT = 80;

const STATUS_TONES: Record<Schemas['PriceChangeStatus'], Tone> = {
  pending: 'warning',
  approved: 'success',
  refused: 'danger',
  withdrawn: 'neutral',
  lapsed: 'neutral',
};

function ChangeEntry({ change }: { readonly change: Schemas['PriceChange'] }): ReactElement {
  const { t } = useTranslation('cases');
  const { formatDayMonth, formatPrice } = useFormatter();
  const { status } = change;
  const isVoid = status !== 'pending' && status !== 'approved';
  return (
    <Column gap="sm">
      <Divider />
      <Row accessible gap="md" align="flex-start" justify="space-between">
        <AppText>{t('priceHistory.change', { date: formatDayMonth(change.createdAt) })}</AppText>
        <AppText
          variant="bodyStrong"
          color={status === 'approved' ? 'text' : 'textSecondary'}
          style={[styles.amount, isVoid && styles.voidAmount]}
        >
          +{formatPrice(change.amountCents)}
        </AppText>
      </Row>
      <Badge tone={STATUS_TONES[status]} label={t(`priceHistory.statuses.${status}`)} />
      <AppText variant="secondary">{t('quotedText', { text: change.reason })}</AppText>
      <PhotoStrip photos={change.photos} height={PHOTO_HEIGHT} />
    </Column>
  );
}

interface PriceHistoryCardProps {
  readonly submission: Schemas['Submission'];
  /** The changes to list, oldest first. */
  readonly changes: readonly Schemas['PriceChange'][];
}

/** From the estimate to the final price. Renders nothing before a change or the completion. */
export function PriceHistoryCard({
  submission,
  changes,
}: PriceHistoryCardProps): ReactElement | null {
  const { t } = useTranslation('cases');
  const { formatPrice } = useFormatter();
  const { quote, status, agreedTotalCents = quote.totalCents, maximumFinalTotalCents } = submission;
  const isFinal = status === 'completed';
  if (!isFinal && changes.length === 0) {
    return null;
  }
  const totalCents = getCurrentTotalCents(submission);
  const reductionCents = (maximumFinalTotalCents ?? totalCents) - totalCents;
  return (
    <Card label={t('priceHistory.title')}>
      <AppText variant="overline" role="heading">
        {t('priceHistory.title')}
      </AppText>
      <Column gap="sm">
        <ValueRow label={t('adjustment.estimate')} value={formatPrice(quote.totalCents)} />
        <ValueRow label={t('priceHistory.agreed')} value={formatPrice(agreedTotalCents)} />
      </Column>
      {changes.map((change) => (
        <ChangeEntry key={change.id} change={change} />
      ))}
      {reductionCents > 0 && (
        <ValueRow
          color="success"
          label={t('priceHistory.reduction')}
          value={formatPrice(-reductionCents)}
        />
      )}
      <Divider />
      <TotalRow label={t(`priceHistory.${isFinal ? 'final' : 'current'}`)} cents={totalCents} />
    </Card>
  );
}

const styles = StyleSheet.create({
  amount: { flexShrink: 0 },
  voidAmount: { textDecorationLine: 'line-through' },
});
