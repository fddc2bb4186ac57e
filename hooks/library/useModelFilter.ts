import { useState } from 'react';

import type { ModelFilter } from '@/services/library/modelFilter';
import type { ModelCategory } from '@/types/catalog';
import type { ModelSource } from '@/types/model';

export interface ModelFilterControls {
  filter: ModelFilter;
  /** Also clears the category and the query. */
  selectSource(source: ModelSource): void;
  selectCategory(category: ModelCategory | null): void;
  /** Also clears the category, which would hide matches. */
  changeQuery(query: string): void;
}

function createFilter(source: ModelSource): ModelFilter {
  return { source, category: null, query: '' };
}

export function useModelFilter(initialSource: ModelSource = 'builtin'): ModelFilterControls {
  const [filter, setFilter] = useState(() => createFilter(initialSource));
  return {
    filter,
    selectSource: (source) => setFilter(createFilter(source)),
    selectCategory: (category) => setFilter({ ...filter, category }),
    changeQuery: (query) => setFilter({ ...filter, category: null, query }),
  };
}
