export const STAFF_PAGE_SIZE = 50;

/** `rows` holds one row more than a page when a next page exists. */
export function toCursorPage<Row>(rows: Row[], getCursor: (row: Row) => number) {
  const items = rows.slice(0, STAFF_PAGE_SIZE);
  const lastItem = items.at(-1);
  const nextCursor = lastItem && rows.length > items.length ? String(getCursor(lastItem)) : null;
  return {items, nextCursor};
}

/** The queues are short and are worked from the front, so they page by offset. */
export function getQueueRange(pageNumber: number) {
  return {limit: STAFF_PAGE_SIZE, offset: (pageNumber - 1) * STAFF_PAGE_SIZE};
}
