import { useState } from 'react';
import { useDebounce } from 'use-debounce';

const SEARCH_DEBOUNCE_MS = 300;

interface SearchText {
  text: string;
  setText(text: string): void;
  /** The trimmed, debounced text; undefined as soon as the field is blank. */
  query: string | undefined;
}

export function useSearchText(): SearchText {
  const [text, setText] = useState('');
  const trimmedText = text.trim();
  const [debouncedText] = useDebounce(trimmedText, SEARCH_DEBOUNCE_MS);
  return { text, setText, query: (trimmedText && debouncedText) || undefined };
}
