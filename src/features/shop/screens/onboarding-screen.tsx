import type { ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/app-text';
import { Button } from '../../../components/button';
import { StackHeader } from '../../../components/header';
import { Screen } from '../../../components/screen';
import { SubmitButton } from '../../../components/submit-button';
import { AccountButton } from '../components/account-button';
import { CharterCheckbox } from '../components/charter-section';
import { FormSection } from '../components/form-section';
import { OnboardingIntroduction } from '../components/onboarding-introduction';
import { useOnboarding } from '../data/use-onboarding';
import { SECTIONS } from '../domain/sections';

export function OnboardingScreen(): ReactElement {
  const { t } = useTranslation(['shop', 'common']);
  const { form, section, mutation, openNextStep, openPreviousStep } = useOnboarding();
  if (!section) {
    return <OnboardingIntroduction onStart={() => void openNextStep()} />;
  }

  return (
    <FormProvider {...form}>
      <Screen
        // Each step starts scrolled to its top.
        key={section}
        header={
          <StackHeader
            title={t(`sections.${section}.title`)}
            step={{ current: SECTIONS.indexOf(section) + 1, total: SECTIONS.length }}
            action={<AccountButton />}
            onBack={openPreviousStep}
          />
        }
        footer={
          section === 'charter' ? (
            <>
              <CharterCheckbox />
              <SubmitButton label={t('onboarding.submit')} mutation={mutation} />
            </>
          ) : (
            <Button label={t('common:actions.continue')} onPress={() => void openNextStep()} />
          )
        }
      >
        <AppText color="textSecondary">{t(`sections.${section}.message`)}</AppText>
        <FormSection section={section} />
      </Screen>
    </FormProvider>
  );
}
