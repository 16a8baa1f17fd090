import {sql} from 'drizzle-orm';
import {check, index, pgTable, primaryKey, text, uniqueIndex, uuid} from 'drizzle-orm/pg-core';
import {instant} from '../columns.ts';
import {media} from './media.ts';
import {disputeOutcomeEnum, disputePartyEnum, parcels} from './parcels.ts';
import {sellers} from './sellers.ts';

/** The reporters' and the reviewer's notes are in the parcel's events. */
export const disputes = pgTable(
  'disputes',
  {
    id: uuid().primaryKey().defaultRandom(),
    sellerId: uuid()
      .notNull()
      .references(() => sellers.id),
    parcelId: uuid()
      .notNull()
      .references(() => parcels.id),
    openedBy: disputePartyEnum().notNull(),
    openedAt: instant().notNull(),
    outcome: disputeOutcomeEnum(),
    closedAt: instant(),
  },
  table => [
    uniqueIndex('disputes_open_parcel_index')
      .on(table.parcelId)
      .where(sql`${table.closedAt} is null`),
    index('disputes_queue_index')
      .on(table.openedAt)
      .where(sql`${table.closedAt} is null`),
    check('disputes_outcome', sql`(${table.closedAt} is null) = (${table.outcome} is null)`),
  ],
);

/** The phones that receive the outcome, the opener's included. Deleted when the dispute closes. */
export const disputeReporters = pgTable(
  'dispute_reporters',
  {
    disputeId: uuid()
      .notNull()
      .references(() => disputes.id),
    phone: text().notNull(),
    party: disputePartyEnum().notNull(),
    reportedAt: instant().notNull(),
  },
  table => [primaryKey({columns: [table.disputeId, table.phone]})],
);

/** Photos that the public page shows. A row exists only while its dispute is open. */
export const releasedPhotos = pgTable(
  'released_photos',
  {
    key: uuid()
      .primaryKey()
      .references(() => media.key, {onDelete: 'cascade'}),
    parcelId: uuid()
      .notNull()
      .references(() => parcels.id),
    releasedAt: instant().notNull(),
  },
  table => [index().on(table.parcelId)],
);

export type Dispute = typeof disputes.$inferSelect;
