import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Clock from 'lucide-react-native/icons/clock';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/app-text';
import { Badge } from '../../../components/badge';
import { Card } from '../../../components/card';
import { Column, Divider, Row } from '../../../components/layout';
import type { Schemas } from '../../../core/api/types';
import { useFormatter } from '../../../core/format/use-formatter';
import { colors, sizes, spacing } from '../../../theme/tokens';
import { UnreadBadge } from '../../messages/components/unread-badge';
import { useCaseTexts } from '../data/use-case-texts';
import { STATUS_TONES } from '../domain/status';
import { CaseThumbnail } from './case-thumbnail';

interface SummaryProps {
  readonly summary: Schemas['ShopCaseSummary'];
}

function StatusBadge({
  summary: { status, slotStart, updatedAt, actions },
}: SummaryProps): ReactElement {
  const { t } = useTranslation('shopCases');
  const { formatDayMonth, formatTime } = useFormatter();
  const tone = STATUS_TONES[status];
  if (status === 'booked' && slotStart) {
    const time = formatTime(slotStart);
    return <Badge tone={tone} icon={Clock} label={t('jobs.dropOff', { time })} />;
  }
  if (actions.includes('withdraw_price_change')) {
    return <Badge tone="warning" icon={Hourglass} label={t('jobs.priceChangePending')} />;
  }
  if (status === 'in_repair' && slotStart) {
    const date = formatDayMonth(slotStart);
    return <Badge tone={tone} icon={Wrench} label={t('jobs.inRepairSince', { date })} />;
  }
  return <Badge tone={tone} label={`${t(`statuses.${status}`)} · ${formatDayMonth(updatedAt)}`} />;
}

interface JobCardProps extends SummaryProps {
  readonly onPress: () => void;
  /** The button of the job's next action. */
  readonly action?: ReactNode;
}

export function JobCard({ summary, onPress, action }: JobCardProps): ReactElement {
  const { formatPrice } = useFormatter();
  const { formatAreas, formatDriver, formatVehicle } = useCaseTexts();
  const { vehicle } = summary;
  return (
    <Card flush>
      <Pressable
        role="button"
        onPress={() => onPress()}
        style={({ pressed }) => [styles.body, pressed && styles.pressed]}
      >
        <Row gap="md" align="flex-start">
          <CaseThumbnail photo={summary.photo} />
          <Column gap="none" fill>
            <Row align="flex-start" justify="space-between">
              <AppText variant="bodyStrong">
                {formatDriver(summary.customerName, summary.city)}
              </AppText>
              <AppText variant="heading" style={styles.price}>
                {formatPrice(summary.totalCents)}
              </AppText>
            </Row>
            {vehicle && <AppText variant="secondary">{formatVehicle(vehicle)}</AppText>}
            <AppText variant="secondary">{formatAreas(summary.zones)}</AppText>
          </Column>
        </Row>
        <Divider />
        <Row>
          <Row wrap fill>
            <StatusBadge summary={summary} />
            <UnreadBadge count={summary.unreadMessageCount} />
          </Row>
          <ChevronRight size={sizes.icon} color={colors.textSecondary} />
        </Row>
      </Pressable>
      {action && <View style={styles.action}>{action}</View>}
    </Card>
  );
}

const styles = StyleSheet.create({
  body: { gap: spacing.md, padding: spacing.lg, paddingBottom: spacing.md },
  pressed: { backgroundColor: colors.primaryTint },
  price: { flexShrink: 0 },
  action: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
