import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/app-text';
import { Badge } from '../../../components/badge';
import { Card } from '../../../components/card';
import { Column, Row } from '../../../components/layout';
import type { Schemas } from '../../../core/api/types';
import { useFormatter } from '../../../core/format/use-formatter';
import { colors, spacing } from '../../../theme/tokens';
import { UnreadBadge } from '../../messages/components/unread-badge';
import { useCaseTexts } from '../data/use-case-texts';
import { STATUS_TONES } from '../domain/status';
import { CaseThumbnail } from './case-thumbnail';

interface SummaryProps {
  readonly summary: Schemas['ShopCaseSummary'];
}

function StatusBadge({ summary: { status, slotStart, updatedAt } }: SummaryProps): ReactElement {
  const { t } = useTranslation('shopCases');
  const { formatDayMonth, formatTime } = useFormatter();
  const tone = STATUS_TONES[status];
  if (status === 'booked' && slotStart) {
    const time = formatTime(slotStart);
    return <Badge tone={tone} icon={Clock} label={t('jobs.dropOff', { time })} />;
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
        <Row wrap>
          <StatusBadge summary={summary} />
          <UnreadBadge count={summary.unreadMessageCount} />
        </Row>
      </Pressable>
      {action && <View style={styles.action}>{action}</View>}
    </Card>
  );
}

const styles = StyleSheet.create({
  body: { gap: spacing.md, padding: spacing.lg },
  pressed: { backgroundColor: colors.primaryTint },
  price: { flexShrink: 0 },
  action: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
