import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/app-text';
import { Card } from '../../../components/card';
import { Column, Divider, Row } from '../../../components/layout';
import { PriceScale } from '../../../components/price-scale';
import { useFormatter } from '../../../core/format/use-formatter';
import type { CaseProps } from './case-props';

/** Renders nothing unless the repairer confirmed another price than the estimate. */
export function PriceAdjustmentCard({ repairCase }: CaseProps): ReactElement | null {
  const { t } = useTranslation('cases');
  const { formatPrice } = useFormatter();
  const { quote, agreedTotalCents, adjustmentReason } = repairCase.submission;
  if (agreedTotalCents === undefined || agreedTotalCents === quote.totalCents) {
    return null;
  }
  return (
    <Card label={t('adjustment.title')}>
      <AppText variant="overline" role="heading">
        {t('adjustment.title')}
      </AppText>
      <Row justify="space-between" align="flex-start">
        <Column accessible gap="none">
          <AppText variant="secondary">{t('adjustment.estimate')}</AppText>
          <AppText variant="display" color="textSecondary" style={styles.formerPrice}>
            {formatPrice(quote.totalCents)}
          </AppText>
        </Column>
        <Column accessible gap="none" align="flex-end">
          <AppText variant="secondary">{t('adjustment.agreed')}</AppText>
          <AppText variant="figure">{formatPrice(agreedTotalCents)}</AppText>
        </Column>
      </Row>
      <PriceScale
        minimumCents={quote.minimumTotalCents}
        maximumCents={quote.maximumTotalCents}
        valueCents={agreedTotalCents}
      />
      <Divider />
      <AppText>{t('quotedText', { text: adjustmentReason })}</AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  formerPrice: { textDecorationLine: 'line-through' },
});
