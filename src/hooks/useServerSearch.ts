import { useEffect, useState } from 'react';
import { MAX_SEARCH_LENGTH } from '../utils/text';

const DEBOUNCE_MS = 300;

/** A search field's text, and the debounced `search` parameter for the API. */
export function useServerSearch() {
  const [searchText, setSearchText] = useState('');
  const [search, setSearch] = useState<string | null>(null);

  useEffect(() => {
    const characters = Array.from(searchText.trim());
    const nextSearch = characters.slice(0, MAX_SEARCH_LENGTH).join('') || null;
    const delayMs = nextSearch === null ? 0 : DEBOUNCE_MS;
    const timer = setTimeout(() => setSearch(nextSearch), delayMs);
    return () => clearTimeout(timer);
  }, [searchText]);

  return { searchText, setSearchText, search };
}
