import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/app-text';
import { TabHeader } from '../../../components/header';
import { Column } from '../../../components/layout';
import { Logo } from '../../../components/logo';
import { Screen } from '../../../components/screen';
import { colors, radii, spacing } from '../../../theme/tokens';
import { ActiveCaseSection } from '../../cases/components/active-case-section';
import { useCases } from '../../cases/data/case-queries';
import { DraftSection } from '../../estimate/components/draft-section';
import { NewEstimateButton } from '../../estimate/components/new-estimate-button';
import { PromotionSection } from '../../repairers/components/promotion-section';
import { usePromotions } from '../../repairers/data/repairer-queries';
import { WeatherChip } from '../../weather/components/weather-chip';
import { HowItWorks } from '../components/how-it-works';

export function HomeScreen(): ReactElement {
  const { t } = useTranslation(['home', 'common']);
  const promotionsQuery = usePromotions();
  const casesQuery = useCases();
  const cases = casesQuery.data ?? [];
  return (
    <Screen
      query={{
        dataUpdatedAt: promotionsQuery.dataUpdatedAt,
        isRefetchError: promotionsQuery.isRefetchError || casesQuery.isRefetchError,
        refetch: () => Promise.all([promotionsQuery.refetch(), casesQuery.refetch()]),
      }}
      header={
        <TabHeader
          title={t('common:appName')}
          leading={<Logo size={32} />}
          action={<WeatherChip />}
        />
      }
    >
      <Column gap="lg" style={styles.hero}>
        <Column gap="sm">
          <AppText variant="display" color="textOnDark">
            {t('hero.title')}
          </AppText>
          <AppText color="textOnDarkSecondary">{t('hero.message')}</AppText>
        </Column>
        <NewEstimateButton variant="onDark" />
      </Column>
      <DraftSection />
      <ActiveCaseSection cases={cases} />
      <PromotionSection query={promotionsQuery} />
      {cases.length === 0 && <HowItWorks />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  hero: { padding: spacing.xl, backgroundColor: colors.surfaceDark, borderRadius: radii.card },
});
