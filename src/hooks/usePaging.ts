import {useMemo, useState} from 'react';

export const PAGE_SIZE = 25;

export interface Paging {
  maxCount: number;
  /** Does nothing while the list is shorter than `maxCount`: it is then complete, or still loading. */
  loadNextPage(loadedCount: number): void;
}

/** The limit of a list that grows as it is scrolled. A new `listKey` returns to the first page. */
export function usePaging(listKey: string, pageSize = PAGE_SIZE): Paging {
  const [paging, setPaging] = useState({listKey, maxCount: pageSize});
  const maxCount = paging.listKey === listKey ? paging.maxCount : pageSize;
  return useMemo(
    () => ({
      maxCount,
      loadNextPage(loadedCount) {
        if (loadedCount >= maxCount) {
          setPaging({listKey, maxCount: maxCount + pageSize});
        }
      },
    }),
    [listKey, maxCount, pageSize],
  );
}
