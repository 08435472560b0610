import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/app-text';
import { Card } from '../../../components/card';
import { Column, Divider } from '../../../components/layout';
import { Notice } from '../../../components/notice';
import { PhotoStrip } from '../../../components/photo-strip';
import { useFormatter } from '../../../core/format/use-formatter';
import { findPendingChange, getCurrentTotalCents } from '../domain/prices';
import type { CaseProps } from './case-props';
import { NewTotal } from './new-total';

/** The extra work that awaits the driver's answer, or a notice once the shop has withdrawn it. */
export function PriceChangeCard({ repairCase: { submission } }: CaseProps): ReactElement | null {
  const { t } = useTranslation('cases');
  const { formatPrice } = useFormatter();
  const change = findPendingChange(submission);
  if (!change) {
    const isWithdrawn =
      submission.status === 'in_repair' && submission.priceChanges.at(-1)?.status === 'withdrawn';
    const price = formatPrice(getCurrentTotalCents(submission));
    return isWithdrawn ? <Notice message={t('priceChange.withdrawn', { price })} /> : null;
  }
  return (
    <Card highlighted label={t('priceChange.title')}>
      <Column gap="xs">
        <AppText variant="overline" role="heading">
          {t('priceChange.title')}
        </AppText>
        <AppText variant="figure">+{formatPrice(change.amountCents)}</AppText>
        <AppText>{t('quotedText', { text: change.reason })}</AppText>
      </Column>
      <PhotoStrip photos={change.photos} />
      <Divider />
      <NewTotal currentCents={getCurrentTotalCents(submission)} extraCents={change.amountCents} />
      <AppText variant="secondary">{t('priceChange.hint')}</AppText>
    </Card>
  );
}
