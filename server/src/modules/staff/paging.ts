export const STAFF_PAGE_SIZE = 50;
const QUEUE_PAGE_SIZE = 20;

export interface QueueRange {
  limit: number;
  offset: number;
}

export interface QueuePage<Row> {
  rows: Row[];
  pageNumber: number;
  hasNextPage: boolean;
}

/** The queues are short and are worked from the front, so they page by offset. */
export async function readQueuePage<Row>(
  pageNumber: number,
  listRows: (range: QueueRange) => Promise<Row[]>,
): Promise<QueuePage<Row>> {
  const offset = (pageNumber - 1) * QUEUE_PAGE_SIZE;
  const rows = await listRows({limit: QUEUE_PAGE_SIZE + 1, offset});
  return {
    rows: rows.slice(0, QUEUE_PAGE_SIZE),
    pageNumber,
    hasNextPage: rows.length > QUEUE_PAGE_SIZE,
  };
}
