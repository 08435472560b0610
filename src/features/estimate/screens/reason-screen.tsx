import type { LucideIcon } from 'lucide-react-native';
import CarFront from 'lucide-react-native/icons/car-front';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import KeyRound from 'lucide-react-native/icons/key-round';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/app-text';
import { StackHeader } from '../../../components/header';
import { IconTile } from '../../../components/icon-tile';
import { LinkCard } from '../../../components/link-card';
import { Screen } from '../../../components/screen';
import { WindscreenIcon } from '../../../components/windscreen-icon';
import type { Schemas } from '../../../core/api/types';
import type { ScreenProps } from '../../../core/navigation/routes';
import { ESTIMATE_STEPS } from '../domain/steps';
import { useDraft, useDraftStore } from '../store/draft-context';

const REASONS: readonly { reason: Schemas['Reason']; icon: LucideIcon }[] = [
  { reason: 'impact', icon: CarFront },
  { reason: 'lease_return', icon: KeyRound },
  { reason: 'renovation', icon: Sparkles },
  { reason: 'glass', icon: WindscreenIcon },
  { reason: 'appraisal', icon: ClipboardCheck },
];

export function ReasonScreen({ navigation }: ScreenProps<'Reason'>): ReactElement {
  const { t } = useTranslation(['estimate', 'damage']);
  const draft = useDraft();
  const draftStore = useDraftStore();

  return (
    <Screen header={<StackHeader title={t('reason.title')} step={ESTIMATE_STEPS.reason} />}>
      {REASONS.map(({ reason, icon }) => (
        <LinkCard
          key={reason}
          leading={<IconTile icon={icon} />}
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
