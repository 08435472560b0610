import CarFront from 'lucide-react-native/icons/car-front';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/app-text';
import { Badge } from '../../../components/badge';
import { Button } from '../../../components/button';
import { Column, Row } from '../../../components/layout';
import { ErrorNotice } from '../../../components/notice';
import type { Schemas } from '../../../core/api/types';
import { useFormatter } from '../../../core/format/use-formatter';
import { useIsOnline } from '../../../core/query/use-is-online';
import { sizes, spacing } from '../../../theme/tokens';
import { useSetSlotBlock } from '../data/calendar-queries';
import { getRemainingCapacity } from '../domain/slot-usage';
import { SlotJob } from './slot-job';

interface SlotRowProps {
  readonly slot: Schemas['ShopSlot'];
  /** The slot's bookings that are loaded. The others are only counted. */
  readonly jobs: readonly Schemas['ShopCaseSummary'][];
}

export function SlotRow({ slot, jobs }: SlotRowProps): ReactElement {
  const { bookedCount, blockedCount } = slot;
  const { t } = useTranslation('calendar');
  const { formatTime } = useFormatter();
  const isOnline = useIsOnline();
  const setBlock = useSetSlotBlock(slot.start);
  const remainingCapacity = getRemainingCapacity(slot);
  const time = formatTime(slot.start);

  function renderLine(action: 'block' | 'unblock', badge: ReactElement): ReactElement {
    return (
      <Row gap="none" wrap justify="space-between">
        <Column>{badge}</Column>
        <Button
          compact
          variant="ghost"
          label={t(`slot.${action}`)}
          accessibilityLabel={t(`slot.${action}Label`, { time })}
          disabled={!isOnline || setBlock.isPending}
          onPress={() => setBlock.mutate(blockedCount + (action === 'block' ? 1 : -1))}
        />
      </Row>
    );
  }

  return (
    <Column role="group" aria-label={time} style={styles.slot}>
      <Row gap="md" align="flex-start">
        <Column gap="none" style={styles.times}>
          <AppText variant="heading">{time}</AppText>
          <AppText variant="secondary">{formatTime(slot.end)}</AppText>
        </Column>
        <Column gap="xs" fill>
          {jobs.map((job) => (
            <SlotJob key={job.id} job={job} />
          ))}
          {bookedCount > jobs.length && (
            <Row style={styles.line}>
              <Column>
                <Badge
                  tone="info"
                  icon={CarFront}
                  label={t('slot.booked', { count: bookedCount - jobs.length })}
                />
              </Column>
            </Row>
          )}
          {blockedCount > 0 &&
            renderLine(
              'unblock',
              <Badge
                tone="warning"
                icon={Phone}
                label={t('slot.blocked', { count: blockedCount })}
              />,
            )}
          {remainingCapacity > 0 &&
            renderLine(
              'block',
              <Badge tone="success" label={t('slot.free', { count: remainingCapacity })} />,
            )}
        </Column>
      </Row>
      <ErrorNotice error={setBlock.error} />
    </Column>
  );
}

const styles = StyleSheet.create({
  slot: { paddingLeft: spacing.lg, padding: spacing.sm },
  times: { minWidth: 48 },
  line: { minHeight: sizes.touchTarget },
});
