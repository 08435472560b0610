import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/app-text';
import { Card } from '../../../components/card';
import { Column, Divider } from '../../../components/layout';
import { ValueRow } from '../../../components/value-row';
import type { Schemas } from '../../../core/api/types';
import { useFormatter } from '../../../core/format/use-formatter';
import { QuoteLines } from '../../quotes/components/quote-breakdown';

interface PriceCardProps {
  readonly submission: Schemas['Submission'];
}

/** The itemised quote, followed by the terms on which the repairer accepted it. */
export function PriceCard({ submission }: PriceCardProps): ReactElement {
  const { t } = useTranslation(['shopCases', 'cases']);
  const { formatAmount } = useFormatter();
  const { quote, agreedTotalCents, adjustmentReason, repairDays } = submission;
  return (
    <Card label={t('detail.estimate')}>
      <AppText variant="overline" role="heading">
        {t('detail.estimate')}
      </AppText>
      <QuoteLines quote={quote} />
      {agreedTotalCents !== undefined && (
        <Column gap="sm">
          <Divider />
          <ValueRow label={t('detail.agreedPrice')} value={formatAmount(agreedTotalCents)} />
          {adjustmentReason && (
            <AppText variant="secondary">
              {t('cases:quotedText', { text: adjustmentReason })}
            </AppText>
          )}
          <ValueRow
            label={t('detail.repairDuration')}
            value={t('detail.workingDays', { count: repairDays })}
          />
        </Column>
      )}
    </Card>
  );
}
