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
import { spacing } from '../../../theme/tokens';
import { useSetSlotBlock } from '../data/calendar-queries';
import { getRemainingCapacity } from '../domain/slot-usage';

export function SlotRow({ slot }: { readonly slot: Schemas['ShopSlot'] }): ReactElement {
  const { bookedCount, blockedCount } = slot;
  const { t } = useTranslation('calendar');
  const { formatTime } = useFormatter();
  const isOnline = useIsOnline();
  const setBlock = useSetSlotBlock(slot.start);
  const remainingCapacity = getRemainingCapacity(slot);
  const time = formatTime(slot.start);

  function renderButton(action: 'block' | 'unblock', newBlockedCount: number): ReactElement {
    return (
      <Button
        compact
        variant={action === 'block' ? 'secondary' : 'ghost'}
        label={t(`slot.${action}`)}
        accessibilityLabel={t(`slot.${action}Label`, { time })}
        disabled={!isOnline || setBlock.isPending}
        onPress={() => setBlock.mutate(newBlockedCount)}
      />
    );
  }

  return (
    <Column role="group" aria-label={time} style={styles.slot}>
      <Row>
        <Column gap="xs" fill>
          <AppText variant="heading">{`${time} – ${formatTime(slot.end)}`}</AppText>
          <Row gap="xs" wrap>
            {bookedCount > 0 && (
              <Badge tone="info" icon={CarFront} label={t('slot.booked', { count: bookedCount })} />
            )}
            {blockedCount > 0 && (
              <Badge
                tone="warning"
                icon={Phone}
                label={t('slot.blocked', { count: blockedCount })}
              />
            )}
            {remainingCapacity > 0 && (
              <Badge tone="success" label={t('slot.free', { count: remainingCapacity })} />
            )}
          </Row>
        </Column>
        <Column gap="xs">
          {remainingCapacity > 0 && renderButton('block', blockedCount + 1)}
          {blockedCount > 0 && renderButton('unblock', blockedCount - 1)}
        </Column>
      </Row>
      <ErrorNotice error={setBlock.error} />
    </Column>
  );
}

const styles = StyleSheet.create({
  slot: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
