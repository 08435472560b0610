import Camera from 'lucide-react-native/icons/camera';
import Euro from 'lucide-react-native/icons/euro';
import FileText from 'lucide-react-native/icons/file-text';
import Store from 'lucide-react-native/icons/store';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/app-text';
import { Button } from '../../../components/button';
import { Card } from '../../../components/card';
import { TabHeader } from '../../../components/header';
import { Illustration } from '../../../components/illustration';
import { PointRow } from '../../../components/point-row';
import { Screen } from '../../../components/screen';
import { Section } from '../../../components/section';
import { AccountButton } from './account-button';

const REQUIREMENTS = [
  { name: 'siret', icon: FileText },
  { name: 'photos', icon: Camera },
  { name: 'rates', icon: Euro },
] as const;

export function OnboardingIntroduction({
  onStart,
}: {
  readonly onStart: () => void;
}): ReactElement {
  const { t } = useTranslation('shop');
  return (
    <Screen
      header={<TabHeader title={t('onboarding.title')} action={<AccountButton />} />}
      footer={<Button label={t('onboarding.start')} onPress={onStart} />}
    >
      <Illustration icon={Store} />
      <AppText variant="title" align="center">
        {t('onboarding.heading')}
      </AppText>
      <AppText color="textSecondary" align="center">
        {t('onboarding.message')}
      </AppText>
      <Section title={t('onboarding.requirementsTitle')}>
        <Card>
          {REQUIREMENTS.map(({ name, icon }) => (
            <PointRow
              key={name}
              icon={icon}
              title={t(`onboarding.requirements.${name}.title`)}
              description={t(`onboarding.requirements.${name}.description`)}
            />
          ))}
        </Card>
      </Section>
    </Screen>
  );
}
