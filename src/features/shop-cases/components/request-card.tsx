import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Eye from 'lucide-react-native/icons/eye';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/app-text';
import { Badge } from '../../../components/badge';
import { Card } from '../../../components/card';
import { Column, Divider, Row } from '../../../components/layout';
import { Photo } from '../../../components/photo';
import type { Schemas } from '../../../core/api/types';
import { useFormatter } from '../../../core/format/use-formatter';
import { colors, sizes, spacing } from '../../../theme/tokens';
import { UnreadBadge } from '../../messages/components/unread-badge';
import { useCaseTexts } from '../data/use-case-texts';
import { CountdownBadge } from './countdown-badge';

interface RequestCardProps {
  readonly summary: Schemas['ShopCaseSummary'];
  readonly onPress: () => void;
}

/** A request that awaits the repairer's reply. */
export function RequestCard({ summary, onPress }: RequestCardProps): ReactElement {
  const { t } = useTranslation(['shopCases', 'common', 'damage']);
  const { formatDistance, formatPrice } = useFormatter();
  const { formatAreas } = useCaseTexts();
  return (
    <Card flush onPress={onPress}>
      {/* The label of the photo's mark would otherwise start the name of every card. */}
      <View aria-hidden style={styles.cover}>
        {summary.photo && <Photo source={summary.photo} size="full" style={styles.photo} />}
      </View>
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
            <AppText variant="secondary">{t('common:inclTax')}</AppText>
          </Column>
        </Row>
        <Divider />
        <Row justify="space-between" wrap>
          <CountdownBadge deadline={summary.responseDeadline} />
          <Row gap="none">
            <AppText variant="secondaryStrong" color="primary">
              {t('inbox.reply')}
            </AppText>
            <ChevronRight size={sizes.iconSmall} color={colors.primary} />
          </Row>
        </Row>
      </Column>
      <Row wrap style={styles.flags}>
        {summary.needsCheck && <Badge tone="warning" icon={Eye} label={t('inbox.needsCheck')} />}
        <UnreadBadge count={summary.unreadMessageCount} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  cover: { height: 140, backgroundColor: colors.surfaceMuted },
  photo: { height: '100%', borderRadius: 0 },
  flags: { position: 'absolute', top: spacing.sm, left: spacing.sm, right: spacing.sm },
  body: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
