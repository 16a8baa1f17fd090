export const STAFF_PAGE_SIZE = 50;

/** The queues are short and are worked from the front, so they page by offset. */
export function getQueueRange(pageNumber: number) {
  return {limit: STAFF_PAGE_SIZE, offset: (pageNumber - 1) * STAFF_PAGE_SIZE};
}
