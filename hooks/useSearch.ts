import { useEffect, useState } from 'react';

const DEBOUNCE_MS = 250;

export interface Search {
  /** The text as typed, for `SearchField`. */
  text: string;
  setText: (text: string) => void;
  /** The trimmed text once typing pauses, for the request. */
  term: string;
}

export function useSearch(): Search {
  const [text, setText] = useState('');
  const [debouncedText, setDebouncedText] = useState('');
  useEffect(() => {
    const timeout = setTimeout(() => setDebouncedText(text), DEBOUNCE_MS);
    return () => clearTimeout(timeout);
  }, [text]);
  return { text, setText, term: text && debouncedText.trim() };
}
