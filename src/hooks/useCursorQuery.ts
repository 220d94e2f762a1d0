import { type QueryKey, useInfiniteQuery } from '@tanstack/react-query';

interface CursorPage {
  cursor: string | null;
  hasMore: boolean;
}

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
    getNextPageParam: page => (page.hasMore ? page.cursor : null),
    select: ({ pages }) => pages.flatMap(getRows),
  });
}
