import {
  useMutation,
  useQueryClient,
  type QueryClient,
  type QueryKey,
} from '@tanstack/react-query';
import { useEffect } from 'react';
import { unwrapResponse } from '../../../core/api/api-client';
import type { Schemas } from '../../../core/api/types';
import { useIsOnline } from '../../../core/query/use-is-online';
import { POLL_INTERVAL_MS, useLiveOptions } from '../../../core/query/use-live-options';
import { usePagedQuery, type PagedQuery } from '../../../core/query/use-paged-query';
import { useServices } from '../../../core/services';
import { invalidateCases } from '../../cases/data/case-queries';

type Message = Schemas['Message'];

export function getMessagesKey(submissionId: string): QueryKey {
  return ['messages', submissionId];
}

/** Refreshes a thread, and the badges and lists of both roles that count or quote its messages. */
export function invalidateThread(queryClient: QueryClient, submissionId: string): void {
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
