import Eye from 'lucide-react-native/icons/eye';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/app-text';
import { Badge } from '../../../components/badge';
import { Card } from '../../../components/card';
import { Column, Row } from '../../../components/layout';
import { Photo } from '../../../components/photo';
import type { Schemas } from '../../../core/api/types';
import { useFormatter } from '../../../core/format/use-formatter';
import { spacing } from '../../../theme/tokens';
import { UnreadBadge } from '../../messages/components/unread-badge';
import { useCaseTexts } from '../data/use-case-texts';
import { CountdownBadge } from './countdown-badge';

interface RequestCardProps {
  readonly summary: Schemas['ShopCaseSummary'];
  readonly onPress: () => void;
}

/** A request that awaits the repairer's reply. */
export function RequestCard({ summary, onPress }: RequestCardProps): ReactElement {
  const { t } = useTranslation(['common', 'damage']);
  const { formatDistance, formatPrice } = useFormatter();
  const { formatAreas } = useCaseTexts();
  return (
    <Card flush onPress={onPress}>
      {summary.photo && (
        // The label of the photo's mark would otherwise start the name of every card.
        <View aria-hidden>
          <Photo source={summary.photo} size="full" style={styles.photo} />
        </View>
      )}
      <Column style={styles.body}>
        <Row gap="md" align="flex-start">
          <Column gap="none" fill>
            <AppText variant="heading">{formatAreas(summary.zones)}</AppText>
            <AppText variant="secondary">{t(`damage:reasons.${summary.reason}`)}</AppText>
            <AppText variant="secondary">
              {summary.city} · {formatDistance(summary.distanceKm)}
            </AppText>
          </Column>
          <Column gap="none" align="flex-end">
            <AppText variant="display">{formatPrice(summary.totalCents)}</AppText>
            <AppText variant="secondary">{t('inclTax')}</AppText>
          </Column>
        </Row>
        <Row wrap>
          <CountdownBadge deadline={summary.responseDeadline} />
          {summary.needsCheck && <Badge tone="warning" icon={Eye} label={t('damage:needsCheck')} />}
          <UnreadBadge count={summary.unreadMessageCount} />
        </Row>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  photo: { height: 140, borderRadius: 0 },
  body: { padding: spacing.lg, paddingTop: spacing.md },
});
