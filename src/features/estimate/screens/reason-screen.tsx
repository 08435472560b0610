import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/app-text';
import { StackHeader } from '../../../components/header';
import { LinkCard } from '../../../components/link-card';
import { Screen } from '../../../components/screen';
import type { Schemas } from '../../../core/api/types';
import type { ScreenProps } from '../../../core/navigation/routes';
import { ReasonIllustration } from '../components/reason-illustration';
import { ESTIMATE_STEPS } from '../domain/steps';
import { useDraft, useDraftStore } from '../store/draft-context';

const REASONS: readonly Schemas['Reason'][] = [
  'impact',
  'lease_return',
  'renovation',
  'glass',
  'appraisal',
];

export function ReasonScreen({ navigation }: ScreenProps<'Reason'>): ReactElement {
  const { t } = useTranslation(['estimate', 'damage']);
  const draft = useDraft();
  const draftStore = useDraftStore();

  return (
    <Screen header={<StackHeader title={t('reason.title')} step={ESTIMATE_STEPS.reason} />}>
      {REASONS.map((reason) => (
        <LinkCard
          key={reason}
          leading={<ReasonIllustration reason={reason} />}
          title={t(`damage:reasons.${reason}`)}
          description={t(`reason.hints.${reason}`)}
          highlighted={draft?.reason === reason}
          onPress={() => {
            draftStore.selectReason(reason);
            navigation.navigate('Damages');
          }}
        />
      ))}
      <AppText variant="secondary" align="center">
        {t('reason.footnote')}
      </AppText>
    </Screen>
  );
}
