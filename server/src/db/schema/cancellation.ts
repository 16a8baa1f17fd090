import {sql} from 'drizzle-orm';
import {
  bigint,
  boolean,
  index,
  pgEnum,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import {instant} from '../columns.ts';
import {parcels} from './parcels.ts';
import {sellers} from './sellers.ts';

export const cancelRequestStateEnum = pgEnum('cancel_request_state', [
  'awaiting_buyer',
  'confirmed',
  'denied',
  'expired',
  // The parcel reached a final status before the buyer replied.
  'closed',
]);

export const cancelRequests = pgTable(
  'cancel_requests',
  {
    id: bigint({mode: 'number'}).primaryKey().generatedAlwaysAsIdentity(),
    sellerId: uuid()
      .notNull()
      .references(() => sellers.id),
    parcelId: uuid()
      .notNull()
      .references(() => parcels.id),
    buyerPhone: text().notNull(),
    replyCode: text().notNull(),
    state: cancelRequestStateEnum().notNull().default('awaiting_buyer'),
    isHelpSent: boolean().notNull().default(false),
    isLateReplyAnswered: boolean().notNull().default(false),
    requestedAt: instant().notNull(),
    expiresAt: instant().notNull(),
  },
  table => [
    // Covers all sellers and states, so that a reply can never apply to another request.
    uniqueIndex().on(table.buyerPhone, table.replyCode),
    uniqueIndex('cancel_requests_open_index')
      .on(table.parcelId)
      .where(sql`${table.state} = 'awaiting_buyer'`),
    index().on(table.parcelId),
    index().on(table.expiresAt),
  ],
);

export type CancelRequest = typeof cancelRequests.$inferSelect;
