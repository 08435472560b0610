import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Send from 'lucide-react-native/icons/send';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Button } from '../../../components/button';
import { IconButton } from '../../../components/icon-button';
import { Notice } from '../../../components/notice';
import { TextField } from '../../../components/text-field';
import { hasErrorCode } from '../../../core/api/api-error';
import { useErrorMessage } from '../../../core/api/use-error-message';
import { useIsOnline } from '../../../core/query/use-is-online';
import { colors, sizes } from '../../../theme/tokens';
import { useSendMessage } from '../data/message-queries';
import { useMessageDraft } from '../data/use-message-draft';

const MAX_MESSAGE_LENGTH = 2000;

interface MessageComposerProps {
  readonly submissionId: string;
  readonly onSend: () => void;
}

export function MessageComposer({ submissionId, onSend }: MessageComposerProps): ReactElement {
  const { t } = useTranslation('messages');
  const getErrorMessage = useErrorMessage();
  const isOnline = useIsOnline();
  const draft = useMessageDraft(submissionId);
  const { mutate, isPending, error } = useSendMessage(submissionId, draft.removeSentText);
  const text = draft.text.trim();
  const isTooLong = [...text].length > MAX_MESSAGE_LENGTH;
  const isClosed = hasErrorCode(error, 'thread_closed');
  const canSend = isOnline && text !== '' && !isTooLong && !isClosed;

  function sendMessage(): void {
    mutate(text, { onSuccess: onSend });
  }

  return (
    <>
      {error && (
        <Notice tone="danger" title={t('notSent')} message={getErrorMessage(error)}>
          {canSend && (
            <Button
              compact
              variant="danger"
              icon={RotateCw}
              label={t('retry')}
              onPress={sendMessage}
            />
          )}
        </Notice>
      )}
      <TextField
        inlineLabel
        multiline
        label={t('write')}
        value={draft.text}
        onChangeText={draft.setText}
        hint={!isOnline && text !== '' ? t('offline') : undefined}
        error={isTooLong ? t('lengthLimit', { limit: MAX_MESSAGE_LENGTH }) : undefined}
        trailing={
          isPending ? (
            <ActivityIndicator
              aria-label={t('sending')}
              color={colors.primary}
              style={styles.spinner}
            />
          ) : (
            <IconButton
              icon={Send}
              color="primary"
              label={t('send')}
              disabled={!canSend}
              onPress={sendMessage}
            />
          )
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  spinner: { width: sizes.touchTarget },
});
