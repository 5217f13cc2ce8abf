export const PAGE_SIZE = 25;

export interface Page<Item> {
  totalCount: number;
  items: Item[];
  /** Absent on the last page. */
  nextOffset?: number;
}

/** Keeps a tool result's size independent of the library's. */
export function paginateRows<Row, Item>(
  rows: readonly Row[],
  toItem: (row: Row) => Item,
  offset = 0,
): Page<Item> {
  const end = offset + PAGE_SIZE;
  return {
    totalCount: rows.length,
    items: rows.slice(offset, end).map(toItem),
    nextOffset: end < rows.length ? end : undefined,
  };
}
