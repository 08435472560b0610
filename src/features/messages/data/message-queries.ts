import {
  useIsMutating,
  useMutation,
  useQueryClient,
  type QueryClient,
  type QueryKey,
} from '@tanstack/react-query';
import { useEffect } from 'react';
import { unwrapResponse } from '../../../core/api/api-client';
import type { Schemas } from '../../../core/api/types';
import { updatePagedItems } from '../../../core/query/update-paged-items';
import { useIsOnline } from '../../../core/query/use-is-online';
import { POLL_INTERVAL_MS, useLiveOptions } from '../../../core/query/use-live-options';
import { usePagedQuery, type PagedQuery } from '../../../core/query/use-paged-query';
import { useServices } from '../../../core/services';
import { invalidateCases } from '../../cases/data/case-queries';
import { usePhotoUpload } from '../../photos/data/use-photo-upload';
import type { MessageContent } from '../store/message-draft-store';
import type { MessageDraft } from './use-message-draft';

type Message = Schemas['Message'];

function getMessagesKey(submissionId: string): QueryKey {
  return ['messages', submissionId];
}

/** Refreshes a thread, and the badges and lists of both roles that count or quote its messages. */
function invalidateThread(queryClient: QueryClient, submissionId: string): void {
  void queryClient.invalidateQueries({ queryKey: getMessagesKey(submissionId) });
  void queryClient.invalidateQueries({ queryKey: ['shop'] });
  void invalidateCases(queryClient);
}

/** Lists a thread, newest message first. */
export function useMessages(
  submissionId: string,
  refetchInterval = POLL_INTERVAL_MS,
): PagedQuery<Message> {
  const { api } = useServices();
  return usePagedQuery({
    ...useLiveOptions(),
    refetchInterval,
    queryKey: getMessagesKey(submissionId),
    fetchPage: (cursor) =>
      unwrapResponse(
        api.GET('/submissions/{submissionId}/messages', {
          params: { path: { submissionId }, query: { cursor } },
        }),
      ),
  });
}

/** A poll can have loaded `message` before the response to its write arrived. */
function prependMessage(messages: Message[], message: Message): Message[] {
  return messages.some(({ id }) => id === message.id) ? messages : [message, ...messages];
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

  const mutationKey = ['sendMessage', submissionId];
  const { mutate, error } = useMutation({
    mutationKey,
    mutationFn: ({ text, photos }: MessageContent) =>
      sendWithPhotos(photos, (photoKeys) => postMessage({ submissionId, text, photoKeys })),
    onSuccess: (message, content) => {
      draft.removeSentContent(content);
      updatePagedItems<Message>(queryClient, getMessagesKey(submissionId), (messages, pageIndex) =>
        pageIndex === 0 ? prependMessage(messages, message) : messages,
      );
      invalidateThread(queryClient, submissionId);
    },
  });

  function send(content: MessageContent, onSuccess: () => void): void {
    if (queryClient.isMutating({ mutationKey }) === 0) {
      mutate(content, { onSuccess });
    }
  }

  return { send, isPending: useIsMutating({ mutationKey }) > 0, error };
}

/** Marks the other party's loaded messages as read. A failure is retried after the next poll. */
export function useReadReceipt(submissionId: string, query: PagedQuery<Message>): void {
  const { api } = useServices();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const messageId = query.data?.find((message) => !message.isOwn && !message.read)?.id;
  const { mutate: markRead } = useMutation({
    mutationFn: (body: Schemas['MessageReadInput']) =>
      unwrapResponse(
        api.POST('/submissions/{submissionId}/messages/read', {
          params: { path: { submissionId } },
          body,
        }),
      ),
    onSuccess: () => invalidateThread(queryClient, submissionId),
  });

  useEffect(() => {
    if (messageId && isOnline) {
      markRead({ messageId });
    }
  }, [markRead, messageId, isOnline, query.dataUpdatedAt]);
}
