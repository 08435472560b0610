import { useNavigation } from '@react-navigation/native';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/app-text';
import { Button } from '../../../components/button';
import { Card } from '../../../components/card';
import { Row } from '../../../components/layout';
import type { Schemas } from '../../../core/api/types';
import { useMessages } from '../data/message-queries';
import { MessageBubble } from './message-bubble';
import { UnreadBadge } from './unread-badge';

const PREVIEW_MESSAGE_COUNT = 2;

interface ThreadPreviewProps {
  readonly submission: Schemas['Submission'];
  /** The Thread screen's title, which names the other party. */
  readonly title: string;
}

/** The latest messages of a submission. Renders nothing for a closed thread without any. */
export function ThreadPreview({ submission, title }: ThreadPreviewProps): ReactElement | null {
  const { t } = useTranslation('messages');
  const navigation = useNavigation();
  const { id: submissionId, isThreadOpen: isOpen, unreadMessageCount } = submission;
  const { data: messages = [] } = useMessages(submissionId);
  if (!isOpen && messages.length === 0 && unreadMessageCount === 0) {
    return null;
  }

  return (
    <Card label={t('title')}>
      <Row justify="space-between">
        <AppText variant="overline" role="heading">
          {t('title')}
        </AppText>
        <UnreadBadge count={unreadMessageCount} />
      </Row>
      {messages
        .slice(0, PREVIEW_MESSAGE_COUNT)
        .reverse()
        .map((message) => (
          <MessageBubble key={message.id} message={message} isPreview />
        ))}
      <Button
        compact
        variant="secondary"
        icon={MessageCircle}
        label={t(isOpen ? 'write' : 'open')}
        onPress={() => navigation.navigate('Thread', { submissionId, title, isOpen })}
      />
    </Card>
  );
}
