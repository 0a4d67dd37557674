import { useEffect, useState } from 'react';

const DEBOUNCE_MS = 200;
const EMPTY_SEARCH = { query: '', isSubmitted: false };

export interface SearchField {
  text: string;
  /** Follows `text` after a pause in typing, or at once when it is submitted. */
  search: { query: string; isSubmitted: boolean };
  setText: (text: string) => void;
  submitSearch: () => void;
}

/** The field is empty while `isOpen` is false. */
export function useSearchField(isOpen: boolean): SearchField {
  const [text, setText] = useState('');
  const [search, setSearch] = useState(EMPTY_SEARCH);
  const query = text.trim();

  useEffect(() => {
    if (query === search.query) return undefined;
    const timer = setTimeout(() => setSearch({ query, isSubmitted: false }), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [query, search.query]);

  if (!isOpen && (text !== '' || search !== EMPTY_SEARCH)) {
    setText('');
    setSearch(EMPTY_SEARCH);
  }

  return { text, search, setText, submitSearch: () => setSearch({ query, isSubmitted: true }) };
}
