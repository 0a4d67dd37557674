import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';

const DEBOUNCE_MS = 200;
const EMPTY_SEARCH = { query: '', isSubmitted: false };

export interface SearchField {
  isOpen: boolean;
  text: string;
  /** Follows `text` after a pause in typing, or at once when it is submitted. */
  search: { query: string; isSubmitted: boolean };
  setText: (text: string) => void;
  openSearch: () => void;
  submitSearch: () => void;
  closeSearch: () => void;
}

export function useSearchField(): SearchField {
  const [isOpen, setIsOpen] = useState(false);
  const [text, setText] = useState('');
  const [search, setSearch] = useState(EMPTY_SEARCH);
  const query = text.trim();

  useEffect(() => {
    if (query === search.query) return undefined;
    const timer = setTimeout(() => setSearch({ query, isSubmitted: false }), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [query, search.query]);

  function closeSearch(): void {
    Keyboard.dismiss();
    setIsOpen(false);
    setText('');
    setSearch(EMPTY_SEARCH);
  }

  return {
    isOpen,
    text,
    search,
    setText,
    openSearch: () => setIsOpen(true),
    submitSearch: () => setSearch({ query, isSubmitted: true }),
    closeSearch,
  };
}
