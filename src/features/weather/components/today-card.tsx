import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/app-text';
import { Card } from '../../../components/card';
import { Column, Row } from '../../../components/layout';
import { Notice } from '../../../components/notice';
import type { Schemas } from '../../../core/api/types';
import { useFormatter } from '../../../core/format/use-formatter';
import { colors, spacing } from '../../../theme/tokens';
import { CONDITION_ICONS, getHazard } from '../domain/forecast';

const ICON_SIZE = 72;

export function TodayCard({ day }: { readonly day: Schemas['ForecastDay'] }): ReactElement {
  const { t } = useTranslation('weather');
  const { formatPercent, formatTemperature } = useFormatter();
  const Icon = CONDITION_ICONS[day.condition];
  const hazard = getHazard(day);
  return (
    <>
      <Card dark style={styles.card}>
        <Row>
          <Column gap="none" fill>
            <AppText variant="overline" color="accent">
              {t('today')}
            </AppText>
            <AppText variant="figure" color="textOnDark" style={styles.temperature}>
              {formatTemperature(day.maxTemperature)}
            </AppText>
          </Column>
          <Icon size={ICON_SIZE} color={colors.accent} strokeWidth={1.5} />
        </Row>
        <AppText variant="title" color="textOnDark">
          {t(`conditions.${day.condition}`)}
        </AppText>
        <AppText color="textOnDarkSecondary">
          {t('todayDetails', {
            minimum: formatTemperature(day.minTemperature),
            probability: formatPercent(day.precipitationProbability),
          })}
        </AppText>
      </Card>{' '}
      {hazard && <Notice message={t(`hazards.${hazard}`)} />}
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
  temperature: { fontSize: 56, lineHeight: 66 },
});
