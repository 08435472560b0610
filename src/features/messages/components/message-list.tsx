import { useState, type ReactElement, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, type ListRenderItemInfo } from 'react-native';
import { AppText } from '../../../components/app-text';
import { Column } from '../../../components/layout';
import { loadNextPage, NextPageState } from '../../../components/list-screen';
import type { Schemas } from '../../../core/api/types';
import { addDays, convertToCalendarDate } from '../../../core/format/calendar-date';
import { useFormatter } from '../../../core/format/use-formatter';
import type { PagedQuery } from '../../../core/query/use-paged-query';
import { colors, spacing } from '../../../theme/tokens';
import { MessageBubble } from './message-bubble';

type Message = Schemas['Message'];

interface MessageListProps {
  readonly query: PagedQuery<Message>;
  readonly ref: Ref<FlatList<Message>>;
}

/** A thread with its newest message at the bottom. Scrolling up loads older pages. */
export function MessageList({ query, ref }: MessageListProps): ReactElement {
  const { t } = useTranslation('messages');
  const { formatLongDate } = useFormatter();
  const [openedAt] = useState(Date.now);
  const today = convertToCalendarDate(Math.max(openedAt, query.dataUpdatedAt));
  const messages = query.data ?? [];

  function getDayLabel({ sentAt }: Message): string {
    const sentDate = convertToCalendarDate(sentAt);
    if (sentDate === today) {
      return t('today');
    }
    return sentDate === addDays(today, -1) ? t('yesterday') : formatLongDate(sentAt);
  }

  function renderMessage({ item, index }: ListRenderItemInfo<Message>): ReactElement {
    const olderMessage = messages[index + 1];
    const dayLabel = getDayLabel(item);
    const isFirstOfDay = !olderMessage || getDayLabel(olderMessage) !== dayLabel;
    return (
      <Column gap="sm">
        {isFirstOfDay && (
          <AppText variant="overline" role="heading" align="center" style={styles.day}>
            {dayLabel}
          </AppText>
        )}
        <MessageBubble message={item} />
      </Column>
    );
  }

  return (
    <FlatList
      ref={ref}
      inverted
      keyboardDismissMode="on-drag"
      data={messages}
      keyExtractor={({ id }) => id}
      renderItem={renderMessage}
      onEndReached={() => loadNextPage(query)}
      ListFooterComponent={<NextPageState query={query} />}
      style={styles.list}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  list: { flex: 1, backgroundColor: colors.surface },
  content: { gap: spacing.sm, paddingHorizontal: spacing.xl, paddingVertical: spacing.lg },
  day: { paddingVertical: spacing.sm },
});
