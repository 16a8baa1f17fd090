import {index, pgTable, text} from 'drizzle-orm/pg-core';
import {instant} from '../columns.ts';

/** One row for each processed inbound SMS, so that a repeated webhook has no effect. */
export const inboundSmsReceipts = pgTable(
  'inbound_sms_receipts',
  {
    /** A keyed hash of the sender and the gateway's message id. */
    messageHash: text().primaryKey(),
    receivedAt: instant().notNull(),
  },
  table => [index().on(table.receivedAt)],
);
