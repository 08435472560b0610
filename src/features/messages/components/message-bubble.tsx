import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/app-text';
import { PhotoStrip } from '../../../components/photo-strip';
import type { Schemas } from '../../../core/api/types';
import { useFormatter } from '../../../core/format/use-formatter';
import { colors, radii, spacing } from '../../../theme/tokens';
import { useMessageSummary } from '../data/use-message-summary';

const PREVIEW_LINE_COUNT = 3;
const SINGLE_PHOTO_HEIGHT = 180;
const SMALL_PHOTO_HEIGHT = 96;

interface MessageBubbleProps {
  readonly message: Schemas['Message'];
  /** Shortens the text, and dates it, for a card that has no day separators. */
  readonly isPreview?: boolean;
}

export function MessageBubble({ message, isPreview = false }: MessageBubbleProps): ReactElement {
  const { t } = useTranslation('messages');
  const { formatTime, formatDateTime } = useFormatter();
  const summariseMessage = useMessageSummary();
  const { isOwn, text, photos } = message;
  const time = (isPreview ? formatDateTime : formatTime)(message.sentAt);
  const status = isOwn && message.read ? t('read', { time }) : time;
  const photoHeight = photos.length === 1 && !isPreview ? SINGLE_PHOTO_HEIGHT : SMALL_PHOTO_HEIGHT;
  return (
    <View
      style={[
        styles.bubble,
        isOwn ? styles.own : styles.received,
        photos.length > 0 && styles.withPhotos,
      ]}
    >
      <PhotoStrip photos={photos} height={photoHeight} />
      <View
        accessible
        aria-label={
          isOwn ? t('ownMessage', { text: summariseMessage(message), status }) : undefined
        }
        style={styles.caption}
      >
        {text !== '' && (
          <AppText
            selectable={!isPreview}
            numberOfLines={isPreview ? PREVIEW_LINE_COUNT : undefined}
            color={isOwn ? 'textOnDark' : 'text'}
          >
            {text}
          </AppText>
        )}
        <AppText variant="secondary" color={isOwn ? 'primaryTint' : 'textSecondary'} align="right">
          {status}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: { maxWidth: '85%', padding: spacing.xs, borderRadius: radii.card },
  withPhotos: { width: '85%' },
  caption: { paddingHorizontal: spacing.sm, paddingVertical: spacing.xs },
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
