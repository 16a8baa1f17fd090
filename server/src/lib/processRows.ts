import fastq from 'fastq';

/** Half the interval of the periodic operations, so that slow runs do not occupy every worker. */
const TIME_LIMIT_MS = 30_000;

/**
 * Processes the rows of a periodic operation. A failing row does not stop the others: the first
 * error is thrown at the end. Rows that have not started by the time limit wait for the next run.
 */
export async function processRows<Row>(
  rows: Row[],
  processRow: (row: Row) => Promise<unknown>,
  {concurrency = 1} = {},
): Promise<void> {
  const deadline = performance.now() + TIME_LIMIT_MS;
  const queue = fastq.promise(async (row: Row) => {
    if (performance.now() < deadline) await processRow(row);
  }, concurrency);
  const results = await Promise.allSettled(rows.map(row => queue.push(row)));
  const failure = results.find(result => result.status === 'rejected');
  if (failure) throw failure.reason;
}
