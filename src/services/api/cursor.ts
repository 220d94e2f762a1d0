export interface CursorPage {
  cursor: string | null;
  hasMore: boolean;
}

export function getNextCursor(page: CursorPage) {
  return page.hasMore ? page.cursor : null;
}
