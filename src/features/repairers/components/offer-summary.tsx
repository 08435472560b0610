import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/app-text';
import { Column } from '../../../components/layout';
import type { Schemas } from '../../../core/api/types';
import { useFormatter } from '../../../core/format/use-formatter';
import { formatDiscount } from '../domain/format-discount';

interface OfferSummaryProps {
  readonly offer: Schemas['Offer'];
  readonly description: string;
}

export function OfferSummary({ offer, description }: OfferSummaryProps): ReactElement {
  const { t } = useTranslation('repairers');
  const formatter = useFormatter();
  return (
    <Column gap="none">
      <AppText variant="display" color="success">
        {formatDiscount(offer, formatter)}
      </AppText>
      <AppText variant="heading">{offer.title}</AppText>
      {description !== '' && <AppText variant="secondary">{description}</AppText>}
      <AppText variant="secondary">
        {t('offerUntil', { date: formatter.formatDayMonth(offer.to) })}
      </AppText>
    </Column>
  );
}
