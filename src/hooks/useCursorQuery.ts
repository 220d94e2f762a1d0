import { type QueryKey, useInfiniteQuery } from '@tanstack/react-query';
import { type CursorPage, getNextCursor } from '../services/api/cursor';

/** A list that the server pages by cursor. `data` holds the loaded rows. */
export function useCursorQuery<Page extends CursorPage, Row>(
  queryKey: QueryKey,
  fetchPage: (cursor: string | undefined) => Promise<Page>,
  getRows: (page: Page) => Row[],
) {
  return useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => fetchPage(pageParam),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: page => getNextCursor(page),
    select: ({ pages }) => pages.flatMap(getRows),
  });
}
