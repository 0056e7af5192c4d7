import { useState } from 'react';
import { FIRST_PAGE_SIZE } from '@/services/library/readLibraryPage';

interface PageLimit {
  limit: number;
  extendLimit: (loadedRowCount: number) => void;
}

/**
 * Paginates a list by raising its query's row limit, which is reset when `resetKey` changes. The rows always come from
 * one read, so a write cannot leave a gap or a duplicate. Doubling keeps the total cost linear in the rows scrolled.
 */
export const usePageLimit = (resetKey = ''): PageLimit => {
  const [state, setState] = useState({ resetKey, limit: FIRST_PAGE_SIZE });
  if (state.resetKey !== resetKey) setState({ resetKey, limit: FIRST_PAGE_SIZE });

  return { limit: state.limit, extendLimit: (loadedRowCount) => setState({ resetKey, limit: loadedRowCount * 2 }) };
};
