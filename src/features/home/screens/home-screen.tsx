import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/app-text';
import { Card } from '../../../components/card';
import { TabHeader } from '../../../components/header';
import { Column } from '../../../components/layout';
import { Logo } from '../../../components/logo';
import { Screen } from '../../../components/screen';
import { useUser } from '../../../core/session/use-user';
import { ActiveCaseSection } from '../../cases/components/active-case-section';
import { useCases } from '../../cases/data/case-queries';
import { useDiscardSubmittedDraft } from '../../cases/data/use-discard-submitted-draft';
import { isOpenStatus } from '../../cases/domain/case-status';
import { DraftSection } from '../../estimate/components/draft-section';
import { NewEstimateButton } from '../../estimate/components/new-estimate-button';
import { useDraft } from '../../estimate/store/draft-context';
import { PromotionSection } from '../../repairers/components/promotion-section';
import { usePromotions } from '../../repairers/data/repairer-queries';
import { WeatherChip } from '../../weather/components/weather-chip';
import { HeroIllustration } from '../components/hero-illustration';
import { HowItWorks } from '../components/how-it-works';

export function HomeScreen(): ReactElement {
  const { t } = useTranslation(['home', 'common']);
  const promotionsQuery = usePromotions();
  const casesQuery = useCases();
  const cases = casesQuery.data ?? [];
  const isGuest = !useUser();
  const hasDraft = Boolean(useDraft()?.items.length);
  // The illustration would push a draft or an open case below the screen's edge.
  const hasOpenWork = hasDraft || cases.some(({ status }) => isOpenStatus(status));
  useDiscardSubmittedDraft(cases);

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
      <Card dark>
        {!hasOpenWork && <HeroIllustration />}
        <Column gap="xs">
          <AppText variant="display" color="textOnDark">
            {t('hero.title')}
          </AppText>
          <AppText color="textOnDarkSecondary">
            {t(isGuest ? 'hero.guestMessage' : 'hero.message')}
          </AppText>
        </Column>
        <NewEstimateButton variant="onDark" />
      </Card>
      <DraftSection />
      <ActiveCaseSection cases={cases} />
      <PromotionSection query={promotionsQuery} />
      {cases.length === 0 && <HowItWorks />}
    </Screen>
  );
}
