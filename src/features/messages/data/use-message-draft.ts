import { useStore } from 'zustand';
import { useServices } from '../../../core/services';
import { getPhotoId } from '../../photos/domain/draft-photo';
import { removePhotoFiles } from '../../photos/data/photo-files';
import type { PhotoList } from '../../photos/domain/photo-list';
import { useMessageDraftStore, type MessageContent } from '../store/message-draft-store';

const EMPTY_CONTENT: MessageContent = { text: '', photos: [] };

export interface MessageDraft {
  readonly text: string;
  readonly setText: (text: string) => void;
  readonly photoList: PhotoList;
  /** The key lasts as long as the content, so a resend after a restart adds no second message. */
  readonly getIdempotencyKey: () => string;
  /** Removes what was sent, and keeps what was added during the send. */
  readonly removeSentContent: (sent: MessageContent) => void;
}

/** A thread's unsent text and photos, which survive a restart but not a sign-out. */
export function useMessageDraft(submissionId: string): MessageDraft {
  const { platform } = useServices();
  const store = useMessageDraftStore();
  const { text, photos } = useStore(store, (drafts) => drafts[submissionId] ?? EMPTY_CONTENT);

  function updateDraft(getChanges: (current: MessageContent) => Partial<MessageContent>): void {
    const current = store.getState()[submissionId] ?? EMPTY_CONTENT;
    const next = { ...current, ...getChanges(current) };
    const isEmpty = next.text === '' && next.photos.length === 0;
    store.setState({ [submissionId]: isEmpty ? undefined : next });
  }

  function getIdempotencyKey(): string {
    const idempotencyKey = store.getState()[submissionId]?.idempotencyKey ?? platform.createUuid();
    updateDraft(() => ({ idempotencyKey }));
    return idempotencyKey;
  }

  function removeSentContent(sent: MessageContent): void {
    const sentIds = sent.photos.map(getPhotoId);
    updateDraft((current) => {
      const currentText = current.text.trimStart();
      return {
        text: currentText.startsWith(sent.text)
          ? currentText.slice(sent.text.length).trimStart()
          : current.text,
        photos: current.photos.filter((photo) => !sentIds.includes(getPhotoId(photo))),
        idempotencyKey: undefined,
      };
    });
    removePhotoFiles(platform.photoFiles, sent.photos);
  }

  return {
    text,
    setText: (nextText) => updateDraft(() => ({ text: nextText })),
    photoList: {
      photos,
      update: (transform) => updateDraft((current) => ({ photos: transform(current.photos) })),
    },
    getIdempotencyKey,
    removeSentContent,
  };
}
