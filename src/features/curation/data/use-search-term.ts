import { useEffect, useState } from 'react';

const DEBOUNCE_DELAY_MS = 300;

/** Returns `text` once typing has paused. Part of a SIRET loses its separators. */
export function useSearchTerm(text: string): string {
  const [term, setTerm] = useState('');
  useEffect(() => {
    const nextTerm = /^[\d\s.-]+$/.test(text) ? text.replace(/\D/g, '') : text.trim();
    const timer = setTimeout(() => setTerm(nextTerm), DEBOUNCE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [text]);
  return term;
}
