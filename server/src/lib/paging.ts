/** `rows` holds one row more than `pageSize` when a next page exists. */
export function toCursorPage<Row>(rows: Row[], pageSize: number, getCursor: (row: Row) => number) {
  const items = rows.slice(0, pageSize);
  const lastItem = items.at(-1);
  const nextCursor = lastItem && rows.length > pageSize ? String(getCursor(lastItem)) : null;
  return {items, nextCursor};
}
