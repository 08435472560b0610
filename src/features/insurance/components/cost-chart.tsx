import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/app-text';
import { Column, Row } from '../../../components/layout';
import { useFormatter } from '../../../core/format/use-formatter';
import { colors, radii, type ColorName } from '../../../theme/tokens';
import type { ClaimComparison } from '../domain/claim-comparison';

interface Segment {
  readonly label: string;
  readonly cents: number;
  readonly color: ColorName;
}

interface CostBarProps {
  readonly title: string;
  readonly totalCents: number;
  /** The amount that fills the bar. */
  readonly scaleCents: number;
  readonly segments: readonly Segment[];
}

function CostBar({ title, totalCents, scaleCents, segments }: CostBarProps): ReactElement {
  const { formatPrice } = useFormatter();
  return (
    <Column gap="xs" role="group" aria-label={title}>
      <Row justify="space-between">
        <AppText variant="heading">{title}</AppText>
        <AppText variant="display">{formatPrice(totalCents)}</AppText>
      </Row>
      <View aria-hidden style={styles.track}>
        {segments.map(({ label, cents, color }) => (
          <View
            key={label}
            style={{ width: `${(cents / scaleCents) * 100}%`, backgroundColor: colors[color] }}
          />
        ))}
      </View>
      {segments.map(({ label, cents, color }) => (
        <Row key={label}>
          <View style={[styles.swatch, { backgroundColor: colors[color] }]} />
          <AppText variant="secondary" style={styles.label}>
            {label}
          </AppText>
          <AppText variant="secondaryStrong">{formatPrice(cents)}</AppText>
        </Row>
      ))}
    </Column>
  );
}

export function CostChart({ comparison }: { readonly comparison: ClaimComparison }): ReactElement {
  const { t } = useTranslation('insurance');
  const { repairCents, claimCents, deductibleCents, extraPremiumCents } = comparison;
  const scaleCents = Math.max(repairCents, claimCents);
  return (
    <Column gap="lg">
      <CostBar
        title={t('chart.pay')}
        totalCents={repairCents}
        scaleCents={scaleCents}
        segments={[{ label: t('chart.repair'), cents: repairCents, color: 'primary' }]}
      />
      <CostBar
        title={t('chart.claim')}
        totalCents={claimCents}
        scaleCents={scaleCents}
        segments={[
          { label: t('chart.deductible'), cents: deductibleCents, color: 'surfaceDark' },
          { label: t('chart.extraPremium'), cents: extraPremiumCents, color: 'star' },
        ]}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    height: 20,
    overflow: 'hidden',
    backgroundColor: colors.surfaceMuted,
    borderRadius: radii.small,
  },
  swatch: { width: 10, height: 10, borderRadius: radii.pill },
  label: { flex: 1 },
});
