import { useCallback, useState } from 'react';

/** Returns the most recently registered id, the function that registers an id until its result is called, and the count. */
export const useIdStack = (): [topId: string | undefined, registerId: (id: string) => () => void, idCount: number] => {
  const [ids, setIds] = useState<string[]>([]);

  const registerId = useCallback((newId: string) => {
    setIds((previousIds) => [...previousIds, newId]);
    return () => setIds((previousIds) => previousIds.filter((id) => id !== newId));
  }, []);

  return [ids.at(-1), registerId, ids.length];
};
