import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/app-text';
import { Card } from '../../../components/card';
import { Column, Row } from '../../../components/layout';
import { Photo } from '../../../components/photo';
import type { Schemas } from '../../../core/api/types';
import { isSameDay } from '../../../core/format/calendar-date';
import { useFormatter } from '../../../core/format/use-formatter';
import { colors, radii, spacing } from '../../../theme/tokens';
import { useMessageSummary } from '../../messages/data/use-message-summary';
import { useCaseTexts } from '../data/use-case-texts';
import { useCurrentTime } from '../data/use-current-time';
import { CaseThumbnail } from './case-thumbnail';

interface ThreadCardProps {
  readonly thread: Schemas['Thread'];
  readonly onPress: () => void;
}

export function ThreadCard({ thread, onPress }: ThreadCardProps): ReactElement {
  const { t } = useTranslation(['shopCases', 'messages']);
  const formatter = useFormatter();
  const { formatAreas, formatDriver } = useCaseTexts();
  const summary = thread.case;
  const summariseMessage = useMessageSummary();
  const { isOwn, photos, sentAt } = thread.lastMessage;
  const text = summariseMessage(thread.lastMessage);
  const unreadCount = summary.unreadMessageCount;
  const isUnread = unreadCount > 0;
  const isFromToday = isSameDay(sentAt, useCurrentTime());

  return (
    <Card onPress={onPress}>
      <Row gap="md" align="flex-start">
        <CaseThumbnail photo={summary.photo} />
        <Column gap="none" fill>
          <Row justify="space-between">
            <AppText variant="bodyStrong" numberOfLines={1}>
              {formatDriver(summary.customerName, summary.city)}
            </AppText>
            <AppText
              variant={isUnread ? 'secondaryStrong' : 'secondary'}
              color={isUnread ? 'primary' : 'textSecondary'}
              style={styles.time}
            >
              {isFromToday ? formatter.formatTime(sentAt) : formatter.formatDayMonth(sentAt)}
            </AppText>
          </Row>
          <AppText variant="secondary" numberOfLines={1}>
            {formatAreas(summary.zones)}
          </AppText>
          <Row style={styles.preview}>
            {photos[0] && <Photo source={photos[0]} style={styles.photo} />}
            <AppText
              variant={isUnread ? 'secondaryStrong' : 'secondary'}
              color="text"
              numberOfLines={2}
              style={styles.text}
            >
              {isOwn ? t('threads.ownMessage', { text }) : text}
            </AppText>
            {isUnread && (
              <View
                accessible
                role="img"
                aria-label={t('messages:unread', { count: unreadCount })}
                style={styles.counter}
              >
                <AppText variant="caption" color="textOnDark" align="center">
                  {unreadCount}
                </AppText>
              </View>
            )}
          </Row>
        </Column>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  photo: { width: 32, height: 32, borderRadius: radii.small },
  time: { flexShrink: 0 },
  preview: { marginTop: spacing.xs },
  text: { flex: 1 },
  counter: {
    minWidth: 22,
    paddingHorizontal: 6,
    paddingVertical: 2.5,
    backgroundColor: colors.primary,
    borderRadius: radii.pill,
  },
});
