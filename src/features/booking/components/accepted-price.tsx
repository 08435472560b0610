import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/notice';
import { useFormatter } from '../../../core/format/use-formatter';
import type { CaseProps } from '../../cases/components/case-props';
import { PriceAdjustmentCard } from '../../cases/components/price-adjustment-card';

export function AcceptedPrice({ repairCase }: CaseProps): ReactElement {
  const { t } = useTranslation('cases');
  const { formatPrice } = useFormatter();
  const { quote, agreedTotalCents = quote.totalCents, repairDays = 1 } = repairCase.submission;
  return (
    <>
      <Notice
        tone="success"
        title={t('headlines.accepted', { price: formatPrice(agreedTotalCents) })}
        message={t('repairDays', { count: repairDays })}
      />
      <PriceAdjustmentCard repairCase={repairCase} />
    </>
  );
}
