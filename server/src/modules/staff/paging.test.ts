import {expect, test} from 'vitest';
import {readQueuePage} from './paging.ts';

test.each([
  {rowCount: 20, pageNumber: 1, firstRow: 1, lastRow: 20, hasNextPage: false},
  {rowCount: 21, pageNumber: 1, firstRow: 1, lastRow: 20, hasNextPage: true},
  {rowCount: 21, pageNumber: 2, firstRow: 21, lastRow: 21, hasNextPage: false},
])(
  'page $pageNumber of $rowCount rows has rows $firstRow to $lastRow and hasNextPage $hasNextPage',
  async ({rowCount, pageNumber, firstRow, lastRow, hasNextPage}) => {
    const rows = Array.from({length: rowCount}, (_, index) => index + 1);

    const page = await readQueuePage(pageNumber, async ({limit, offset}) =>
      rows.slice(offset, offset + limit),
    );

    expect([page.rows.at(0), page.rows.at(-1)]).toEqual([firstRow, lastRow]);
    expect(page.hasNextPage).toBe(hasNextPage);
  },
);
