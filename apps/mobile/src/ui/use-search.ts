import { useState } from 'react';
import { useDebouncedValue } from './use-debounced-value';

export interface Search {
  text: string;
  /** `text` after a pause in typing. Pass it to the list's query. */
  query: string;
  setText: (text: string) => void;
}

export function useSearch(): Search {
  const [text, setText] = useState('');
  return { text, query: useDebouncedValue(text.trim()), setText };
}
