import { useNavigation } from '@react-navigation/native';
import CarFront from 'lucide-react-native/icons/car-front';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/app-text';
import { Card } from '../../../components/card';
import { IconTile } from '../../../components/icon-tile';
import { Column, Divider, Row } from '../../../components/layout';
import { Photo } from '../../../components/photo';
import type { Schemas } from '../../../core/api/types';
import { useFormatter } from '../../../core/format/use-formatter';
import { colors, sizes, spacing } from '../../../theme/tokens';
import { useDamageTexts } from '../../damage/data/use-damage-texts';
import { UnreadBadge } from '../../messages/components/unread-badge';
import { usePrefetchedCase } from '../data/case-queries';
import { getCaseStage, type CaseStage } from '../domain/case-status';
import { CaseStatusBadge } from './case-status-badge';

const PROMPTS: Partial<Record<CaseStage, 'chooseSlot' | 'seeOptions' | 'chooseRepairer'>> = {
  accepted: 'chooseSlot',
  declined: 'seeOptions',
  unassigned: 'chooseRepairer',
};

export function CaseCard({ summary }: { readonly summary: Schemas['CaseSummary'] }): ReactElement {
  const { t } = useTranslation('cases');
  const { formatAreas } = useDamageTexts();
  const { formatDate, formatDateTime, formatPrice } = useFormatter();
  const navigation = useNavigation();
  const repairCase = usePrefetchedCase(summary);

  const stage = getCaseStage(summary.status);
  const isAnswerDue = stage === 'in_repair' && repairCase?.actions.includes('answer_price_change');
  const prompt = isAnswerDue ? 'reviewExtraWork' : PROMPTS[stage];
  const date =
    stage === 'booked' && summary.slotStart
      ? formatDateTime(summary.slotStart)
      : formatDate(summary.updatedAt);

  return (
    <Card onPress={() => navigation.navigate('CaseDetail', { requestId: summary.id })}>
      <Row gap="md">
        {summary.photo ? (
          <Photo source={summary.photo} style={styles.photo} />
        ) : (
          <IconTile icon={CarFront} />
        )}
        <Column gap="xs" fill>
          <Column gap="none">
            <AppText variant="heading">{formatAreas(summary.zones)}</AppText>
            <AppText variant="secondary">
              {stage === 'unassigned'
                ? t('title', { reference: summary.reference })
                : `${summary.repairerName} · ${formatPrice(summary.totalCents)}`}
            </AppText>
          </Column>
          <UnreadBadge count={summary.unreadMessageCount} />
        </Column>
      </Row>
      <Divider />
      <Row wrap>
        <CaseStatusBadge stage={stage} />
        <Row gap="none" style={styles.prompt}>
          <AppText variant="secondaryStrong" color={prompt ? 'primary' : 'textSecondary'}>
            {prompt ? t(`actions.${prompt}`) : date}
          </AppText>
          <ChevronRight
            size={sizes.iconSmall}
            color={prompt ? colors.primary : colors.textSecondary}
          />
        </Row>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  photo: { width: 56, height: 56 },
  // It stays at the end of the row when it wraps.
  prompt: { marginStart: 'auto', marginEnd: -spacing.xs },
});
