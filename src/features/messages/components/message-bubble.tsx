import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/app-text';
import type { Schemas } from '../../../core/api/types';
import { useFormatter } from '../../../core/format/use-formatter';
import { colors, radii, spacing } from '../../../theme/tokens';

const PREVIEW_LINE_COUNT = 3;

interface MessageBubbleProps {
  readonly message: Schemas['Message'];
  /** Shortens the text, and dates it, for a card that has no day separators. */
  readonly isPreview?: boolean;
}

export function MessageBubble({ message, isPreview = false }: MessageBubbleProps): ReactElement {
  const { t } = useTranslation('messages');
  const { formatTime, formatDateTime } = useFormatter();
  const { isOwn, text } = message;
  const time = (isPreview ? formatDateTime : formatTime)(message.sentAt);
  const status = isOwn && message.read ? t('read', { time }) : time;
  return (
    <View
      accessible
      aria-label={isOwn ? t('ownMessage', { text, status }) : undefined}
      style={[styles.bubble, isOwn ? styles.own : styles.received]}
    >
      <AppText
        selectable={!isPreview}
        numberOfLines={isPreview ? PREVIEW_LINE_COUNT : undefined}
        color={isOwn ? 'textOnDark' : 'text'}
      >
        {text}
      </AppText>
      <AppText variant="secondary" color={isOwn ? 'primaryTint' : 'textSecondary'} align="right">
        {status}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: {
    maxWidth: '85%',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
  },
  own: {
    alignSelf: 'flex-end',
    backgroundColor: colors.primary,
    borderBottomRightRadius: spacing.xs,
  },
  received: {
    alignSelf: 'flex-start',
    backgroundColor: colors.surfaceMuted,
    borderBottomLeftRadius: spacing.xs,
  },
});
