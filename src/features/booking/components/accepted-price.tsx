import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/app-text';
import { Card } from '../../../components/card';
import { Divider } from '../../../components/layout';
import { Notice } from '../../../components/notice';
import { ValueRow } from '../../../components/value-row';
import type { Schemas } from '../../../core/api/types';
import { useFormatter } from '../../../core/format/use-formatter';

interface AcceptedPriceProps {
  readonly submission: Schemas['Submission'];
}

export function AcceptedPrice({ submission }: AcceptedPriceProps): ReactElement {
  const { t } = useTranslation('booking');
  const { formatPrice } = useFormatter();
  const { quote, agreedTotalCents = quote.totalCents, adjustmentReason, repairDays } = submission;
  const price = formatPrice(agreedTotalCents);

  return (
    <>
      <Notice
        tone="success"
        title={t('price.accepted', { price })}
        message={t('price.duration', { count: repairDays ?? 1 })}
      />
      {agreedTotalCents !== quote.totalCents && (
        <Card label={t('price.adjusted')}>
          <ValueRow
            label={t('price.previous')}
            value={formatPrice(quote.totalCents)}
            color="textSecondary"
          />
          <ValueRow label={t('price.adjusted')} value={price} />
          <Divider />
          <AppText>{t('price.reason', { reason: adjustmentReason })}</AppText>
        </Card>
      )}
    </>
  );
}
