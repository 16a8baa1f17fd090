import {setTimeout} from 'node:timers/promises';

const POLL_INTERVAL_MS = 100;

/** Resolves to the first truthy result of `check`. */
export async function waitUntil<Result>(
  description: string,
  check: () => Result | Promise<Result>,
  timeoutMs = 60_000,
): Promise<NonNullable<Result>> {
  const deadline = Date.now() + timeoutMs;
  while (Date.now() < deadline) {
    const result = await check();
    if (result) return result;
    await setTimeout(POLL_INTERVAL_MS);
  }
  throw new Error(`Timeout after ${timeoutMs} ms while waiting until ${description}.`);
}
