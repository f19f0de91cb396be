// The search field's text, and the results that follow it after a pause in typing.
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { debounce } from 'es-toolkit';
import { useEffect, useState } from 'react';
import {
  isSearchable,
  MAX_QUERY_LENGTH,
  PAGE_SIZE,
  searchAirports,
  type SearchResult,
  TYPING_PAUSE_MS,
  warmSearch,
} from '../../core/airports/search/search';
import { useRuntime } from '../runtime';

export interface Search {
  text: string;
  type(text: string): void;
  /** Searches without waiting for a pause. */
  submit(text: string): void;
  /** The last result stays until the next is in. Null while the text is too short to search for. */
  result: SearchResult | null;
  searching: boolean;
  failed: boolean;
  retry(): unknown;
  showMore(): void;
}

export function useSearch(): Search {
  const { airports } = useRuntime();
  const [text, setText] = useState('');
  const [{ query, limit }, setRequest] = useState({ query: '', limit: PAGE_SIZE });
  const [ask] = useState(() =>
    debounce(
      (typed: string) => setRequest({ query: typed.trim().slice(0, MAX_QUERY_LENGTH), limit: PAGE_SIZE }),
      TYPING_PAUSE_MS,
    ),
  );
  useEffect(() => ask.cancel, [ask]);
  useQuery({ queryKey: ['search', 'warm'], queryFn: () => warmSearch(airports), gcTime: Infinity });

  // Each query has its own key, so a slow answer to an older one never shows in place of a newer one's.
  const {
    data = null,
    isFetching,
    isError,
    refetch,
  } = useQuery({
    queryKey: ['search', query, limit],
    queryFn: () => (isSearchable(query) ? searchAirports(airports, query, limit) : null),
    placeholderData: keepPreviousData,
  });

  function type(typed: string): void {
    setText(typed);
    ask(typed);
    if (!isSearchable(typed)) ask.flush();
  }

  return {
    text,
    type,
    submit(typed) {
      type(typed);
      ask.flush();
    },
    result: isSearchable(query) ? data : null,
    searching: isFetching && isSearchable(query),
    failed: isError,
    retry: refetch,
    showMore() {
      if (data?.hasMore && !isFetching) setRequest({ query, limit: limit * 2 });
    },
  };
}
