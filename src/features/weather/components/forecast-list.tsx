import Droplet from 'lucide-react-native/icons/droplet';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/app-text';
import { Card } from '../../../components/card';
import { Column, Divider, Row } from '../../../components/layout';
import { Section } from '../../../components/section';
import type { Schemas } from '../../../core/api/types';
import { useFormatter } from '../../../core/format/use-formatter';
import { colors, sizes, spacing } from '../../../theme/tokens';
import { CONDITION_ICONS } from '../domain/forecast';

type ForecastDay = Schemas['ForecastDay'];

function ForecastRow({ day }: { readonly day: ForecastDay }): ReactElement {
  const { t } = useTranslation('weather');
  const { formatDate, formatLongDate, formatPercent, formatTemperature } = useFormatter();
  const Icon = CONDITION_ICONS[day.condition];
  const texts = {
    date: formatLongDate(day.date),
    condition: t(`conditions.${day.condition}`),
    minimum: formatTemperature(day.minTemperature),
    maximum: formatTemperature(day.maxTemperature),
    probability: formatPercent(day.precipitationProbability),
  };
  return (
    <Row accessible role="img" aria-label={t('dayLabel', texts)} gap="md" style={styles.row}>
      <Icon size={sizes.iconLarge} color={colors.primary} />
      <Column gap="none" fill>
        <AppText variant="bodyStrong">{formatDate(day.date)}</AppText>
        <AppText variant="secondary">{texts.condition}</AppText>
      </Column>
      <Column gap="none" align="flex-end">
        <Row>
          <AppText color="textSecondary">{texts.minimum}</AppText>
          <AppText variant="heading">{texts.maximum}</AppText>
        </Row>
        <Row gap="xs">
          <Droplet size={sizes.iconSmall} color={colors.textSecondary} />
          <AppText variant="secondary">{texts.probability}</AppText>
        </Row>
      </Column>
    </Row>
  );
}

export function ForecastList({ days }: { readonly days: readonly ForecastDay[] }): ReactElement {
  const { t } = useTranslation('weather');
  return (
    <Section title={t('nextDays')}>
      <Card flush>
        {days.map((day, index) => (
          <Fragment key={day.date}>
            {index > 0 && <Divider />}
            <ForecastRow day={day} />
          </Fragment>
        ))}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
