import { useState } from 'react';

import { type Search, useSearch } from './useSearch';

export interface ToggledSearch extends Search {
  isVisible: boolean;
  toggle: () => void;
}

/** A search whose field a header button shows and hides. Hiding it clears the text. */
export function useToggledSearch(): ToggledSearch {
  const search = useSearch();
  const [isVisible, setIsVisible] = useState(false);
  return {
    ...search,
    isVisible,
    toggle: () => {
      setIsVisible(!isVisible);
      search.setText('');
    },
  };
}
