import { useState } from 'react';
import { useDebounce } from 'use-debounce';
import { MAX_SEARCH_TEXT_LENGTH, type PeopleFilter } from '@skaftin/domain/callables/people';
import { getLongestSearchTerm } from '@skaftin/domain/searchTerms';
import { useCallablePages } from '../data/useCallablePages';

const SEARCH_DEBOUNCE_MS = 300;

export function usePeopleSearch(filter: PeopleFilter, initialText = '') {
  const [text, setText] = useState(initialText);
  const [debouncedText] = useDebounce(text.trim(), SEARCH_DEBOUNCE_MS);
  // A single letter is not indexed, so the search starts at the second.
  const searchText = getLongestSearchTerm(debouncedText) === null ? '' : debouncedText;
  return {
    people: useCallablePages('searchPeople', { searchText, filter }),
    isSearching: searchText !== '',
    fieldProps: {
      value: text,
      onChangeText: setText,
      maxLength: MAX_SEARCH_TEXT_LENGTH,
      placeholder: 'Name, number or email',
    },
  };
}
