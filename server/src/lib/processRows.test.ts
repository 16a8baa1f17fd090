import {afterEach, expect, test, vi} from 'vitest';
import {processRows} from './processRows.ts';

afterEach(() => vi.useRealTimers());

test('a failing row is reported after the other rows are processed', async () => {
  const processRow = vi.fn().mockRejectedValueOnce(new Error('Row 1 failed'));

  await expect(processRows([1, 2, 3], processRow)).rejects.toThrow('Row 1 failed');

  expect(processRow.mock.calls).toEqual([[1], [2], [3]]);
});

test('no row starts after 30 seconds', async () => {
  vi.useFakeTimers({toFake: ['performance']});
  const processRow = vi.fn(async () => vi.advanceTimersByTime(15_000));

  await processRows([1, 2, 3], processRow);

  expect(processRow.mock.calls).toEqual([[1], [2]]);
});
