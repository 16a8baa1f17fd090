import {randomInt} from 'node:crypto';

/** Starts at random, because a development database outlives the process. */
let counter = randomInt(1_000_000, 9_000_000);

/** Returns seven digits that no earlier call in this process returned. */
export function createUniqueDigits(): string {
  return String(counter++);
}
