import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatter } from '../core/format/use-formatter';
import { colors, radii, spacing } from '../theme/tokens';
import { AppText } from './app-text';
import { Column, Row } from './layout';

const TICK_COUNT = 25;
const TICKS_PER_MAJOR_TICK = 4;

interface PriceScaleProps {
  readonly minimumCents: number;
  readonly maximumCents: number;
  readonly valueCents: number;
  /** Replaces the caption that is written for the driver. */
  readonly caption?: string;
}

/** A graduated ruler of the range in which a repairer can confirm a price. */
export function PriceScale({
  minimumCents,
  maximumCents,
  valueCents,
  caption,
}: PriceScaleProps): ReactElement {
  const { t } = useTranslation();
  const { formatPrice } = useFormatter();
  const minimum = formatPrice(minimumCents);
  const maximum = formatPrice(maximumCents);
  const ratio = (valueCents - minimumCents) / (maximumCents - minimumCents);
  const clampedRatio = Math.min(1, Math.max(0, ratio));

  return (
    <Column
      gap="sm"
      accessible
      role="img"
      aria-label={t('priceScale.label', { value: formatPrice(valueCents), minimum, maximum })}
    >
      <View style={styles.ruler}>
        <Row gap="none" align="flex-end" justify="space-between" fill>
          {Array.from({ length: TICK_COUNT }, (_, index) => (
            <View
              key={index}
              style={[styles.tick, index % TICKS_PER_MAJOR_TICK === 0 && styles.majorTick]}
            />
          ))}
          <View
            style={[
              styles.marker,
              ratio !== clampedRatio && styles.outOfRange,
              { left: `${clampedRatio * 100}%` },
            ]}
          />
        </Row>
      </View>
      <Row justify="space-between" align="flex-start">
        <AppText variant="secondaryStrong">{minimum}</AppText>
        <AppText variant="secondary" align="center" style={styles.caption}>
          {caption ?? t('priceScale.caption')}
        </AppText>
        <AppText variant="secondaryStrong">{maximum}</AppText>
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  ruler: {
    height: 24,
    marginTop: spacing.sm,
    paddingHorizontal: spacing.sm,
    backgroundColor: colors.primaryTint,
    borderRadius: radii.small,
  },
  tick: { width: 1, height: 7, backgroundColor: colors.borderStrong },
  majorTick: { height: 13, backgroundColor: colors.primary },
  marker: {
    position: 'absolute',
    top: -8,
    bottom: -2,
    width: 4,
    marginLeft: -2,
    backgroundColor: colors.surfaceDark,
    borderRadius: radii.pill,
  },
  outOfRange: { backgroundColor: colors.danger },
  caption: { flex: 1 },
});
