import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';

interface MessageDraft {
  readonly text: string;
  readonly setText: (text: string) => void;
  /** Removes `sentText`, and keeps what was typed after it during the send. */
  readonly removeSentText: (sentText: string) => void;
}

/** A thread's unsent text. The query cache holds it: it survives a restart, but not a sign-out. */
export function useMessageDraft(submissionId: string): MessageDraft {
  const queryClient = useQueryClient();
  const queryKey = ['messageDraft', submissionId];
  const getStoredText = (): string => queryClient.getQueryData<string>(queryKey) ?? '';
  const [text, setRenderedText] = useState(getStoredText);

  function setText(nextText: string): void {
    setRenderedText(nextText);
    queryClient.setQueryData(queryKey, nextText);
  }

  function removeSentText(sentText: string): void {
    const storedText = getStoredText().trimStart();
    if (storedText.startsWith(sentText)) {
      setText(storedText.slice(sentText.length).trimStart());
    }
  }

  return { text, setText, removeSentText };
}
