import { useIsMutating, useMutation, useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { unwrapResponse } from '../../../core/api/api-client';
import type { Schemas } from '../../../core/api/types';
import { updatePagedItems } from '../../../core/query/update-paged-items';
import { useServices } from '../../../core/services';
import { usePhotoUpload } from '../../photos/data/use-photo-upload';
import type { MessageContent } from '../store/message-draft-store';
import { getMessagesKey, invalidateThread, useMessages } from './message-queries';
import type { MessageDraft } from './use-message-draft';

type Message = Schemas['Message'];

/** A poll can have loaded `message` before the response to its write arrived. */
function prependMessage(messages: Message[], message: Message): Message[] {
  return messages.some(({ id }) => id === message.id) ? messages : [message, ...messages];
}

/** Reports whether the newest own message is `content`, and was absent from `previousMessages`. */
function isDelivered(
  content: MessageContent,
  previousMessages: readonly Message[],
  messages: readonly Message[],
): boolean {
  const newest = messages.find((message) => message.isOwn);
  return (
    newest?.text === content.text &&
    newest.photos.length === content.photos.length &&
    !previousMessages.some(({ id }) => id === newest.id)
  );
}

interface MessageSender {
  /** Does nothing while a message of the thread is being sent. */
  readonly send: (content: MessageContent, onSuccess: () => void) => void;
  /** Also covers a send that started before the screen was opened. */
  readonly isPending: boolean;
  readonly error: Error | null;
}

/** The sent content leaves `draft` even when the screen was closed during the send. */
export function useSendMessage(submissionId: string, draft: MessageDraft): MessageSender {
  const { api } = useServices();
  const queryClient = useQueryClient();
  const sendWithPhotos = usePhotoUpload(draft.photoList, 'message');

  function postMessage(body: Schemas['MessageInput']): Promise<Message> {
    const header = { 'Idempotency-Key': draft.getIdempotencyKey() };
    return unwrapResponse(api.POST('/messages', { params: { header }, body }));
  }

  const messages = useMessages(submissionId).data;
  const mutationKey = ['sendMessage', submissionId];
  const {
    mutate,
    reset,
    error,
    variables: sentContent,
    context: previousMessages,
  } = useMutation({
    mutationKey,
    mutationFn: ({ text, photos }: MessageContent) =>
      sendWithPhotos(photos, (photoKeys) => postMessage({ submissionId, text, photoKeys })),
    onMutate: () => messages,
    onSuccess: (message, content) => {
      draft.removeSentContent(content);
      updatePagedItems<Message>(queryClient, getMessagesKey(submissionId), (messages, pageIndex) =>
        pageIndex === 0 ? prependMessage(messages, message) : messages,
      );
      invalidateThread(queryClient, submissionId);
    },
  });

  // After a lost response, a poll shows that the server has the message.
  const isConfirmed =
    error && previousMessages && messages && isDelivered(sentContent, previousMessages, messages);
  const acceptDelivery = useEffectEvent(() => {
    if (sentContent) {
      draft.removeSentContent(sentContent);
    }
    reset();
  });
  useEffect(() => {
    if (isConfirmed) {
      acceptDelivery();
    }
  }, [isConfirmed]);

  function send(content: MessageContent, onSuccess: () => void): void {
    if (queryClient.isMutating({ mutationKey }) === 0) {
      mutate(content, { onSuccess });
    }
  }

  return { send, isPending: useIsMutating({ mutationKey }) > 0, error };
}
