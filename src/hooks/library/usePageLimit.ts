import { useState } from 'react';
import { FIRST_PAGE_SIZE } from '@/services/library/readLibraryPage';
import type { LibraryCriteria } from '@/types/library.types';

interface PageLimit {
  limit: number;
  extendLimit: (loadedRowCount: number) => void;
}

/**
 * Paginates a list by raising its query's row limit, which is reset when `criteria` changes. The rows always come from
 * one read, so a write cannot leave a gap or a duplicate. Doubling keeps the total cost linear in the rows scrolled.
 */
export const usePageLimit = (criteria?: LibraryCriteria): PageLimit => {
  const [state, setState] = useState({ criteria, limit: FIRST_PAGE_SIZE });
  if (state.criteria !== criteria) setState({ criteria, limit: FIRST_PAGE_SIZE });

  return { limit: state.limit, extendLimit: (loadedRowCount) => setState({ criteria, limit: loadedRowCount * 2 }) };
};
