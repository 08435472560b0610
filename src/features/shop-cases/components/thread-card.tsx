import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/app-text';
import { Card } from '../../../components/card';
import { Column, Row } from '../../../components/layout';
import { Photo } from '../../../components/photo';
import type { Schemas } from '../../../core/api/types';
import { isSameDay } from '../../../core/format/calendar-date';
import { useFormatter } from '../../../core/format/use-formatter';
import { radii } from '../../../theme/tokens';
import { UnreadBadge } from '../../messages/components/unread-badge';
import { useMessageSummary } from '../../messages/data/use-message-summary';
import { useCaseTexts } from '../data/use-case-texts';
import { useCurrentTime } from '../data/use-current-time';
import { CaseThumbnail } from './case-thumbnail';

interface ThreadCardProps {
  readonly thread: Schemas['Thread'];
  readonly onPress: () => void;
}

export function ThreadCard({ thread, onPress }: ThreadCardProps): ReactElement {
  const { t } = useTranslation('shopCases');
  const formatter = useFormatter();
  const { formatAreas, formatDriver } = useCaseTexts();
  const summary = thread.case;
  const summariseMessage = useMessageSummary();
  const { isOwn, photos, sentAt } = thread.lastMessage;
  const text = summariseMessage(thread.lastMessage);
  const isUnread = summary.unreadMessageCount > 0;
  const isFromToday = isSameDay(sentAt, useCurrentTime());

  return (
    <Card onPress={onPress}>
      <Row gap="md" align="flex-start">
        <CaseThumbnail photo={summary.photo} />
        <Column gap="xs" fill>
          <Column gap="none">
            <Row justify="space-between">
              <AppText variant="bodyStrong" numberOfLines={1}>
                {formatDriver(summary.customerName, summary.city)}
              </AppText>
              <AppText variant="secondary" style={styles.time}>
                {isFromToday ? formatter.formatTime(sentAt) : formatter.formatDayMonth(sentAt)}
              </AppText>
            </Row>
            <AppText variant="secondary" numberOfLines={1}>
              {summary.reference} · {formatAreas(summary.zones)}
            </AppText>
          </Column>
          <Row>
            {photos[0] && <Photo source={photos[0]} style={styles.photo} />}
            <AppText variant={isUnread ? 'bodyStrong' : 'body'} numberOfLines={2}>
              {isOwn ? t('threads.ownMessage', { text }) : text}
            </AppText>
          </Row>
          <UnreadBadge count={summary.unreadMessageCount} />
        </Column>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  photo: { width: 32, height: 32, borderRadius: radii.small },
  time: { flexShrink: 0 },
});
