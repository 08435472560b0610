import Eye from 'lucide-react-native/icons/eye';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/app-text';
import { Badge } from '../../../components/badge';
import { Card } from '../../../components/card';
import { Column } from '../../../components/layout';
import { PhotoStrip } from '../../../components/photo-strip';
import type { Schemas } from '../../../core/api/types';
import { colors, radii, spacing } from '../../../theme/tokens';
import { WorkBadges } from '../../damage/components/work-badges';
import { useCaseTexts } from '../data/use-case-texts';

const PHOTO_HEIGHT = 168;

interface FindingProps {
  readonly label: string;
  readonly damage: Schemas['Damage'];
  /** Sets the finding in grey, because a correction replaced it in the price. */
  readonly isSuperseded?: boolean;
}

function Finding({ label, damage, isSuperseded = false }: FindingProps): ReactElement {
  const { formatDamage } = useCaseTexts();
  return (
    <Column accessible gap="none">
      <AppText variant="secondary">{label}</AppText>
      <AppText
        variant={isSuperseded ? 'body' : 'bodyStrong'}
        color={isSuperseded ? 'textSecondary' : 'text'}
      >
        {formatDamage(damage)}
      </AppText>
    </Column>
  );
}

function Findings({ assessment }: { readonly assessment: Schemas['Assessment'] }): ReactElement {
  const { t } = useTranslation('shopCases');
  const { aiType, aiSeverity, corrected } = assessment;
  if (!aiType || !aiSeverity) {
    return <Finding label={t('detail.described')} damage={assessment} />;
  }
  if (!corrected) {
    return <Finding label={t('detail.detected')} damage={assessment} />;
  }
  const detectedDamage = { damageType: aiType, severity: aiSeverity };
  return (
    <>
      <Finding label={t('detail.corrected')} damage={assessment} />
      <Finding label={t('detail.detected')} damage={detectedDamage} isSuperseded />
    </>
  );
}

interface SubmittedItemCardProps {
  readonly item: Schemas['DamageItem'];
  readonly position: number;
  /** What the repairer proposed when declining. */
  readonly proposal: Schemas['Damage'] | undefined;
}

export function SubmittedItemCard({
  item,
  position,
  proposal,
}: SubmittedItemCardProps): ReactElement {
  const { t } = useTranslation(['shopCases', 'damage']);
  const { formatAreas } = useCaseTexts();
  const { assessment, note } = item;
  return (
    <Card label={t('detail.item', { position })}>
      <PhotoStrip photos={item.photos} height={PHOTO_HEIGHT} />
      <AppText variant="title" role="heading">
        {formatAreas([item])}
      </AppText>
      {assessment?.needsCheck && <Badge tone="warning" icon={Eye} label={t('damage:needsCheck')} />}
      {assessment && <Findings assessment={assessment} />}
      {proposal && <Finding label={t('detail.proposed')} damage={proposal} />}
      {assessment && <WorkBadges assessment={assessment} />}
      {assessment?.sharesPanel && <AppText variant="secondary">{t('detail.sharesPanel')}</AppText>}
      {note !== '' && (
        <Column accessible gap="none" style={styles.note}>
          <AppText variant="secondary">{t('detail.note')}</AppText>
          <AppText>{note}</AppText>
        </Column>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  note: { padding: spacing.md, backgroundColor: colors.background, borderRadius: radii.field },
});
