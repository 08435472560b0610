import Camera from 'lucide-react-native/icons/camera';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Send from 'lucide-react-native/icons/send';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Keyboard, StyleSheet } from 'react-native';
import { Button } from '../../../components/button';
import { IconButton } from '../../../components/icon-button';
import { Row } from '../../../components/layout';
import { Notice } from '../../../components/notice';
import { TextField } from '../../../components/text-field';
import { hasErrorCode } from '../../../core/api/api-error';
import { useErrorMessage } from '../../../core/api/use-error-message';
import { useIsOnline } from '../../../core/query/use-is-online';
import { colors, sizes, spacing } from '../../../theme/tokens';
import { PhotoField } from '../../photos/components/photo-field';
import { useMessageDraft } from '../data/use-message-draft';
import { useSendMessage } from '../data/use-send-message';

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
  const { send, isPending, error } = useSendMessage(submissionId, draft);
  const [isAttaching, setIsAttaching] = useState(false);
  const { photos } = draft.photoList;
  const text = draft.text.trim();
  const isTooLong = [...text].length > MAX_MESSAGE_LENGTH;
  const isClosed = hasErrorCode(error, 'thread_closed');
  const hasContent = text !== '' || photos.length > 0;
  const hasRejectedPhoto = photos.some((photo) => photo.rejection);
  const canSend = isOnline && hasContent && !isTooLong && !hasRejectedPhoto && !isClosed;

  function sendMessage(): void {
    setIsAttaching(false);
    // On a small phone, the photos and a failure notice do not fit above the keyboard.
    if (photos.length > 0) {
      Keyboard.dismiss();
    }
    send({ text, photos }, onSend);
  }

  return (
    <>
      {error && !hasRejectedPhoto && (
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
      {(isAttaching || photos.length > 0) && <PhotoField list={draft.photoList} />}
      <TextField
        inlineLabel
        multiline
        label={t('write')}
        value={draft.text}
        onChangeText={draft.setText}
        hint={!isOnline && hasContent ? t('offline') : undefined}
        error={isTooLong ? t('lengthLimit', { limit: MAX_MESSAGE_LENGTH }) : undefined}
        trailing={
          <Row gap="none" style={styles.buttons}>
            {photos.length === 0 && (
              <IconButton
                icon={isAttaching ? X : Camera}
                color="primary"
                label={t(isAttaching ? 'cancelPhotos' : 'addPhotos')}
                onPress={() => setIsAttaching(!isAttaching)}
              />
            )}
            {isPending ? (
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
            )}
          </Row>
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { marginRight: -spacing.sm },
  spinner: { width: sizes.touchTarget },
});
