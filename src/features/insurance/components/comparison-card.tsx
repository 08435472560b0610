import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/app-text';
import { Card } from '../../../components/card';
import { Column, Divider } from '../../../components/layout';
import { Notice } from '../../../components/notice';
import { ValueRow } from '../../../components/value-row';
import { useFormatter } from '../../../core/format/use-formatter';
import type { Fault } from '../domain/bonus-malus';
import type { ClaimComparison } from '../domain/claim-comparison';
import { CostChart } from './cost-chart';

interface ComparisonCardProps {
  readonly comparison: ClaimComparison;
  readonly fault: Fault;
}

export function ComparisonCard({ comparison, fault }: ComparisonCardProps): ReactElement {
  const { t } = useTranslation('insurance');
  const { formatPrice, formatCoefficient } = useFormatter();
  const { cheaperOption, claimCents, repairCents } = comparison;
  // Shared fault means another party, so the accident is declared whoever pays for the repair.
  const verdict = fault === 'shared' && cheaperOption !== 'claim' ? 'declare' : cheaperOption;

  function formatCoefficients(coefficients: readonly number[]): string {
    return coefficients.map(formatCoefficient).join(' · ');
  }

  return (
    <Card>
      <Notice
        tone={verdict === 'pay' || verdict === 'claim' ? 'success' : 'info'}
        message={t(`verdicts.${verdict}`, {
          difference: formatPrice(Math.abs(claimCents - repairCents)),
        })}
      />
      <CostChart comparison={comparison} />
      {fault !== 'none' && (
        <>
          <Divider />
          <Column gap="xs">
            <AppText variant="secondaryStrong">{t('coefficients')}</AppText>
            <ValueRow
              label={t('chart.pay')}
              value={formatCoefficients(comparison.coefficientsWithoutClaim)}
            />
            <ValueRow
              label={t('chart.claim')}
              value={formatCoefficients(comparison.coefficientsWithClaim)}
            />
          </Column>
        </>
      )}
    </Card>
  );
}
