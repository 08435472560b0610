import { useStore } from 'zustand';
import { useServices } from '../../../core/services';

interface MessageDraft {
  readonly text: string;
  readonly setText: (text: string) => void;
  /** Removes `sentText`, and keeps what was typed after it during the send. */
  readonly removeSentText: (sentText: string) => void;
}

/** A thread's unsent text, which survives a restart but not a sign-out. */
export function useMessageDraft(submissionId: string): MessageDraft {
  const { messageDraftStore } = useServices();
  const text = useStore(messageDraftStore, (drafts) => drafts[submissionId] ?? '');

  function setText(nextText: string): void {
    messageDraftStore.setState({ [submissionId]: nextText || undefined });
  }

  function removeSentText(sentText: string): void {
    const currentText = messageDraftStore.getState()[submissionId]?.trimStart();
    if (currentText?.startsWith(sentText)) {
      setText(currentText.slice(sentText.length).trimStart());
    }
  }

  return { text, setText, removeSentText };
}
