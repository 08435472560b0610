import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/app-text';
import { Card } from '../../../components/card';
import { Column, Divider, Row } from '../../../components/layout';
import { PriceScale } from '../../../components/price-scale';
import { ValueRow } from '../../../components/value-row';
import type { Schemas } from '../../../core/api/types';
import { useFormatter } from '../../../core/format/use-formatter';

interface QuoteProps {
  readonly quote: Schemas['Quote'];
}

/** The itemised lines of a quote, with their total. */
export function QuoteLines({ quote }: QuoteProps): ReactElement {
  const { t } = useTranslation(['quotes', 'damage']);
  const { formatAmount, formatHours, formatPrice } = useFormatter();

  function getLabel({ kind, hours = 0, rateCents = 0, partName }: Schemas['QuoteLine']): string {
    if (partName) {
      return t(`damage:parts.${partName}`);
    }
    if (kind === 'discount' && quote.offer) {
      return quote.offer.title;
    }
    return t(`lines.${kind}`, { hours: formatHours(hours), rate: formatPrice(rateCents) });
  }

  return (
    <Column gap="sm">
      {quote.lines.map((line, index) => (
        <ValueRow
          key={index}
          label={getLabel(line)}
          value={formatAmount(line.amountCents)}
          color={line.kind === 'discount' ? 'success' : undefined}
        />
      ))}
      <Divider />
      <ValueRow label={t('total')} value={formatAmount(quote.totalCents)} />
    </Column>
  );
}

export function QuoteBreakdown({ quote }: QuoteProps): ReactElement {
  const { t } = useTranslation('quotes');
  const { formatPrice } = useFormatter();
  return (
    <Card label={t('yourEstimate')}>
      <Row justify="space-between">
        <AppText variant="overline" role="heading">
          {t('yourEstimate')}
        </AppText>
        <AppText variant="figure">{formatPrice(quote.totalCents)}</AppText>
      </Row>
      <PriceScale
        minimumCents={quote.minimumTotalCents}
        maximumCents={quote.maximumTotalCents}
        valueCents={quote.totalCents}
      />
      <Divider />
      <QuoteLines quote={quote} />
    </Card>
  );
}
