import {timestamp} from 'drizzle-orm/pg-core';

/** Millisecond precision, so that a stored value equals the Date that was written. */
export function instant() {
  return timestamp({withTimezone: true, precision: 3});
}
